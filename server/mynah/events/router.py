import asyncio
from datetime import timedelta
from uuid import UUID

import sqlalchemy.exc
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status

from mynah.database import SessionFactory, SessionFactoryDependency
from mynah.events.schemas import ConnectEvent, ConnectEventType, EventTokenResponse
from mynah.events.service import EventListener, EventQueue
from mynah.members.dependencies import MemberDependency
from mynah.members.models import Member
from mynah.settings import Settings, SettingsDependency
from mynah.tokens import InvalidTokenError, TokenAudience, sign_token, verify_token

TOKEN_LIFETIME = timedelta(seconds=60)
AUTHENTICATION_TIMEOUT_SECONDS = 15

router = APIRouter(tags=["events"])


# OpenAPI cannot describe a WebSocket, so this operation declares the schema of its frames.
@router.post(
    "/events/token", responses={"1XX": {"model": ConnectEvent, "description": "A frame on /events"}}
)
async def create_event_token(
    member: MemberDependency, settings: SettingsDependency
) -> EventTokenResponse:
    """Authenticates the WebSocket at /events, which then sends `ConnectEvent` frames."""
    token = sign_token(settings, TokenAudience.CONNECT_EVENTS, str(member.id), TOKEN_LIFETIME)
    return EventTokenResponse(token=token)


async def receive_frame(socket: WebSocket) -> str:
    """Return the next frame's text. Unlike `receive_text`, this accepts a binary frame as empty."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_member_id(socket: WebSocket, settings: Settings) -> UUID:
    """Read the token from the first frame. In the URL, it would reach proxies' logs."""
    try:
        token = await asyncio.wait_for(receive_frame(socket), AUTHENTICATION_TIMEOUT_SECONDS)
        return UUID(verify_token(settings, TokenAudience.CONNECT_EVENTS, token))
    except (TimeoutError, InvalidTokenError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from error


async def check_member_is_active(session_factory: SessionFactory, member_id: UUID) -> None:
    try:
        async with session_factory() as session:
            member = await session.get(Member, member_id)
    except (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    if member is None or member.is_banned:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION)


async def send_events(socket: WebSocket, queue: EventQueue) -> None:
    while True:
        event = await queue.get()
        await socket.send_text(event.model_dump_json())
        if event.type == ConnectEventType.MEMBERSHIP_ENDED:
            await socket.close(status.WS_1008_POLICY_VIOLATION)
            return


@router.websocket("/events")
async def stream_events(
    socket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    listener: EventListener = socket.app.state.event_listener
    await socket.accept()
    try:
        member_id = await receive_member_id(socket, settings)
        # Subscribing before the check leaves no moment at which a ban is missed.
        with listener.subscribe_member(member_id) as queue:
            await check_member_is_active(session_factory, member_id)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(send_events(socket, queue))
                while True:
                    await receive_frame(socket)
    except* WebSocketDisconnect:
        pass
