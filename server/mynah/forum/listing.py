import re
import unicodedata
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mynah.forum.models import DIACRITIC_PATTERN, Post, Reply, Topic
from mynah.forum.posts import get_visible_topic
from mynah.forum.schemas import ReplyPage, ReplyQuery, TopicPage, TopicQuery
from mynah.members.blocks import has_blocked
from mynah.members.models import Member
from mynah.pagination import Page, SortColumns, fetch_page, sort_from_cursor

PostT = TypeVar("PostT", bound=Post)

RECENT_TOPIC_COUNT = 1000


def select_visible_posts(post: type[PostT], viewer: Member | None) -> Select[PostT]:
    statement = select(post).where(~post.is_removed)
    return statement.where(~has_blocked(viewer.id, post.author_id)) if viewer else statement


def get_activity_columns(topic: type[Topic]) -> SortColumns:
    return topic.last_activity_at, topic.id


def matches_search(topic: type[Topic], search: str) -> ColumnElement[bool]:
    """Treat each word of `search` as a quoted prefix, so that none is a tsquery operator."""
    text = re.sub(DIACRITIC_PATTERN, "", unicodedata.normalize("NFD", search))
    words = text.replace("\\", " ").replace("'", " ").split()
    prefix_query = func.to_tsquery("simple", " & ".join(f"'{word}':*" for word in words))
    return topic.search_vector.bool_op("@@")(prefix_query)


async def search_recent_topics(
    session: AsyncSession, viewer: Member | None, query: TopicQuery
) -> Page[Topic]:
    topics = sort_from_cursor(select(Topic), query.cursor, get_activity_columns(Topic))
    topic = aliased(Topic, topics.limit(RECENT_TOPIC_COUNT).subquery())
    statement = select_visible_posts(topic, viewer).where(matches_search(topic, query.search))
    return await fetch_page(session, statement, query, get_activity_columns(topic))


async def search_text_index(
    session: AsyncSession, viewer: Member | None, query: TopicQuery
) -> Page[Topic]:
    matches = select(Topic).where(matches_search(Topic, query.search))
    topic = aliased(Topic, matches.cte().prefix_with("MATERIALIZED"))
    return await fetch_page(
        session, select_visible_posts(topic, viewer), query, get_activity_columns(topic)
    )


async def find_topics(
    session: AsyncSession, viewer: Member | None, query: TopicQuery
) -> Page[Topic]:
    if not query.search:
        return await fetch_page(
            session, select_visible_posts(Topic, viewer), query, get_activity_columns(Topic)
        )
    # A common word fills its page from recent topics, and a rare one has few matches to sort.
    # Given one query, the planner cannot tell them apart and scans every topic for a rare word.
    page = await search_recent_topics(session, viewer, query)
    return page if page.next_cursor else await search_text_index(session, viewer, query)


async def list_topics(session: AsyncSession, viewer: Member | None, query: TopicQuery) -> TopicPage:
    page = TopicPage.model_validate(await find_topics(session, viewer, query))
    for topic in page.items:
        if query.max_body_length is not None and len(topic.body) > query.max_body_length:
            topic.body, topic.is_body_truncated = topic.body[: query.max_body_length], True
    return page


async def list_replies(
    session: AsyncSession, viewer: Member | None, topic_id: UUID, query: ReplyQuery
) -> ReplyPage:
    topic = await get_visible_topic(session, topic_id)
    statement = select_visible_posts(Reply, viewer).where(Reply.topic_id == topic_id)
    page = await fetch_page(
        session,
        statement,
        query,
        (Reply.created_at, Reply.id),
        is_ascending=query.order == "oldest",
    )
    revision = topic.reply_revision + (viewer.block_revision if viewer else 0)
    return ReplyPage(items=page.items, next_cursor=page.next_cursor, revision=revision)
