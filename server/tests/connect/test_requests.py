import asyncio

import pytest

from tests.support.responses import get_item_values, get_refusal


@pytest.fixture
async def five_request_ids(create_member, student):
    instructors = [await create_member(role="instructor") for _ in range(5)]
    return [(await student.request_instructor(member)).json()["id"] for member in instructors]


async def test_each_side_sees_the_other_member(student, instructor, pending_request_id):
    student_view = (await student.get(f"/requests/{pending_request_id}")).json()
    instructor_view = (await instructor.get(f"/requests/{pending_request_id}")).json()

    assert student_view["otherMember"]["nickname"] == "Instructor"
    assert instructor_view["otherMember"]["nickname"] == "Student"


async def test_sixth_pending_request_is_refused(student, instructor, five_request_ids):
    response = await student.request_instructor(instructor)

    assert get_refusal(response) == (409, "limit")


async def test_withdrawn_request_does_not_count_toward_limit(student, instructor, five_request_ids):
    await student.set_request_status(five_request_ids[0], "withdrawn")

    response = await student.request_instructor(instructor)

    assert response.status_code == 201


async def test_twenty_concurrent_requests_leave_five_pending(create_member, student):
    instructors = [await create_member(role="instructor") for _ in range(20)]

    await asyncio.gather(*map(student.request_instructor, instructors))

    assert get_item_values(await student.get("/requests"), "status") == ["pending"] * 5


@pytest.mark.parametrize("status", ["accepted", "declined", "withdrawn"])
async def test_second_request_to_instructor_is_refused(
    student, instructor, pending_request_id, status
):
    await instructor.set_request_status(pending_request_id, status)

    response = await student.request_instructor(instructor)

    assert get_refusal(response) == (409, "duplicate_request")


async def test_only_student_can_send_request(author, instructor):
    response = await author.request_instructor(instructor)

    assert get_refusal(response) == (403, "student_role_required")


async def test_only_instructor_can_receive_request(student, author):
    response = await student.request_instructor(author)

    assert get_refusal(response) == (404, "instructor_unavailable")


@pytest.mark.parametrize("status", ["accepted", "declined"])
async def test_student_cannot_answer_request(student, pending_request_id, status):
    response = await student.set_request_status(pending_request_id, status)

    assert get_refusal(response) == (403, "forbidden")


async def test_repeated_acceptance_succeeds(instructor, accepted_request_id):
    response = await instructor.set_request_status(accepted_request_id, "accepted")

    assert response.json()["status"] == "accepted"


@pytest.mark.parametrize(
    ("first_status", "second_status"),
    [
        ("withdrawn", "accepted"),
        ("declined", "accepted"),
        ("declined", "withdrawn"),
        ("accepted", "declined"),
    ],
)
async def test_answer_and_withdrawal_are_final(
    instructor, pending_request_id, first_status, second_status
):
    await instructor.set_request_status(pending_request_id, first_status)

    response = await instructor.set_request_status(pending_request_id, second_status)

    assert get_refusal(response) == (409, "invalid_status_change")


async def test_role_cannot_change_with_pending_request(student, pending_request_id):
    response = await student.patch("/members/me", {"role": "instructor"})

    assert get_refusal(response) == (409, "role_in_use")


async def test_role_cannot_change_by_registering_again(instructor, accepted_request_id):
    response = await instructor.post("/members", {"nickname": "Instructor", "role": "student"})

    assert get_refusal(response) == (409, "role_in_use")


async def test_role_can_change_after_withdrawal(student, accepted_request_id):
    await student.set_request_status(accepted_request_id, "withdrawn")

    response = await student.patch("/members/me", {"role": "instructor"})

    assert response.json()["role"] == "instructor"


async def test_list_filters_by_status(student, five_request_ids):
    await student.set_request_status(five_request_ids[2], "withdrawn")

    response = await student.get("/requests", status="withdrawn")

    assert get_item_values(response, "id") == [five_request_ids[2]]


async def test_list_filters_by_other_member(
    student, instructor, accepted_request_id, five_request_ids
):
    response = await student.get("/requests", memberId=instructor.id)

    assert get_item_values(response, "id") == [accepted_request_id]


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"status": "withdrawn"}),
        ("GET", "/messages", None),
        ("POST", "/messages", {"text": "Hello"}),
        ("POST", "/read", None),
    ],
)
async def test_other_member_cannot_use_request(
    reader, accepted_request_id, method, path_suffix, body
):
    response = await reader.send_request(
        method, f"/requests/{accepted_request_id}{path_suffix}", body
    )

    assert get_refusal(response) == (404, "not_found")


async def test_other_member_cannot_list_request(reader, student, accepted_request_id):
    assert get_item_values(await reader.get("/requests", memberId=student.id), "id") == []
