from tests.support.responses import get_item_values, get_refusal


async def test_block_hides_topics_from_blocker_only(author, reader, topic_id):
    await reader.put(f"/blocks/{author.id}")

    assert get_item_values(await reader.get("/topics"), "id") == []
    assert get_item_values(await author.get("/topics"), "id") == [topic_id]


async def test_block_hides_replies(author, reader, topic_id):
    await reader.create_reply(topic_id)

    await author.put(f"/blocks/{reader.id}")

    assert get_item_values(await author.get(f"/topics/{topic_id}/replies"), "id") == []


async def test_unblock_shows_topics_again(author, reader, topic_id):
    await reader.put(f"/blocks/{author.id}")

    await reader.delete(f"/blocks/{author.id}")

    assert get_item_values(await reader.get("/topics"), "id") == [topic_id]


async def test_member_blocked_twice_is_listed_once(author, reader):
    await reader.put(f"/blocks/{author.id}")
    await reader.put(f"/blocks/{author.id}")

    assert get_item_values(await reader.get("/blocks"), "nickname") == ["Author"]


async def test_profile_reveals_block_to_blocker_only(author, reader):
    await reader.put(f"/blocks/{author.id}")

    assert (await reader.get(f"/members/{author.id}")).json()["isBlocked"] is True
    assert (await author.get(f"/members/{reader.id}")).json()["isBlocked"] is False


async def test_member_cannot_block_self(author):
    response = await author.put(f"/blocks/{author.id}")

    assert get_refusal(response) == (403, "self_target")


async def test_block_withdraws_only_the_request_between_the_two(
    create_member, student, instructor, accepted_request_id
):
    other_student = await create_member(role="student")
    await other_student.request_instructor(instructor)

    await instructor.put(f"/blocks/{student.id}")

    assert get_item_values(await student.get("/requests"), "status") == ["withdrawn"]
    assert get_item_values(await other_student.get("/requests"), "status") == ["pending"]


async def test_blocked_student_cannot_send_request(student, instructor):
    await instructor.put(f"/blocks/{student.id}")

    response = await student.request_instructor(instructor)

    assert get_refusal(response) == (404, "instructor_unavailable")
