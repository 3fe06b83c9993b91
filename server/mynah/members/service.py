from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect import service as connect_service
from mynah.connect.deletion import detach_member_from_requests
from mynah.errors import NotFoundError
from mynah.forum.deletion import delete_member_posts
from mynah.members.blocks import has_blocked
from mynah.members.credentials import SECRET_HASHER, Credentials, find_device_member
from mynah.members.errors import BannedError, NicknameTakenError, SelfTargetError
from mynah.members.models import Block, Member
from mynah.members.names import get_comparison_key, index_subjects, parse_nickname
from mynah.members.schemas import MemberCreate, MemberDetailResponse, MemberResponse, MemberUpdate
from mynah.pagination import Page, PageQuery, fetch_page
from mynah.settings import Settings


async def register_member(
    session: AsyncSession, credentials: Credentials, profile: MemberCreate
) -> Member:
    """Create the device's member, or update it when the device repeats its registration."""
    nickname = parse_nickname(profile.nickname)
    await session.execute(
        insert(Member)
        .values(
            device_id=credentials.device_id,
            secret_hash=SECRET_HASHER.hash(credentials.secret),
            nickname=nickname,
            nickname_key=get_comparison_key(nickname),
        )
        .on_conflict_do_nothing()
    )
    member = await find_device_member(session, credentials, should_lock=True)
    if member is None:
        raise NicknameTakenError
    if member.is_banned:
        raise BannedError
    await update_profile(session, member, profile)
    return member


async def update_profile(
    session: AsyncSession, member: Member, profile: MemberCreate | MemberUpdate
) -> None:
    if profile.role is not None and profile.role != member.role:
        await connect_service.check_role_can_change(session, member)
        member.role = profile.role
    if profile.subjects is not None:
        subject_by_key = index_subjects(profile.subjects)
        member.subjects, member.subject_keys = list(subject_by_key.values()), list(subject_by_key)
    if profile.bio is not None:
        member.bio = profile.bio
    if profile.nickname is not None:
        member.nickname = parse_nickname(profile.nickname)
        member.nickname_key = get_comparison_key(member.nickname)
    try:
        await session.flush()
    except IntegrityError as error:
        raise NicknameTakenError from error


async def delete_member(session: AsyncSession, settings: Settings, member: Member) -> None:
    """Foreign keys delete the member's blocks, reports and messages."""
    await delete_member_posts(session, settings, member)
    await connect_service.disconnect_member(session, member)
    await detach_member_from_requests(session, member)
    await session.delete(member)


async def get_member_detail(
    session: AsyncSession, viewer: Member, member_id: UUID
) -> MemberDetailResponse:
    member = await session.get(Member, member_id)
    if member is None:
        raise NotFoundError
    block = await session.get(Block, (viewer.id, member_id))
    return MemberDetailResponse(
        **dict(MemberResponse.model_validate(member)), is_blocked=block is not None
    )


async def lock_other_member(session: AsyncSession, caller: Member, member_id: UUID) -> None:
    """Check that `member_id` is another member, and prevent its deletion until commit."""
    if member_id == caller.id:
        raise SelfTargetError
    if not await session.get(Member, member_id, with_for_update={"read": True, "key_share": True}):
        raise NotFoundError


async def block_member(session: AsyncSession, blocker: Member, member_id: UUID) -> None:
    await lock_other_member(session, blocker, member_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=member_id).on_conflict_do_nothing()
    )
    blocker.block_revision += 1
    await connect_service.withdraw_active_requests(session, blocker.id, member_id)


async def unblock_member(session: AsyncSession, blocker: Member, member_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=member_id))
    blocker.block_revision += 1


async def list_blocked_members(
    session: AsyncSession, blocker: Member, query: PageQuery
) -> Page[Member]:
    statement = select(Member).where(has_blocked(blocker.id, Member.id))
    return await fetch_page(session, statement, query, (Member.created_at, Member.id))
