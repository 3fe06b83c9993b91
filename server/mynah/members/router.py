from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from mynah.database import SessionDependency
from mynah.members import service
from mynah.members.dependencies import (
    CredentialsDependency,
    MemberDependency,
    MemberIdParameter,
    PossiblyBannedMemberDependency,
)
from mynah.members.schemas import (
    MemberCreate,
    MemberDetailResponse,
    MemberPage,
    MemberResponse,
    MemberUpdate,
)
from mynah.pagination import PageQuery
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address
from mynah.settings import SettingsDependency

router = APIRouter(tags=["members"])


@router.post(
    "/members",
    status_code=HTTPStatus.CREATED,
    dependencies=[limit_per_address(policies.REGISTRATIONS)],
)
async def register_member(
    body: MemberCreate, credentials: CredentialsDependency, session: SessionDependency
) -> MemberResponse:
    """A device that repeats its registration gets the same member."""
    return MemberResponse.model_validate(await service.register_member(session, credentials, body))


@router.get("/members/me")
async def get_own_profile(member: MemberDependency) -> MemberResponse:
    return MemberResponse.model_validate(member)


@router.patch("/members/me")
async def update_own_profile(
    body: MemberUpdate, member: MemberDependency, session: SessionDependency
) -> MemberResponse:
    await service.update_profile(session, member, body)
    return MemberResponse.model_validate(member)


@router.delete("/members/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_membership(
    member: PossiblyBannedMemberDependency, session: SessionDependency, settings: SettingsDependency
) -> None:
    """Also deletes the caller's posts and messages. Other members' replies remain."""
    await service.delete_member(session, settings, member)


@router.get("/members/{memberId}")
async def get_member(
    member_id: MemberIdParameter, viewer: MemberDependency, session: SessionDependency
) -> MemberDetailResponse:
    return await service.get_member_detail(session, viewer, member_id)


@router.get("/blocks")
async def list_blocked_members(
    query: Annotated[PageQuery, Query()], blocker: MemberDependency, session: SessionDependency
) -> MemberPage:
    return MemberPage.model_validate(await service.list_blocked_members(session, blocker, query))


@router.put("/blocks/{memberId}", status_code=HTTPStatus.NO_CONTENT)
async def block_member(
    member_id: MemberIdParameter, blocker: MemberDependency, session: SessionDependency
) -> None:
    """Hides the member's posts from the caller, and withdraws any request between the two."""
    await service.block_member(session, blocker, member_id)


@router.delete("/blocks/{memberId}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_member(
    member_id: MemberIdParameter, blocker: MemberDependency, session: SessionDependency
) -> None:
    await service.unblock_member(session, blocker, member_id)
