"""Sockets connect to a second application, which shares only the database with `client`'s."""

import asyncio
import json
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import AsyncClient
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from mynah.events.schemas import ConnectEvent
from mynah.events.service import EventQueue, enqueue_event
from mynah.main import create_api, wrap_in_middleware
from mynah.tokens import TokenAudience, sign_token
from tests.support.database import terminate_connections
from tests.support.servers import run_server_process


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), timeout=30))


async def create_token(member):
    return (await member.post("/events/token")).json()["token"]


@pytest.fixture
async def open_socket(settings, start_server):
    default_origin = await start_server(wrap_in_middleware(create_api(settings)))
    async with AsyncExitStack() as stack:

        async def open_socket(token, origin=None):
            url = (origin or default_origin).replace("http", "ws") + "/events"
            socket = await stack.enter_async_context(connect(url, proxy=None, open_timeout=60))
            await socket.send(token)
            return socket

        yield open_socket


@pytest.fixture
def subscribe_member(open_socket):
    async def subscribe_member(member, origin=None):
        socket = await open_socket(await create_token(member), origin)
        assert await receive_event(socket) == {"type": "ready", "requestId": None}
        return socket

    return subscribe_member


async def test_message_reaches_sockets_on_two_server_processes(
    subscribe_member, default_environment, student, instructor, accepted_request_id
):
    async with (
        run_server_process(default_environment) as student_origin,
        run_server_process(default_environment) as instructor_origin,
        AsyncClient(base_url=student_origin, trust_env=False) as student_client,
    ):
        sockets = [
            await subscribe_member(student, student_origin),
            await subscribe_member(instructor, instructor_origin),
        ]

        await replace(student, client=student_client).send_message(accepted_request_id)

        expected_event = {"type": "message_created", "requestId": accepted_request_id}
        assert [await receive_event(socket) for socket in sockets] == [expected_event] * 2


async def test_acceptance_reaches_student(
    subscribe_member, student, instructor, pending_request_id
):
    socket = await subscribe_member(student)

    await instructor.set_request_status(pending_request_id, "accepted")

    assert await receive_event(socket) == {
        "type": "request_changed",
        "requestId": pending_request_id,
    }


async def test_member_receives_no_event_from_other_threads(
    subscribe_member, create_member, student, instructor, accepted_request_id
):
    other_student = await create_member(role="student")
    socket = await subscribe_member(other_student)

    await student.send_message(accepted_request_id)
    own_request = (await other_student.request_instructor(instructor)).json()

    assert (await receive_event(socket))["requestId"] == own_request["id"]


async def test_ready_recurs_after_database_reconnection(subscribe_member, database_url, student):
    socket = await subscribe_member(student)

    await terminate_connections(database_url)

    assert (await receive_event(socket))["type"] == "ready"


async def test_ban_closes_open_socket(subscribe_member, run_command, student):
    socket = await subscribe_member(student)

    await run_command("moderation", "ban", student.id)

    assert (await receive_event(socket))["type"] == "membership_ended"
    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_event(socket)


@pytest.mark.parametrize(
    ("audience", "lifetime_seconds"),
    [(TokenAudience.CONNECT_EVENTS, -5), (TokenAudience.SITE_MANAGEMENT, 60)],
    ids=["expired", "wrong audience"],
)
async def test_unacceptable_token_closes_socket(
    open_socket, settings, student, audience, lifetime_seconds
):
    token = sign_token(settings, audience, student.id, timedelta(seconds=lifetime_seconds))

    socket = await open_socket(token)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_event(socket)


@pytest.mark.parametrize("frame", ["not a token", "é.é.é", b"\xff"])
async def test_malformed_token_closes_socket(open_socket, frame):
    socket = await open_socket(frame)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_event(socket)


async def test_token_of_deleted_member_closes_socket(open_socket, student):
    token = await create_token(student)
    await student.delete("/members/me")

    socket = await open_socket(token)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_event(socket)


def test_full_queue_is_replaced_by_ready_event():
    queue = EventQueue(maxsize=3)

    for _ in range(4):
        enqueue_event(queue, ConnectEvent(type="message_created", request_id=uuid4()))

    assert [queue.get_nowait().type for _ in range(queue.qsize())] == ["ready", "message_created"]
