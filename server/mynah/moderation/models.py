from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mynah.database import InsertionTime, Model
from mynah.forum.models import Post
from mynah.members.models import Member


class Report(Model):
    """One member's report of a post or of another member."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("post_id", "reporter_id"),
        UniqueConstraint("member_id", "reporter_id"),
        CheckConstraint("num_nonnulls(post_id, member_id) = 1", name="one_target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"))
    reason: Mapped[str]
    created_at: Mapped[InsertionTime]

    post: Mapped[Post | None] = relationship(lazy="selectin")
    member: Mapped[Member | None] = relationship(lazy="selectin", foreign_keys=member_id)


class RemovalNotice(Model):
    """A mail that is due to the operator. It commits with the removal, so it cannot be lost."""

    __tablename__ = "removal_notices"

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)

    post: Mapped[Post] = relationship(lazy="selectin")
