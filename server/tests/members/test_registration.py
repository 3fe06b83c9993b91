import asyncio
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from mynah.members.models import Member
from tests.support.community import generate_device_headers
from tests.support.responses import get_refusal


async def register_nickname(client, nickname):
    return await client.post(
        "/members", json={"nickname": nickname}, headers=generate_device_headers()
    )


async def test_registration_returns_member_without_device_id(client):
    response = await register_nickname(client, "Maths fan")

    assert response.json() == {
        "id": ANY,
        "nickname": "Maths fan",
        "role": "none",
        "subjects": [],
        "bio": "",
        "createdAt": ANY,
    }


async def test_secret_is_stored_only_as_a_hash(session_factory, author):
    async with session_factory() as session:
        secret_hash = await session.scalar(select(Member.secret_hash))

    assert secret_hash.startswith("$pbkdf2-sha256$")
    assert author.headers["X-Device-Secret"] not in secret_hash


@pytest.mark.parametrize("nickname", ["café fan", "CAFÉ FAN", "Cafe\u0301 fan", "\uff23afé  fan"])
async def test_nickname_is_taken_ignoring_case_and_unicode_form(client, nickname):
    await register_nickname(client, "Café fan")

    response = await register_nickname(client, nickname)

    assert get_refusal(response) == (409, "taken")


@pytest.mark.parametrize(
    "nickname", ["ab", "a" * 21, "ab\u200bc", "abc\u202e", "\u3164" * 3, "abc\ufe0f", "ab\nc"]
)
async def test_invalid_nickname_is_refused(client, nickname):
    response = await register_nickname(client, nickname)

    assert get_refusal(response) == (422, "invalid_nickname")


@pytest.mark.parametrize("nickname", ["Ọ̀rẹ́", "طالب علم", "छात्र", "a" * 20])
async def test_nickname_in_any_script_is_accepted(client, nickname):
    response = await register_nickname(client, nickname)

    assert response.status_code == 201


async def test_repeated_registration_returns_same_member(author):
    response = await author.post("/members", {"nickname": "Author"})

    assert response.json()["id"] == author.id


async def test_repeated_registration_keeps_omitted_profile_fields(instructor):
    response = await instructor.post("/members", {"nickname": "Instructor"})

    assert response.json()["subjects"] == ["Maths"]


async def test_concurrent_registrations_of_one_nickname_leave_one_member(client):
    responses = await asyncio.gather(*(register_nickname(client, "Popular") for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


async def test_short_secret_is_refused(client):
    headers = generate_device_headers() | {"X-Device-Secret": "ab" * 16}

    response = await client.post("/members", json={"nickname": "Short"}, headers=headers)

    assert get_refusal(response) == (401, "invalid_credentials")
