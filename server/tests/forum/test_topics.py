import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_item_values, get_refusal


async def test_topic_shows_its_author(client, author, topic_id):
    response = await client.get(f"/topics/{topic_id}")

    assert response.json()["author"] == {"id": author.id, "nickname": "Author", "role": "none"}


@pytest.mark.parametrize("title", ["four", "  ab   ", "a" * 121])
async def test_title_outside_length_limits_is_refused(author, title):
    response = await author.post("/topics", {"title": title, "body": "Text"})

    assert get_refusal(response) == (422, "invalid_request")


async def test_topics_are_listed_by_latest_activity(author):
    first_topic_id = await author.create_topic("First")
    await author.create_topic("Second")
    await author.create_topic("Third")

    await author.create_reply(first_topic_id)

    assert get_item_values(await author.get("/topics"), "title") == ["First", "Third", "Second"]


async def test_next_page_is_unaffected_by_a_new_topic(author):
    for title in ["First", "Second", "Third"]:
        await author.create_topic(title)
    cursor = (await author.get("/topics", limit=2)).json()["nextCursor"]
    await author.create_topic("Fourth")

    response = await author.get("/topics", limit=2, cursor=cursor)

    assert get_item_values(response, "title") == ["First"]


async def test_page_is_compressed(author):
    await author.create_topic(body="Revise daily. " * 100)

    response = await author.get("/topics")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ("Revise daily", False)),
        ({"maxBodyLength": 12}, ("Revise daily", False)),
        ({"maxBodyLength": 6}, ("Revise", True)),
    ],
)
async def test_list_truncates_bodies_to_max_body_length(author, query, expected):
    await author.create_topic(body="Revise daily")

    [topic] = (await author.get("/topics", **query)).json()["items"]

    assert (topic["body"], topic["isBodyTruncated"]) == expected


async def test_last_page_has_no_cursor(author, topic_id):
    response = await author.get("/topics", limit=1)

    assert response.json()["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "é", "WzEsMl0="])
async def test_malformed_cursor_is_refused(client, cursor):
    response = await client.get("/topics", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("RICE", ["Selling rice"]),
        ("whole", ["Selling rice"]),
        ("rice exam", []),
        ("what's", ["Selling rice"]),
        ("الامتحان", ["Exam tips"]),
        ("rice & !( \\ ':*", ["Selling rice"]),
        ("%", []),
    ],
)
async def test_search_matches_word_prefixes_in_title_and_body(author, search, expected_titles):
    await author.create_topic("Selling rice", "What's a fair wholesale margin?")
    await author.create_topic("Exam tips", "نصائح الامتحان")

    response = await author.get("/topics", search=search)

    assert get_item_values(response, "title") == expected_titles


@pytest.mark.parametrize(
    ("title", "search"),
    [("Révision du bac", "revision"), ("Economie", "ÉCONOMIE"), ("أسئلة الامتحان", "اسئلة")],
)
async def test_search_ignores_diacritics(author, title, search):
    await author.create_topic(title)

    assert get_item_values(await author.get("/topics", search=search), "title") == [title]


async def test_search_pages_through_recent_and_older_topics(author, monkeypatch):
    monkeypatch.setattr("mynah.forum.listing.RECENT_TOPIC_COUNT", 2)
    for title in ["Rice one", "Beans", "Beans", "Rice two", "Rice three"]:
        await author.create_topic(title)

    first_page = await author.get("/topics", search="rice", limit=1)
    second_page = await author.get("/topics", search="rice", cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "title") == ["Rice three"]
    assert get_item_values(second_page, "title") == ["Rice two", "Rice one"]


async def test_search_omits_removed_topic(reader, topic_id, report_post):
    await report_post(topic_id, 3)

    assert get_item_values(await reader.get("/topics", search="exam"), "id") == []


async def test_repeated_id_creates_one_topic(author):
    draft = {"id": str(uuid4()), "title": "Sent twice", "body": "Text"}

    responses = await asyncio.gather(*(author.post("/topics", draft) for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert get_item_values(await author.get("/topics"), "id") == [draft["id"]]


async def test_id_of_another_members_topic_is_refused(reader, topic_id):
    response = await reader.post("/topics", {"id": topic_id, "title": "Other", "body": "Text"})

    assert get_refusal(response) == (409, "id_conflict")


async def test_id_that_the_app_could_not_parse_is_refused(author):
    non_standard_id = "11111111-1111-4111-1111-111111111111"

    response = await author.post("/topics", {"id": non_standard_id, "title": "Other", "body": ""})

    assert get_refusal(response) == (422, "invalid_request")


async def test_only_author_can_lock_topic(reader, topic_id):
    response = await reader.patch(f"/topics/{topic_id}", {"status": "locked"})

    assert get_refusal(response) == (403, "forbidden")


async def test_author_can_reopen_topic(author, topic_id):
    await author.patch(f"/topics/{topic_id}", {"status": "locked"})

    response = await author.patch(f"/topics/{topic_id}", {"status": "open"})

    assert response.json()["status"] == "open"


async def test_only_author_can_delete_topic(reader, topic_id):
    response = await reader.delete(f"/posts/{topic_id}")

    assert get_refusal(response) == (403, "forbidden")


async def test_deleted_topic_without_replies_is_not_found(author, topic_id):
    await author.delete(f"/posts/{topic_id}")

    assert get_refusal(await author.get(f"/topics/{topic_id}")) == (404, "not_found")


async def test_deleted_topic_with_replies_loses_its_author_and_text(author, reader, topic_id):
    await reader.create_reply(topic_id)

    await author.delete(f"/posts/{topic_id}")

    topic = (await reader.get(f"/topics/{topic_id}")).json()
    expected_fields = {"isDeleted": True, "author": None, "title": "", "body": "", "replyCount": 1}
    assert {name: topic[name] for name in expected_fields} == expected_fields
