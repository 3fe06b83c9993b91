from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import InsertionTime, Model


class MemberRole(StrEnum):
    NONE = auto()
    INSTRUCTOR = auto()
    STUDENT = auto()


class Member(Model):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "role", "created_at", "id"),
        Index(None, "subject_keys", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(unique=True)
    secret_hash: Mapped[str]
    nickname: Mapped[str]
    # The `_key` and `_keys` columns hold the results of `names.get_comparison_key`.
    nickname_key: Mapped[str] = mapped_column(unique=True)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.NONE)
    subjects: Mapped[list[str]] = mapped_column(default=list)
    subject_keys: Mapped[list[str]] = mapped_column(default=list)
    bio: Mapped[str] = mapped_column(default="")
    is_banned: Mapped[bool] = mapped_column(default=False)
    # Increases whenever the member blocks or unblocks someone.
    block_revision: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[InsertionTime]


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True, index=True
    )
