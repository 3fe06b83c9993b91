from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import InsertionTime, Model


class CrashReport(Model):
    __tablename__ = "crash_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    error_type: Mapped[str]
    stack_frames: Mapped[list[str]]
    app_version: Mapped[str]
    platform: Mapped[str]
    created_at: Mapped[InsertionTime] = mapped_column(index=True)
