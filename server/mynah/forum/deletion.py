"""Deletion by the author, which never deletes another member's visible reply."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.attachments.models import Attachment
from mynah.attachments.service import delete_attachments
from mynah.forum.models import Post, Reply, Topic
from mynah.forum.posts import THREAD_ID, check_author, lock_post, recount_replies
from mynah.members.models import Member
from mynah.settings import Settings

ERASE_TOPICS = update(Topic).values(author_id=None, title="", body="")


async def prune_topics(session: AsyncSession, topic_ids: Sequence[UUID]) -> None:
    """Recount the topics' replies, and delete each erased topic that has none left."""
    await recount_replies(session, topic_ids)
    await session.execute(
        delete(Topic).where(
            Topic.id.in_(topic_ids), Topic.author_id.is_(None), Topic.reply_count == 0
        )
    )


async def delete_post(
    session: AsyncSession, settings: Settings, author: Member, post_id: UUID
) -> None:
    post = await lock_post(session, post_id)
    check_author(post, author)
    if isinstance(post, Reply):
        await session.delete(post)
        await prune_topics(session, [post.topic_id])
        await delete_attachments(session, settings, Attachment.key == post.attachment_key)
    else:
        await session.execute(ERASE_TOPICS.where(Topic.id == post_id))
        await prune_topics(session, [post_id])


async def delete_member_posts(session: AsyncSession, settings: Settings, author: Member) -> None:
    thread_ids = select(THREAD_ID).where(Post.author_id == author.id)
    topic_ids = await session.scalars(
        select(Topic.id).where(Topic.id.in_(thread_ids)).order_by(Topic.id).with_for_update()
    )
    await session.execute(delete(Reply).where(Reply.author_id == author.id))
    await session.execute(ERASE_TOPICS.where(Topic.author_id == author.id))
    await prune_topics(session, topic_ids.all())
    await delete_attachments(session, settings, Attachment.owner_id == author.id)
