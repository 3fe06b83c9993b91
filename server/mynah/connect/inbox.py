"""Requests as one member sees them: with the other member, last message and unread count."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from mynah.connect.models import ConnectMessage, ConnectRequest, ConnectRequestStatus
from mynah.connect.schemas import (
    ConnectRequestPage,
    ConnectRequestQuery,
    ConnectRequestResponse,
    UnreadCountsResponse,
)
from mynah.errors import NotFoundError
from mynah.members.models import Member
from mynah.pagination import fetch_page


def has_participant(member_id: UUID) -> ColumnElement[bool]:
    return (ConnectRequest.student_id == member_id) | (ConnectRequest.instructor_id == member_id)


def select_unread_count(viewer: Member) -> ScalarSelect[int]:
    read_sequence = case(
        (ConnectRequest.student_id == viewer.id, ConnectRequest.student_read_sequence),
        else_=ConnectRequest.instructor_read_sequence,
    )
    return (
        select(func.count())
        .where(
            # Lets PostgreSQL skip the messages of a thread that is fully read.
            ConnectRequest.last_sequence > read_sequence,
            ConnectMessage.request_id == ConnectRequest.id,
            ConnectMessage.sequence > read_sequence,
            ConnectMessage.sender_id != viewer.id,
        )
        .correlate(ConnectRequest)
        .scalar_subquery()
    )


def select_requests(viewer: Member) -> Select[ConnectRequest]:
    return (
        select(ConnectRequest)
        .where(has_participant(viewer.id))
        .options(
            joinedload(ConnectRequest.student),
            joinedload(ConnectRequest.instructor),
            joinedload(ConnectRequest.last_message),
            with_expression(ConnectRequest.unread_count, select_unread_count(viewer)),
        )
        .execution_options(populate_existing=True)
    )


def build_response(request: ConnectRequest, viewer: Member) -> ConnectRequestResponse:
    return ConnectRequestResponse(
        id=request.id,
        student_id=request.student_id,
        instructor_id=request.instructor_id,
        other_member=request.instructor if viewer.id == request.student_id else request.student,
        message=request.message,
        status=request.status,
        last_message=request.last_message,
        unread_count=request.unread_count,
        created_at=request.created_at,
        updated_at=request.updated_at,
    )


async def get_request(
    session: AsyncSession, viewer: Member, request_id: UUID
) -> ConnectRequestResponse:
    request = await session.scalar(select_requests(viewer).where(ConnectRequest.id == request_id))
    if request is None:
        raise NotFoundError
    return build_response(request, viewer)


async def list_requests(
    session: AsyncSession, viewer: Member, query: ConnectRequestQuery
) -> ConnectRequestPage:
    statement = select_requests(viewer)
    if query.status:
        statement = statement.where(ConnectRequest.status == query.status)
    if query.member_id:
        statement = statement.where(has_participant(query.member_id))
    page = await fetch_page(
        session, statement, query, (ConnectRequest.updated_at, ConnectRequest.id)
    )
    return ConnectRequestPage(
        items=[build_response(request, viewer) for request in page.items],
        next_cursor=page.next_cursor,
    )


async def get_unread_counts(session: AsyncSession, viewer: Member) -> UnreadCountsResponse:
    result = await session.execute(
        select(
            func.coalesce(func.sum(select_unread_count(viewer)), 0),
            func.count().filter(
                ConnectRequest.instructor_id == viewer.id,
                ConnectRequest.status == ConnectRequestStatus.PENDING,
            ),
        ).where(has_participant(viewer.id))
    )
    message_count, pending_request_count = result.one()
    return UnreadCountsResponse(
        message_count=message_count, pending_request_count=pending_request_count
    )
