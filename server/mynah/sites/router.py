import mimetypes
from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Header, Request, Response, UploadFile
from fastapi.staticfiles import StaticFiles
from pydantic import UUID4

from mynah.database import SessionDependency
from mynah.media import MULTIPART_OVERHEAD_BYTES
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address
from mynah.settings import PublicUrlDependency, Settings, SettingsDependency
from mynah.sites import service
from mynah.sites.archive import MAX_ARCHIVE_BYTES
from mynah.sites.schemas import SiteResponse
from mynah.tokens import TokenAudience, sign_token, verify_token

MAX_UPLOAD_BYTES = MAX_ARCHIVE_BYTES + MULTIPART_OVERHEAD_BYTES
SITE_FILE_HEADERS = {
    # Without allow-same-origin, a site shares no storage with the API or with another site.
    # allow-forms lets the chatbot's submit event fire, and form-action blocks the submission.
    "Content-Security-Policy": (
        "sandbox allow-scripts allow-forms allow-popups allow-popups-to-escape-sandbox;"
        " default-src 'self' 'unsafe-inline' data:; connect-src 'none'; form-action 'none'"
    ),
    # A sandboxed page loads its own fonts and modules as cross-origin requests.
    "Access-Control-Allow-Origin": "*",
    "Cache-Control": "no-cache",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

# Python 3.11 knows this type only if the operating system lists it.
mimetypes.add_type("image/webp", ".webp")

router = APIRouter(tags=["sites"])
rate_limit = limit_per_address(policies.SITE_WRITES)


async def get_managed_site_code(
    token: Annotated[str, Header(alias="X-Management-Token")], settings: SettingsDependency
) -> str:
    return verify_token(settings, TokenAudience.SITE_MANAGEMENT, token)


SiteCodeDependency = Annotated[str, Depends(get_managed_site_code)]


def build_site_response(settings: Settings, public_url: str, code: str) -> SiteResponse:
    base_url = str(settings.sites_base_url or public_url).rstrip("/")
    return SiteResponse(
        url=f"{base_url}/sites/{code}/",
        management_token=sign_token(settings, TokenAudience.SITE_MANAGEMENT, code),
    )


@router.post(
    "/sites",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_UPLOAD_BYTES,
    dependencies=[rate_limit],
)
async def publish_site(
    file: UploadFile,
    session: SessionDependency,
    settings: SettingsDependency,
    public_url: PublicUrlDependency,
    idempotency_key: Annotated[UUID4 | None, Header(alias="Idempotency-Key")] = None,
) -> SiteResponse:
    """Repeating a secret, random Idempotency-Key replaces that site instead of adding one."""
    code = await service.publish_site(
        session, settings, await file.read(), idempotency_key or uuid4()
    )
    return build_site_response(settings, public_url, code)


@router.put("/sites/mine", max_body_size=MAX_UPLOAD_BYTES, dependencies=[rate_limit])
async def republish_site(
    file: UploadFile,
    code: SiteCodeDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    public_url: PublicUrlDependency,
) -> SiteResponse:
    """Replaces the token's site at the same address, also after it was unpublished."""
    await service.republish_site(session, settings, code, await file.read())
    return build_site_response(settings, public_url, code)


@router.delete("/sites/mine", status_code=HTTPStatus.NO_CONTENT, dependencies=[rate_limit])
async def unpublish_site(
    code: SiteCodeDependency, session: SessionDependency, settings: SettingsDependency
) -> None:
    """Deletes the files of the token's site. The token stays valid."""
    await service.unpublish_site(session, settings, code)


@router.api_route("/sites/{code}/{path:path}", methods=["GET", "HEAD"], include_in_schema=False)
async def get_site_file(
    code: str, path: str, request: Request, session: SessionDependency, settings: SettingsDependency
) -> Response:
    directory = await service.get_site_directory(session, settings, code)
    files = StaticFiles(directory=directory, html=True, check_dir=False)
    response = await files.get_response(path, request.scope)
    response.headers.update(SITE_FILE_HEADERS)
    return response
