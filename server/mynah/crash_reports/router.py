from http import HTTPStatus

from fastapi import APIRouter

from mynah.crash_reports import service
from mynah.crash_reports.schemas import CrashReportCreate
from mynah.database import SessionDependency
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address

router = APIRouter(tags=["crash-reports"], dependencies=[limit_per_address(policies.CRASH_REPORTS)])


@router.post("/crash-reports", status_code=HTTPStatus.NO_CONTENT)
async def create_crash_report(body: CrashReportCreate, session: SessionDependency) -> None:
    await service.create_crash_report(session, body)
