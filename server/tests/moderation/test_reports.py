import pytest

from tests.support.responses import get_item_values, get_refusal


@pytest.mark.parametrize(("reporter_count", "expected_titles"), [(2, ["Exam tips"]), (3, [])])
async def test_third_report_removes_topic(
    client, topic_id, report_post, reporter_count, expected_titles
):
    await report_post(topic_id, reporter_count)

    assert get_item_values(await client.get("/topics"), "title") == expected_titles


async def test_third_report_removes_reply(reader, topic_id, report_post):
    await report_post(await reader.create_reply(topic_id), 3)

    assert get_item_values(await reader.get(f"/topics/{topic_id}/replies"), "id") == []


@pytest.mark.parametrize("path_suffix", ["", "/replies"])
async def test_removed_topic_cannot_be_opened(client, topic_id, report_post, path_suffix):
    await report_post(topic_id, 3)

    assert get_refusal(await client.get(f"/topics/{topic_id}{path_suffix}")) == (404, "not_found")


async def test_reports_from_one_member_count_once(reader, topic_id):
    for _ in range(3):
        await reader.post(f"/posts/{topic_id}/report")

    assert get_item_values(await reader.get("/topics"), "id") == [topic_id]


async def test_author_cannot_report_own_post(author, topic_id):
    response = await author.post(f"/posts/{topic_id}/report")

    assert get_refusal(response) == (403, "self_target")
