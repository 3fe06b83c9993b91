"""Delivery of events to the sockets of every worker, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.database import CONNECT_TIMEOUT_SECONDS
from mynah.events.schemas import ConnectEvent, ConnectEventType

logger = logging.getLogger(__name__)

CHANNEL = "connect_events"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10
MAX_QUEUED_EVENT_COUNT = 100
READY_EVENT = ConnectEvent(type=ConnectEventType.READY)

EventQueue = asyncio.Queue[ConnectEvent]


class Notification(BaseModel):
    event: ConnectEvent
    recipient_ids: list[UUID]


async def publish_event(
    session: AsyncSession, event: ConnectEvent, recipient_ids: list[UUID]
) -> None:
    """Send `event` to the recipients' sockets if and when `session` commits."""
    payload = Notification(event=event, recipient_ids=recipient_ids).model_dump_json()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))


def enqueue_event(queue: EventQueue, event: ConnectEvent) -> None:
    """Add `event`, first replacing a slow client's full backlog with one `ready` event."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(READY_EVENT)
    queue.put_nowait(event)


class EventListener:
    """Holds a worker's one LISTEN connection, and the queues of that worker's sockets."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_member_id: dict[UUID, set[EventQueue]] = {}
        self._is_listening = False
        self._task: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe_member(self, member_id: UUID) -> Iterator[EventQueue]:
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._maintain_connection())
        queue = EventQueue(MAX_QUEUED_EVENT_COUNT)
        queues = self._queues_by_member_id.setdefault(member_id, set())
        queues.add(queue)
        if self._is_listening:
            enqueue_event(queue, READY_EVENT)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_member_id[member_id]

    async def aclose(self) -> None:
        if self._task:
            self._task.cancel()
            await asyncio.wait([self._task])

    def _dispatch_event(self, event: ConnectEvent, recipient_ids: list[UUID]) -> None:
        for member_id in recipient_ids:
            for queue in self._queues_by_member_id.get(member_id, ()):
                enqueue_event(queue, event)

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            finally:
                self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection never writes, so only keepalives reveal a vanished server.
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            self._dispatch_event(READY_EVENT, list(self._queues_by_member_id))
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                self._dispatch_event(notification.event, notification.recipient_ids)
