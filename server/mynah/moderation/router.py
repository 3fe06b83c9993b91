from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from mynah.database import SessionDependency
from mynah.members.dependencies import MemberDependency, MemberIdParameter
from mynah.moderation import service
from mynah.moderation.schemas import ReportCreate
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address

router = APIRouter(tags=["moderation"], dependencies=[limit_per_address(policies.REPORTS)])


@router.post("/posts/{postId}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_post(
    post_id: Annotated[UUID, Path(alias="postId")],
    reporter: MemberDependency,
    session: SessionDependency,
    body: ReportCreate | None = None,
) -> None:
    """Reports from three members other than the author remove the topic or reply."""
    await service.report_post(session, reporter, post_id, body)


@router.post("/members/{memberId}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_member(
    member_id: MemberIdParameter,
    reporter: MemberDependency,
    session: SessionDependency,
    body: ReportCreate | None = None,
) -> None:
    await service.report_member(session, reporter, member_id, body)
