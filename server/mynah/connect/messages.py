from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect.errors import RequestNotAcceptedError
from mynah.connect.models import ConnectMessage, ConnectRequestStatus
from mynah.connect.schemas import ConnectMessageCreate, ConnectMessageQuery
from mynah.connect.service import get_own_request, notify_participants
from mynah.events.schemas import ConnectEventType
from mynah.idempotency import find_existing_row, insert_row
from mynah.members.models import Member
from mynah.pagination import Page, fetch_page


async def list_messages(
    session: AsyncSession, member: Member, request_id: UUID, query: ConnectMessageQuery
) -> Page[ConnectMessage]:
    await get_own_request(session, member, request_id)
    statement = select(ConnectMessage).where(
        ConnectMessage.request_id == request_id, ConnectMessage.sequence > query.after_sequence
    )
    return await fetch_page(
        session, statement, query, (ConnectMessage.created_at, ConnectMessage.id)
    )


async def send_message(
    session: AsyncSession, sender: Member, request_id: UUID, draft: ConnectMessageCreate
) -> ConnectMessage:
    request = await get_own_request(session, sender, request_id, should_lock=True)
    if existing_message := await find_existing_row(
        session, ConnectMessage, draft.id, sender_id=sender.id, request_id=request_id
    ):
        return existing_message
    if request.status != ConnectRequestStatus.ACCEPTED:
        raise RequestNotAcceptedError
    message = ConnectMessage(
        id=draft.id or uuid4(),
        request_id=request_id,
        sequence=request.last_sequence + 1,
        sender_id=sender.id,
        text=draft.text,
    )
    await insert_row(session, message)
    request.last_sequence, request.updated_at = message.sequence, message.created_at
    await notify_participants(session, request, ConnectEventType.MESSAGE_CREATED)
    return message


async def mark_messages_read(
    session: AsyncSession, reader: Member, request_id: UUID, sequence: int | None
) -> None:
    """Advance the reader's marker to `sequence`, or to the latest message when it is None."""
    request = await get_own_request(session, reader, request_id, should_lock=True)
    if sequence is None or sequence > request.last_sequence:
        sequence = request.last_sequence
    if reader.id == request.student_id:
        request.student_read_sequence = max(request.student_read_sequence, sequence)
    else:
        request.instructor_read_sequence = max(request.instructor_read_sequence, sequence)
