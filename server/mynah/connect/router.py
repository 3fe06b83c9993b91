from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from mynah.connect import inbox, instructors, messages, schemas, service
from mynah.connect.models import ConnectRequestStatus
from mynah.database import SessionDependency
from mynah.members.dependencies import MemberDependency
from mynah.members.schemas import MemberPage

RequestIdParameter = Annotated[UUID, Path(alias="requestId")]

router = APIRouter(tags=["connect"])


@router.get("/instructors")
async def list_instructors(
    query: Annotated[schemas.InstructorQuery, Query()],
    viewer: MemberDependency,
    session: SessionDependency,
) -> MemberPage:
    """Newest first."""
    return MemberPage.model_validate(await instructors.list_instructors(session, viewer, query))


@router.get("/subjects")
async def list_subjects(
    viewer: MemberDependency, session: SessionDependency
) -> schemas.SubjectList:
    """The 100 subjects with the most instructors, most taught first."""
    return schemas.SubjectList(items=await instructors.list_subjects(session, viewer))


@router.get("/unread-counts")
async def get_unread_counts(
    viewer: MemberDependency, session: SessionDependency
) -> schemas.UnreadCountsResponse:
    return await inbox.get_unread_counts(session, viewer)


@router.get("/requests")
async def list_requests(
    query: Annotated[schemas.ConnectRequestQuery, Query()],
    viewer: MemberDependency,
    session: SessionDependency,
) -> schemas.ConnectRequestPage:
    """The requests that the caller sent or received, latest activity first."""
    return await inbox.list_requests(session, viewer, query)


@router.post("/requests", status_code=HTTPStatus.CREATED)
async def create_request(
    body: schemas.ConnectRequestCreate, student: MemberDependency, session: SessionDependency
) -> schemas.ConnectRequestResponse:
    request_id = await service.create_request(session, student, body)
    return await inbox.get_request(session, student, request_id)


@router.get("/requests/{requestId}")
async def get_request(
    request_id: RequestIdParameter, viewer: MemberDependency, session: SessionDependency
) -> schemas.ConnectRequestResponse:
    return await inbox.get_request(session, viewer, request_id)


@router.patch("/requests/{requestId}")
async def update_request(
    request_id: RequestIdParameter,
    body: schemas.ConnectRequestUpdate,
    member: MemberDependency,
    session: SessionDependency,
) -> schemas.ConnectRequestResponse:
    """The instructor accepts or declines, and either side withdraws. Repeating it succeeds."""
    await service.update_request(session, member, request_id, ConnectRequestStatus(body.status))
    return await inbox.get_request(session, member, request_id)


@router.get("/requests/{requestId}/messages")
async def list_messages(
    request_id: RequestIdParameter,
    query: Annotated[schemas.ConnectMessageQuery, Query()],
    member: MemberDependency,
    session: SessionDependency,
) -> schemas.ConnectMessagePage:
    """Newest first. To catch up, pass the latest known sequence as `afterSequence`."""
    page = await messages.list_messages(session, member, request_id, query)
    return schemas.ConnectMessagePage.model_validate(page)


@router.post("/requests/{requestId}/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    request_id: RequestIdParameter,
    body: schemas.ConnectMessageCreate,
    sender: MemberDependency,
    session: SessionDependency,
) -> schemas.ConnectMessageResponse:
    message = await messages.send_message(session, sender, request_id, body)
    return schemas.ConnectMessageResponse.model_validate(message)


@router.post("/requests/{requestId}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_messages_read(
    request_id: RequestIdParameter,
    reader: MemberDependency,
    session: SessionDependency,
    body: schemas.ReadMarkerUpdate | None = None,
) -> None:
    await messages.mark_messages_read(session, reader, request_id, body.sequence if body else None)
