import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_item_values, get_refusal


async def test_replies_are_paged_oldest_first(reader, topic_id):
    for body in ["One", "Two", "Three"]:
        await reader.create_reply(topic_id, body)
    path = f"/topics/{topic_id}/replies"

    first_page = await reader.get(path, limit=2)
    second_page = await reader.get(path, limit=2, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "body") == ["One", "Two"]
    assert get_item_values(second_page, "body") == ["Three"]


async def get_revision(member, topic_id):
    return (await member.get(f"/topics/{topic_id}/replies")).json()["revision"]


async def test_newest_order_starts_at_the_last_reply(reader, topic_id):
    for body in ["One", "Two", "Three"]:
        await reader.create_reply(topic_id, body)

    response = await reader.get(f"/topics/{topic_id}/replies", order="newest", limit=2)

    assert get_item_values(response, "body") == ["Three", "Two"]


async def test_new_reply_keeps_revision(reader, topic_id):
    await reader.create_reply(topic_id)

    assert await get_revision(reader, topic_id) == 0


async def test_deleted_reply_changes_revision(author, reader, topic_id):
    await reader.delete(f"/posts/{await reader.create_reply(topic_id)}")

    assert await get_revision(author, topic_id) == 1


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_change_to_block_list_changes_revision(author, reader, topic_id, method):
    await author.send_request(method, f"/blocks/{reader.id}")

    assert await get_revision(author, topic_id) == 1


@pytest.mark.parametrize("body", [" ", "a" * 2001])
async def test_body_outside_length_limits_is_refused(reader, topic_id, body):
    response = await reader.post(f"/topics/{topic_id}/replies", {"body": body})

    assert get_refusal(response) == (422, "invalid_request")


async def test_locked_topic_refuses_replies(author, reader, topic_id):
    await author.patch(f"/topics/{topic_id}", {"status": "locked"})

    response = await reader.post(f"/topics/{topic_id}/replies", {"body": "Too late"})

    assert get_refusal(response) == (409, "locked")


async def test_reply_cannot_be_replied_to(reader, topic_id):
    reply_id = await reader.create_reply(topic_id)

    response = await reader.post(f"/topics/{reply_id}/replies", {"body": "Nested"})

    assert get_refusal(response) == (404, "not_found")


async def test_repeated_id_creates_one_reply(reader, topic_id):
    reply_id = str(uuid4())

    await asyncio.gather(*(reader.create_reply(topic_id, id=reply_id) for _ in range(5)))

    assert get_item_values(await reader.get("/topics"), "replyCount") == [1]


async def test_repeated_reply_succeeds_after_topic_is_locked(author, reader, topic_id):
    reply_id = await reader.create_reply(topic_id, id=str(uuid4()))
    await author.patch(f"/topics/{topic_id}", {"status": "locked"})

    assert await reader.create_reply(topic_id, id=reply_id) == reply_id


async def test_topic_author_cannot_delete_another_members_reply(author, reader, topic_id):
    reply_id = await reader.create_reply(topic_id)

    response = await author.delete(f"/posts/{reply_id}")

    assert get_refusal(response) == (403, "forbidden")


async def test_reply_count_equals_visible_replies_after_concurrent_changes(
    create_member, author, topic_id
):
    members = [await create_member() for _ in range(12)]
    reply_ids = [await member.create_reply(topic_id) for member in members]

    await asyncio.gather(
        *(member.create_reply(topic_id) for member in members[2:]),
        *(member.delete("/members/me") for member in members[:2]),
        *(members[index].delete(f"/posts/{reply_ids[index]}") for index in (2, 3, 4)),
        *(
            member.post(f"/posts/{reply_id}/report")
            for member in members[6:]
            for reply_id in reply_ids[4:6]
        ),
    )

    replies = await author.get(f"/topics/{topic_id}/replies", limit=100)
    assert len(get_item_values(replies, "id")) == 16
    assert get_item_values(await author.get("/topics"), "replyCount") == [16]
