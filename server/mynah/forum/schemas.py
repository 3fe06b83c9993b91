from typing import Literal
from uuid import UUID

from pydantic import Field

from mynah.attachments.schemas import AttachmentSize
from mynah.forum.models import LockOwner, TopicStatus
from mynah.members.schemas import MemberSummary
from mynah.pagination import PageQuery, PageResponse
from mynah.schemas import ClientGeneratedId, RequestSchema, ResponseSchema, UtcDateTime


class TopicQuery(PageQuery):
    search: str = Field(
        default="", max_length=200, description="Each word must start a word of the title or body."
    )
    max_body_length: int | None = Field(default=None, ge=0, description="Truncates longer bodies.")


class ReplyQuery(PageQuery):
    order: Literal["oldest", "newest"] = "oldest"


class TopicCreate(RequestSchema):
    id: ClientGeneratedId = None
    title: str = Field(min_length=5, max_length=120)
    body: str = Field(max_length=10_000)


class TopicUpdate(RequestSchema):
    status: Literal["open", "locked"]


class ReplyCreate(RequestSchema):
    id: ClientGeneratedId = None
    body: str = Field(min_length=1, max_length=2000)
    attachment_key: UUID | None = None


class PostResponse(ResponseSchema):
    id: UUID
    body: str
    created_at: UtcDateTime


class TopicResponse(PostResponse):
    author_id: UUID | None
    author: MemberSummary | None
    title: str
    status: TopicStatus
    locked_by: LockOwner | None
    reply_count: int
    last_activity_at: UtcDateTime
    is_deleted: bool = Field(
        description="A deleted topic keeps its replies, and has no author, title or body."
    )
    is_body_truncated: bool = False


class ReplyResponse(PostResponse):
    author_id: UUID
    author: MemberSummary
    topic_id: UUID
    attachment_key: UUID | None = Field(description="The image is at /attachments/{attachmentKey}.")
    attachment: AttachmentSize | None


class TopicPage(PageResponse[TopicResponse]):
    pass


class ReplyPage(PageResponse[ReplyResponse]):
    revision: int = Field(
        description="While it is unchanged, the caller's thread has only gained replies."
    )
