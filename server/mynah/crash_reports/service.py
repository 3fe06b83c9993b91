from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.crash_reports.models import CrashReport
from mynah.crash_reports.schemas import CrashReportCreate, StackFrame

RETENTION_PERIOD = timedelta(days=30)


def format_frame(frame: StackFrame) -> str:
    """Return `frame` in the notation that metro-symbolicate reads."""
    return f"{frame.function_name}@{frame.file_name}:{frame.line}:{frame.column}"


async def create_crash_report(session: AsyncSession, report: CrashReportCreate) -> None:
    await session.execute(
        insert(CrashReport)
        .values(
            id=report.id or uuid4(),
            error_type=report.error_type,
            stack_frames=[format_frame(frame) for frame in report.stack_frames],
            app_version=report.app_version,
            platform=report.platform,
        )
        .on_conflict_do_nothing()
    )


async def list_crash_reports(session: AsyncSession, limit: int) -> Sequence[CrashReport]:
    statement = select(CrashReport).order_by(CrashReport.created_at.desc()).limit(limit)
    return (await session.scalars(statement)).all()


async def delete_expired_crash_reports(session: AsyncSession) -> None:
    await session.execute(
        delete(CrashReport).where(CrashReport.created_at < func.now() - RETENTION_PERIOD)
    )
