import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_item_values, get_refusal


@pytest.fixture
async def thread_path(student, accepted_request_id):
    for text in ["One", "Two", "Three"]:
        await student.send_message(accepted_request_id, text)
    return f"/requests/{accepted_request_id}"


async def test_pending_request_refuses_messages(student, pending_request_id):
    response = await student.send_message(pending_request_id)

    assert get_refusal(response) == (409, "request_not_accepted")


async def test_ended_thread_is_read_only(student, accepted_request_id, thread_path):
    await student.set_request_status(accepted_request_id, "withdrawn")

    await student.send_message(accepted_request_id, "Four")

    response = await student.get(f"{thread_path}/messages")
    assert get_item_values(response, "text") == ["Three", "Two", "One"]


async def test_catch_up_returns_only_later_messages(instructor, thread_path):
    response = await instructor.get(f"{thread_path}/messages", afterSequence=1)

    assert get_item_values(response, "text") == ["Three", "Two"]


async def test_repeated_id_creates_one_message(student, accepted_request_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(student.send_message(accepted_request_id, id=message_id) for _ in range(5))
    )

    assert [response.json()["sequence"] for response in responses] == [1] * 5


async def test_concurrent_messages_are_listed_in_sequence_order(
    student, instructor, accepted_request_id
):
    await asyncio.gather(
        *(sender.send_message(accepted_request_id) for sender in [student, instructor] * 3)
    )

    response = await student.get(f"/requests/{accepted_request_id}/messages")

    assert get_item_values(response, "sequence") == [6, 5, 4, 3, 2, 1]


async def test_request_list_shows_last_message(instructor, thread_path):
    [last_message] = get_item_values(await instructor.get("/requests"), "lastMessage")

    assert last_message["text"] == "Three"


async def test_messages_are_unread_for_recipient_only(student, instructor, thread_path):
    assert get_item_values(await instructor.get("/requests"), "unreadCount") == [3]
    assert get_item_values(await student.get("/requests"), "unreadCount") == [0]


@pytest.mark.parametrize(("body", "expected_count"), [(None, 0), ({"sequence": 2}, 1)])
async def test_marking_read_lowers_unread_count(instructor, thread_path, body, expected_count):
    await instructor.post(f"{thread_path}/read", body)

    assert (await instructor.get(thread_path)).json()["unreadCount"] == expected_count


async def test_read_marker_never_moves_back(instructor, thread_path):
    await instructor.post(f"{thread_path}/read", {"sequence": 3})

    await instructor.post(f"{thread_path}/read", {"sequence": 1})

    assert (await instructor.get(thread_path)).json()["unreadCount"] == 0


async def test_read_marker_does_not_cover_future_messages(
    student, instructor, accepted_request_id, thread_path
):
    await instructor.post(f"{thread_path}/read", {"sequence": 99})

    await student.send_message(accepted_request_id)

    assert (await instructor.get(thread_path)).json()["unreadCount"] == 1


async def test_unread_counts_total_messages_and_pending_requests(
    create_member, instructor, thread_path
):
    other_student = await create_member(role="student")
    await other_student.request_instructor(instructor)

    response = await instructor.get("/unread-counts")

    assert response.json() == {"messageCount": 3, "pendingRequestCount": 1}
