from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mynah.connect.models import ConnectRequestStatus
from mynah.members.schemas import MemberSummary
from mynah.pagination import PageQuery, PageResponse
from mynah.schemas import ClientGeneratedId, RequestSchema, ResponseSchema, UtcDateTime

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class InstructorQuery(PageQuery):
    subject: str = Field(default="", max_length=200, description="Matched ignoring case.")


class ConnectRequestQuery(PageQuery):
    status: ConnectRequestStatus | None = None
    member_id: UUID | None = Field(default=None, description="Only requests with this member.")


class ConnectMessageQuery(PageQuery):
    after_sequence: SequenceNumber = Field(default=0, description="Only later messages.")


class ConnectRequestCreate(RequestSchema):
    instructor_id: UUID
    message: str = Field(max_length=1000)


class ConnectRequestUpdate(RequestSchema):
    status: Literal["accepted", "declined", "withdrawn"]


class ConnectMessageCreate(RequestSchema):
    id: ClientGeneratedId = None
    text: str = Field(min_length=1, max_length=2000)


class ReadMarkerUpdate(RequestSchema):
    sequence: SequenceNumber | None = Field(
        default=None, description="The latest message shown. Defaults to the thread's latest."
    )


class SubjectResponse(ResponseSchema):
    name: str
    instructor_count: int


class SubjectList(ResponseSchema):
    items: list[SubjectResponse]


class ConnectMessageResponse(ResponseSchema):
    id: UUID
    request_id: UUID
    sender_id: UUID
    sequence: int = Field(
        description="Counts from 1 within the thread. Only a deleted member leaves gaps."
    )
    text: str
    created_at: UtcDateTime


class ConnectRequestResponse(ResponseSchema):
    id: UUID
    student_id: UUID | None
    instructor_id: UUID | None
    other_member: MemberSummary | None = Field(
        description="Null once that member and their messages are deleted."
    )
    message: str
    status: ConnectRequestStatus
    last_message: ConnectMessageResponse | None
    unread_count: int
    created_at: UtcDateTime
    updated_at: UtcDateTime = Field(description="The latest status change or message.")


class UnreadCountsResponse(ResponseSchema):
    message_count: int
    pending_request_count: int = Field(description="Requests that await the caller's answer.")


class ConnectRequestPage(PageResponse[ConnectRequestResponse]):
    pass


class ConnectMessagePage(PageResponse[ConnectMessageResponse]):
    pass
