from uuid import uuid4

from tests.support.responses import get_item_values, get_refusal


async def test_reports_lists_post_with_reason(run_command, reader, topic_id):
    await reader.post(f"/posts/{topic_id}/report", {"reason": "Spam"})

    result = await run_command("moderation", "reports")

    assert result.output.startswith(f"topic {topic_id} (visible)")
    assert result.output.endswith(": Spam\n")


async def test_reports_lists_reported_member(run_command, author, reader):
    await reader.post(f"/members/{author.id}/report")

    result = await run_command("moderation", "reports")

    assert result.output.startswith(f"member {author.id} (Author)")


async def test_reports_escapes_terminal_control_characters(run_command, author, reader, topic_id):
    reply_id = await reader.create_reply(topic_id, "One\x1b[2J\nTwo")
    await author.post(f"/posts/{reply_id}/report")

    result = await run_command("moderation", "reports")

    assert r"Text: One\x1b[2J\nTwo" in result.output


async def test_restored_post_survives_further_reports(client, run_command, topic_id, report_post):
    await report_post(topic_id, 3)

    await run_command("moderation", "restore", topic_id)
    await report_post(topic_id, 3)

    assert get_item_values(await client.get("/topics"), "id") == [topic_id]


async def test_restored_reply_is_counted_again(run_command, reader, topic_id, report_post):
    reply_id = await reader.create_reply(topic_id)
    await report_post(reply_id, 3)

    await run_command("moderation", "restore", reply_id)

    assert get_item_values(await reader.get("/topics"), "replyCount") == [1]


async def test_remove_hides_post(client, run_command, topic_id):
    await run_command("moderation", "remove", topic_id)

    assert get_item_values(await client.get("/topics"), "id") == []


async def test_unknown_post_exits_with_failure(run_command):
    result = await run_command("moderation", "remove", str(uuid4()))

    assert result.exit_code == 1


async def test_author_cannot_reopen_topic_that_operator_locked(run_command, author, topic_id):
    await run_command("moderation", "lock", topic_id)

    await author.patch(f"/topics/{topic_id}", {"status": "open"})

    assert get_item_values(await author.get("/topics"), "status") == ["locked"]


async def test_banned_member_cannot_post(run_command, author):
    await run_command("moderation", "ban", "author")

    response = await author.post("/topics", {"title": "Hello again", "body": "Text"})

    assert get_refusal(response) == (403, "banned")


async def test_banned_member_can_delete_membership(run_command, author):
    await run_command("moderation", "ban", author.id)

    assert (await author.delete("/members/me")).status_code == 204


async def test_ban_withdraws_requests(run_command, student, instructor, accepted_request_id):
    await run_command("moderation", "ban", instructor.id)

    assert get_item_values(await student.get("/requests"), "status") == ["withdrawn"]


async def test_ban_can_be_undone(run_command, author):
    await run_command("moderation", "ban", author.id)

    await run_command("moderation", "ban", author.id, "--undo")

    assert (await author.get("/members/me")).status_code == 200
