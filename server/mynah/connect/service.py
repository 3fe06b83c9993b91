"""Creation of requests and changes to their status."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect import errors
from mynah.connect.inbox import has_participant
from mynah.connect.instructors import is_available_instructor
from mynah.connect.models import ConnectRequest, ConnectRequestStatus
from mynah.connect.schemas import ConnectRequestCreate
from mynah.errors import ForbiddenError, NotFoundError
from mynah.events.schemas import ConnectEvent, ConnectEventType
from mynah.events.service import publish_event
from mynah.members.models import Member, MemberRole

MAX_PENDING_REQUEST_COUNT = 5
ACTIVE_STATUSES = [ConnectRequestStatus.PENDING, ConnectRequestStatus.ACCEPTED]


async def get_own_request(
    session: AsyncSession, member: Member, request_id: UUID, *, should_lock: bool = False
) -> ConnectRequest:
    """Raise `NotFoundError` unless `member` is the request's student or instructor."""
    statement = select(ConnectRequest).where(
        ConnectRequest.id == request_id, has_participant(member.id)
    )
    request = await session.scalar(statement.with_for_update() if should_lock else statement)
    if request is None:
        raise NotFoundError
    return request


async def notify_participants(
    session: AsyncSession, request: ConnectRequest, event_type: ConnectEventType
) -> None:
    event = ConnectEvent(type=event_type, request_id=request.id)
    recipient_ids = list(filter(None, [request.student_id, request.instructor_id]))
    await publish_event(session, event, recipient_ids)


async def lock_available_instructor(
    session: AsyncSession, student: Member, instructor_id: UUID
) -> None:
    """Prevent a role change, block or deletion by the instructor until commit."""
    instructor = select(Member.id).where(
        Member.id == instructor_id, is_available_instructor(student)
    )
    await session.execute(instructor.with_for_update(read=True))
    # Only a new statement sees a block that committed while the first waited for its lock.
    if not await session.scalar(instructor):
        raise errors.InstructorUnavailableError


async def create_request(
    session: AsyncSession, student: Member, draft: ConnectRequestCreate
) -> UUID:
    if student.role != MemberRole.STUDENT:
        raise errors.StudentRoleRequiredError
    await lock_available_instructor(session, student, draft.instructor_id)
    result = await session.execute(
        select(
            func.count().filter(ConnectRequest.instructor_id == draft.instructor_id),
            func.count().filter(ConnectRequest.status == ConnectRequestStatus.PENDING),
        ).where(ConnectRequest.student_id == student.id)
    )
    duplicate_count, pending_count = result.one()
    if duplicate_count > 0:
        raise errors.DuplicateRequestError
    if pending_count >= MAX_PENDING_REQUEST_COUNT:
        raise errors.PendingLimitError

    request = ConnectRequest(
        student_id=student.id, instructor_id=draft.instructor_id, message=draft.message
    )
    session.add(request)
    await session.flush()
    await notify_participants(session, request, ConnectEventType.REQUEST_CHANGED)
    return request.id


async def set_status(
    session: AsyncSession, request: ConnectRequest, status: ConnectRequestStatus
) -> None:
    request.status = status
    request.updated_at = func.clock_timestamp()
    await notify_participants(session, request, ConnectEventType.REQUEST_CHANGED)


async def update_request(
    session: AsyncSession, member: Member, request_id: UUID, status: ConnectRequestStatus
) -> None:
    request = await get_own_request(session, member, request_id, should_lock=True)
    is_withdrawal = status == ConnectRequestStatus.WITHDRAWN
    if not is_withdrawal and member.id != request.instructor_id:
        raise ForbiddenError("Only the instructor can accept or decline a request.")
    if request.status == status:
        return
    if request.status not in (ACTIVE_STATUSES if is_withdrawal else [ConnectRequestStatus.PENDING]):
        raise errors.InvalidStatusChangeError
    await set_status(session, request, status)


async def check_role_can_change(session: AsyncSession, member: Member) -> None:
    has_active_request = exists().where(
        has_participant(member.id), ConnectRequest.status.in_(ACTIVE_STATUSES)
    )
    if await session.scalar(select(has_active_request)):
        raise errors.RoleInUseError


async def withdraw_active_requests(session: AsyncSession, *participant_ids: UUID) -> None:
    """Withdraw the pending and accepted requests that involve all of `participant_ids`."""
    requests = await session.scalars(
        select(ConnectRequest)
        .where(ConnectRequest.status.in_(ACTIVE_STATUSES), *map(has_participant, participant_ids))
        .order_by(ConnectRequest.id)
        .with_for_update()
    )
    for request in requests:
        await set_status(session, request, ConnectRequestStatus.WITHDRAWN)


async def disconnect_member(session: AsyncSession, member: Member) -> None:
    """Withdraw the requests and close the sockets of a member who is deleted or banned."""
    await withdraw_active_requests(session, member.id)
    await publish_event(session, ConnectEvent(type=ConnectEventType.MEMBERSHIP_ENDED), [member.id])
