from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from mynah.database import SessionDependency
from mynah.forum import deletion, listing, posts, service
from mynah.forum.schemas import (
    ReplyCreate,
    ReplyPage,
    ReplyQuery,
    ReplyResponse,
    TopicCreate,
    TopicPage,
    TopicQuery,
    TopicResponse,
    TopicUpdate,
)
from mynah.members.dependencies import MemberDependency, OptionalMemberDependency, limit_per_member
from mynah.rate_limits import policies
from mynah.settings import SettingsDependency

TopicIdParameter = Annotated[UUID, Path(alias="topicId")]

router = APIRouter(tags=["forum"])
rate_limit = limit_per_member(policies.POSTS)


@router.get("/topics")
async def list_topics(
    query: Annotated[TopicQuery, Query()],
    viewer: OptionalMemberDependency,
    session: SessionDependency,
) -> TopicPage:
    """Latest activity first. With credentials, omits the topics of blocked members."""
    return await listing.list_topics(session, viewer, query)


@router.post("/topics", status_code=HTTPStatus.CREATED, dependencies=[rate_limit])
async def create_topic(
    body: TopicCreate, author: MemberDependency, session: SessionDependency
) -> TopicResponse:
    return TopicResponse.model_validate(await service.create_topic(session, author, body))


@router.get("/topics/{topicId}")
async def get_topic(
    topic_id: TopicIdParameter, _viewer: OptionalMemberDependency, session: SessionDependency
) -> TopicResponse:
    return TopicResponse.model_validate(await posts.get_visible_topic(session, topic_id))


@router.patch("/topics/{topicId}")
async def update_topic(
    topic_id: TopicIdParameter,
    body: TopicUpdate,
    author: MemberDependency,
    session: SessionDependency,
) -> TopicResponse:
    """Locks or reopens the caller's topic."""
    return TopicResponse.model_validate(await service.update_topic(session, author, topic_id, body))


@router.get("/topics/{topicId}/replies")
async def list_replies(
    topic_id: TopicIdParameter,
    query: Annotated[ReplyQuery, Query()],
    viewer: OptionalMemberDependency,
    session: SessionDependency,
) -> ReplyPage:
    """With credentials, omits the replies of blocked members."""
    return await listing.list_replies(session, viewer, topic_id, query)


@router.post("/topics/{topicId}/replies", status_code=HTTPStatus.CREATED, dependencies=[rate_limit])
async def create_reply(
    topic_id: TopicIdParameter,
    body: ReplyCreate,
    author: MemberDependency,
    session: SessionDependency,
) -> ReplyResponse:
    return ReplyResponse.model_validate(await service.create_reply(session, author, topic_id, body))


@router.delete("/posts/{postId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_post(
    post_id: Annotated[UUID, Path(alias="postId")],
    author: MemberDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> None:
    """Deletes the caller's topic or reply. A topic with replies remains, with `isDeleted` set."""
    await deletion.delete_post(session, settings, author, post_id)
