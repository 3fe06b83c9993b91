import asyncio

from sqlalchemy import select

from mynah.connect.models import ConnectRequest
from tests.support.files import list_media_files
from tests.support.responses import get_item_values, get_refusal


async def test_update_changes_only_given_fields(instructor):
    await instructor.patch("/members/me", {"bio": "Ten years of teaching"})

    profile = (await instructor.get("/members/me")).json()

    assert (profile["bio"], profile["subjects"]) == ("Ten years of teaching", ["Maths"])


async def test_subjects_are_deduplicated_ignoring_case(instructor):
    response = await instructor.patch("/members/me", {"subjects": ["Maths", " maths ", "Art"]})

    assert response.json()["subjects"] == ["Maths", "Art"]


async def test_rename_to_another_members_nickname_is_refused(author, reader):
    response = await reader.patch("/members/me", {"nickname": "AUTHOR"})

    assert get_refusal(response) == (409, "taken")


async def test_deletion_invalidates_credentials(author):
    await author.delete("/members/me")

    assert get_refusal(await author.get("/members/me")) == (401, "invalid_credentials")


async def test_deletion_removes_topic_that_has_only_own_replies(client, author, topic_id):
    await author.create_reply(topic_id)

    await author.delete("/members/me")

    assert get_item_values(await client.get("/topics"), "id") == []


async def test_deletion_keeps_other_members_replies(author, reader, topic_id):
    await author.create_reply(topic_id, "Mine")
    await reader.create_reply(topic_id, "Theirs")

    await author.delete("/members/me")

    assert get_item_values(await reader.get(f"/topics/{topic_id}/replies"), "body") == ["Theirs"]


async def test_deletion_updates_reply_counts(author, reader, topic_id):
    await reader.create_reply(topic_id)

    await reader.delete("/members/me")

    assert get_item_values(await author.get("/topics"), "replyCount") == [0]


async def test_deletion_removes_images(settings, reader, topic_id):
    await reader.create_reply(topic_id, attachmentKey=await reader.create_attachment())
    await reader.create_attachment()

    await reader.delete("/members/me")

    assert list_media_files(settings) == []


async def test_deletion_keeps_other_members_messages(student, instructor, accepted_request_id):
    await student.send_message(accepted_request_id, "Mine")
    await instructor.send_message(accepted_request_id, "Theirs")

    await student.delete("/members/me")

    response = await instructor.get(f"/requests/{accepted_request_id}/messages")
    assert get_item_values(response, "text") == ["Theirs"]


async def test_deletion_leaves_an_anonymous_withdrawn_request(
    student, instructor, accepted_request_id
):
    await student.delete("/members/me")

    [request] = (await instructor.get("/requests")).json()["items"]
    assert (request["status"], request["otherMember"], request["message"]) == (
        "withdrawn",
        None,
        "",
    )


async def test_concurrent_deletion_of_both_members_deletes_their_request(
    session_factory, student, instructor, accepted_request_id
):
    await student.send_message(accepted_request_id)
    await instructor.send_message(accepted_request_id)

    await asyncio.gather(student.delete("/members/me"), instructor.delete("/members/me"))

    async with session_factory() as session:
        assert await session.scalar(select(ConnectRequest)) is None
