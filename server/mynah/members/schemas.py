from typing import Annotated
from uuid import UUID

from pydantic import Field

from mynah.members.models import MemberRole
from mynah.pagination import PageResponse
from mynah.schemas import RequestSchema, ResponseSchema, UtcDateTime

Nickname = Annotated[
    str, Field(max_length=200, description="3 to 20 visible characters after NFC normalisation.")
]
Subject = Annotated[str, Field(min_length=1, max_length=40)]
Subjects = Annotated[list[Subject], Field(max_length=10)]


class OptionalProfileFields(RequestSchema):
    role: MemberRole | None = None
    subjects: Subjects | None = None
    bio: str | None = Field(default=None, max_length=500)


class MemberCreate(OptionalProfileFields):
    nickname: Nickname


class MemberUpdate(OptionalProfileFields):
    """An omitted field keeps its value."""

    nickname: Nickname | None = None


class MemberSummary(ResponseSchema):
    id: UUID
    nickname: str
    role: MemberRole


class MemberResponse(MemberSummary):
    subjects: list[str]
    bio: str
    created_at: UtcDateTime


class MemberDetailResponse(MemberResponse):
    is_blocked: bool = Field(description="Whether the caller has blocked this member.")


class MemberPage(PageResponse[MemberResponse]):
    pass
