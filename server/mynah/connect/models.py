from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from mynah.database import InsertionTime, Model
from mynah.members.models import Member


class ConnectRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()


class ConnectRequest(Model):
    __tablename__ = "connect_requests"
    __table_args__ = (UniqueConstraint("student_id", "instructor_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None once that member is deleted. The request then remains for the other member.
    student_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    instructor_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id), index=True)
    message: Mapped[str]
    status: Mapped[ConnectRequestStatus] = mapped_column(default=ConnectRequestStatus.PENDING)
    # The sequence numbers of the latest message, and of the latest that each side has read.
    last_sequence: Mapped[int] = mapped_column(default=0)
    student_read_sequence: Mapped[int] = mapped_column(default=0)
    instructor_read_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[InsertionTime]
    # The time of the latest status change or message.
    updated_at: Mapped[InsertionTime]

    student: Mapped[Member | None] = relationship(foreign_keys=student_id, lazy="raise")
    instructor: Mapped[Member | None] = relationship(foreign_keys=instructor_id, lazy="raise")
    last_message: Mapped["ConnectMessage | None"] = relationship(
        primaryjoin=lambda: (
            (ConnectMessage.request_id == ConnectRequest.id)
            & (ConnectMessage.sequence == ConnectRequest.last_sequence)
        ),
        viewonly=True,
        lazy="raise",
    )
    # Depends on the viewer, so each query supplies the expression.
    unread_count: Mapped[int] = query_expression()


class ConnectMessage(Model):
    __tablename__ = "connect_messages"
    __table_args__ = (
        UniqueConstraint("request_id", "sequence"),
        Index(None, "request_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey(ConnectRequest.id, ondelete="CASCADE"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    text: Mapped[str]
    created_at: Mapped[InsertionTime]
