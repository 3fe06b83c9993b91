from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.attachments.service import lock_unused_attachment
from mynah.errors import ForbiddenError
from mynah.forum.errors import TopicLockedError
from mynah.forum.models import LockOwner, Reply, Topic, TopicStatus
from mynah.forum.posts import check_author, get_visible_topic
from mynah.forum.schemas import ReplyCreate, TopicCreate, TopicUpdate
from mynah.idempotency import find_existing_row, insert_row
from mynah.members.models import Member


async def read_database_clock(session: AsyncSession) -> datetime:
    """Posts are ordered by time, and the clocks of replicas may differ."""
    timestamp: datetime = (await session.scalars(select(func.clock_timestamp()))).one()
    return timestamp


async def create_topic(session: AsyncSession, author: Member, draft: TopicCreate) -> Topic:
    if existing_topic := await find_existing_row(session, Topic, draft.id, author_id=author.id):
        return existing_topic
    created_at = await read_database_clock(session)
    topic = Topic(
        id=draft.id or uuid4(),
        author=author,
        title=draft.title,
        body=draft.body,
        reply_count=0,
        created_at=created_at,
        last_activity_at=created_at,
    )
    await insert_row(session, topic)
    return topic


async def create_reply(
    session: AsyncSession, author: Member, topic_id: UUID, draft: ReplyCreate
) -> Reply:
    if existing_reply := await find_existing_row(
        session, Reply, draft.id, author_id=author.id, topic_id=topic_id
    ):
        return existing_reply
    topic = await get_visible_topic(session, topic_id, should_lock=True)
    if topic.status == TopicStatus.LOCKED:
        raise TopicLockedError
    attachment = None
    if draft.attachment_key:
        attachment = await lock_unused_attachment(session, author, draft.attachment_key)
    reply = Reply(
        id=draft.id or uuid4(),
        author=author,
        topic_id=topic_id,
        body=draft.body,
        attachment=attachment,
        created_at=await read_database_clock(session),
    )
    topic.reply_count += 1
    topic.last_activity_at = reply.created_at
    await insert_row(session, reply)
    return reply


async def update_topic(
    session: AsyncSession, author: Member, topic_id: UUID, change: TopicUpdate
) -> Topic:
    topic = await get_visible_topic(session, topic_id, should_lock=True)
    check_author(topic, author)
    if topic.locked_by == LockOwner.OPERATOR:
        raise ForbiddenError("A moderator locked this topic.")
    topic.locked_by = LockOwner.AUTHOR if change.status == "locked" else None
    return topic
