from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import InsertionTime, Model
from mynah.members.models import Member


class Attachment(Model):
    __tablename__ = "attachments"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[InsertionTime]
