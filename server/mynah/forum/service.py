from datetime import datetime
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.attachments.service import lock_unused_attachment
from mynah.errors import ForbiddenError
from mynah.forum.errors import TopicLockedError
from mynah.forum.models import LockOwner, Post, Reply, Topic, TopicStatus
from mynah.forum.posts import check_author, get_visible_topic
from mynah.forum.schemas import ReplyCreate, TopicCreate, TopicQuery, TopicUpdate
from mynah.idempotency import find_existing_row, insert_row
from mynah.members.blocks import has_blocked
from mynah.members.models import Member
from mynah.pagination import Page, PageQuery, fetch_page

PostT = TypeVar("PostT", bound=Post)


def select_visible_posts(model: type[PostT], viewer: Member | None) -> Select[PostT]:
    statement = select(model).where(~model.is_removed)
    return statement.where(~has_blocked(viewer.id, model.author_id)) if viewer else statement


def build_prefix_query(search: str) -> str:
    """Return tsquery source in which each word of `search` is a quoted prefix."""
    words = search.replace("\\", " ").replace("'", " ").split()
    return " & ".join(f"'{word}':*" for word in words)


async def list_topics(
    session: AsyncSession, viewer: Member | None, query: TopicQuery
) -> Page[Topic]:
    statement = select_visible_posts(Topic, viewer)
    if query.search:
        prefix_query = func.to_tsquery("simple", build_prefix_query(query.search))
        statement = statement.where(Topic.search_vector.bool_op("@@")(prefix_query))
    return await fetch_page(session, statement, query, (Topic.last_activity_at, Topic.id))


async def list_replies(
    session: AsyncSession, viewer: Member | None, topic_id: UUID, query: PageQuery
) -> Page[Reply]:
    await get_visible_topic(session, topic_id)
    statement = select_visible_posts(Reply, viewer).where(Reply.topic_id == topic_id)
    return await fetch_page(
        session, statement, query, (Reply.created_at, Reply.id), is_ascending=True
    )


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
