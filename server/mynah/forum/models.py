"""Topics and replies share one table, so that a post ID names exactly one of them."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mynah.attachments.models import Attachment
from mynah.database import Model
from mynah.members.models import Member

# Latin accents and Arabic vowel marks, which search ignores. Matches text in NFD.
DIACRITIC_PATTERN = r"[\u0300-\u036f\u064b-\u0655]"
SEARCH_TEXT_SQL = (
    f"regexp_replace(normalize(title || ' ' || body, NFD), '{DIACRITIC_PATTERN}', '', 'g')"
)


class TopicStatus(StrEnum):
    OPEN = auto()
    LOCKED = auto()
    REMOVED = auto()


class LockOwner(StrEnum):
    AUTHOR = auto()
    OPERATOR = auto()


class Post(Model):
    __tablename__ = "posts"
    __mapper_args__ = {"polymorphic_on": "kind", "with_polymorphic": "*"}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    # None for a deleted topic that remains to hold other members' replies.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id), index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]
    is_removed: Mapped[bool] = mapped_column(default=False)
    # Reports do not hide a post that the operator has restored.
    is_restored: Mapped[bool] = mapped_column(default=False)

    author: Mapped[Member | None] = relationship(lazy="joined")


class Topic(Post):
    __mapper_args__ = {"polymorphic_identity": "topic"}  # noqa: RUF012

    title: Mapped[str] = mapped_column(nullable=True)
    reply_count: Mapped[int] = mapped_column(nullable=True)
    # Increases whenever a reply is deleted, removed or restored.
    reply_revision: Mapped[int] = mapped_column(server_default="0")
    last_activity_at: Mapped[datetime] = mapped_column(nullable=True)
    locked_by: Mapped[LockOwner | None]
    search_vector: Mapped[str | None] = mapped_column(
        TSVECTOR,
        Computed(f"to_tsvector('simple', {SEARCH_TEXT_SQL})", persisted=True),
        deferred=True,
    )

    @property
    def is_deleted(self) -> bool:
        return self.author_id is None

    @property
    def status(self) -> TopicStatus:
        if self.is_removed:
            return TopicStatus.REMOVED
        return TopicStatus.LOCKED if self.locked_by or self.is_deleted else TopicStatus.OPEN


class Reply(Post):
    __mapper_args__ = {"polymorphic_identity": "reply"}  # noqa: RUF012

    topic_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), nullable=True
    )
    attachment_key: Mapped[UUID | None] = mapped_column(ForeignKey(Attachment.key), unique=True)

    attachment: Mapped[Attachment | None] = relationship(lazy="joined")


Index(None, Post.kind, Topic.last_activity_at, Post.id)
Index(None, Reply.topic_id, Post.created_at, Post.id)
Index(None, Topic.search_vector, postgresql_using="gin")
