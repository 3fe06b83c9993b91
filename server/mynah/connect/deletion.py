"""Deletion of a member's side of each thread, which never deletes what the other member wrote."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect.inbox import has_participant
from mynah.connect.models import ConnectRequest
from mynah.members.models import Member


async def detach_member_from_requests(session: AsyncSession, member: Member) -> None:
    """Erase the member's ID and request text, and delete each request that has no member left."""
    requests = await session.scalars(
        select(ConnectRequest)
        .where(has_participant(member.id))
        .order_by(ConnectRequest.id)
        .with_for_update()
    )
    for request in requests:
        if request.student_id is None or request.instructor_id is None:
            await session.delete(request)
        elif request.student_id == member.id:
            request.student_id, request.message = None, ""
        else:
            request.instructor_id = None
    await session.flush()
