from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from mynah.attachments import service
from mynah.attachments.images import MAX_IMAGE_BYTES
from mynah.attachments.schemas import AttachmentResponse
from mynah.database import SessionDependency
from mynah.media import MULTIPART_OVERHEAD_BYTES
from mynah.members.dependencies import MemberDependency, limit_per_member
from mynah.rate_limits import policies
from mynah.settings import SettingsDependency

# Private, so that no shared cache keeps serving a removed image.
IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=2592000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["attachments"])


@router.post(
    "/attachments",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
    dependencies=[limit_per_member(policies.ATTACHMENTS)],
)
async def upload_attachment(
    file: UploadFile,
    owner: MemberDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> AttachmentResponse:
    """Once a reply carries the key, the image is public at /attachments/{attachmentKey}."""
    key = await service.create_attachment(session, settings, owner, await file.read())
    return AttachmentResponse(attachment_key=key)


@router.get("/attachments/{attachmentKey}", include_in_schema=False)
async def get_attachment(
    key: Annotated[UUID, Path(alias="attachmentKey")],
    session: SessionDependency,
    settings: SettingsDependency,
) -> FileResponse:
    path = await service.get_visible_attachment_path(session, settings, key)
    return FileResponse(path, headers=IMAGE_HEADERS)
