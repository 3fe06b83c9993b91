from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect.service import disconnect_member
from mynah.errors import NotFoundError
from mynah.forum.models import LockOwner, Post, Reply
from mynah.forum.posts import get_visible_topic, lock_post, recount_replies
from mynah.members.errors import SelfTargetError
from mynah.members.models import Member
from mynah.members.names import get_comparison_key
from mynah.members.service import lock_other_member
from mynah.moderation.models import RemovalNotice, Report
from mynah.moderation.schemas import ReportCreate

REMOVAL_REPORT_COUNT = 3


async def insert_report(
    session: AsyncSession, reporter: Member, details: ReportCreate | None, **target: UUID
) -> None:
    await session.execute(
        insert(Report)
        .values(reporter_id=reporter.id, reason=details.reason if details else "", **target)
        .on_conflict_do_nothing()
    )


async def set_post_removed(session: AsyncSession, post: Post, *, is_removed: bool) -> None:
    post.is_removed = is_removed
    if isinstance(post, Reply):
        await recount_replies(session, [post.topic_id])


async def report_post(
    session: AsyncSession, reporter: Member, post_id: UUID, details: ReportCreate | None
) -> None:
    post = await lock_post(session, post_id)
    if post.author_id == reporter.id:
        raise SelfTargetError
    await insert_report(session, reporter, details, post_id=post_id)
    if post.is_removed or post.is_restored:
        return
    report_counts = await session.scalars(select(func.count()).where(Report.post_id == post_id))
    if report_counts.one() >= REMOVAL_REPORT_COUNT:
        await set_post_removed(session, post, is_removed=True)
        session.add(RemovalNotice(post_id=post_id))


async def report_member(
    session: AsyncSession, reporter: Member, member_id: UUID, details: ReportCreate | None
) -> None:
    await lock_other_member(session, reporter, member_id)
    await insert_report(session, reporter, details, member_id=member_id)


async def list_reports(session: AsyncSession, limit: int) -> Sequence[Report]:
    reports = await session.scalars(select(Report).order_by(Report.created_at.desc()).limit(limit))
    return reports.all()


async def restore_post(session: AsyncSession, post_id: UUID) -> None:
    post = await lock_post(session, post_id)
    post.is_restored = True
    await set_post_removed(session, post, is_removed=False)


async def remove_post(session: AsyncSession, post_id: UUID) -> None:
    await set_post_removed(session, await lock_post(session, post_id), is_removed=True)


async def set_topic_locked(session: AsyncSession, topic_id: UUID, *, is_locked: bool) -> None:
    topic = await get_visible_topic(session, topic_id, should_lock=True)
    topic.locked_by = LockOwner.OPERATOR if is_locked else None


async def set_member_banned(session: AsyncSession, id_or_nickname: str, *, is_banned: bool) -> None:
    try:
        condition = Member.id == UUID(id_or_nickname)
    except ValueError:
        condition = Member.nickname_key == get_comparison_key(id_or_nickname)
    member = await session.scalar(select(Member).where(condition).with_for_update(key_share=True))
    if member is None:
        raise NotFoundError
    member.is_banned = is_banned
    if is_banned:
        await disconnect_member(session, member)
