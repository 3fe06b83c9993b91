"""Post lookups and locks. Every change to a thread first locks the row of its topic."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mynah.errors import ForbiddenError, NotFoundError
from mynah.forum.models import Post, Reply, Topic
from mynah.members.models import Member

# The ID of a reply's topic, or a topic's own ID.
THREAD_ID = func.coalesce(Post.__table__.c.topic_id, Post.id)


async def get_visible_topic(
    session: AsyncSession, topic_id: UUID, *, should_lock: bool = False
) -> Topic:
    statement = select(Topic).where(Topic.id == topic_id, ~Topic.is_removed)
    topic = await session.scalar(statement.with_for_update(of=Topic) if should_lock else statement)
    if topic is None:
        raise NotFoundError
    return topic


async def lock_post(session: AsyncSession, post_id: UUID) -> Post:
    """Lock the thread that holds `post_id` and return the post, even if it is removed."""
    topic_id = await session.scalar(select(THREAD_ID).where(Post.id == post_id))
    await session.execute(select(Post.id).where(Post.id == topic_id).with_for_update())
    post = await session.get(Post, post_id)
    if post is None:
        raise NotFoundError
    return post


def check_author(post: Post, member: Member) -> None:
    if post.author_id != member.id:
        raise ForbiddenError


async def recount_replies(session: AsyncSession, topic_ids: Sequence[UUID]) -> None:
    """Recompute the reply count and last activity of topics that the caller has locked."""
    reply = aliased(Reply)
    is_visible = (reply.topic_id == Topic.id) & ~reply.is_removed
    reply_count = select(func.count(reply.id)).where(is_visible).scalar_subquery()
    last_reply_time = select(func.max(reply.created_at)).where(is_visible).scalar_subquery()
    await session.execute(
        update(Topic)
        .where(Topic.id.in_(topic_ids))
        .values(
            reply_count=reply_count,
            reply_revision=Topic.reply_revision + 1,
            last_activity_at=func.coalesce(last_reply_time, Topic.created_at),
        )
    )
