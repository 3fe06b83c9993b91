import asyncio

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, update

from mynah.main import create_api
from mynah.rate_limits import policies
from mynah.rate_limits.models import RateLimitCounter
from tests.support.responses import get_refusal


def set_allowance(settings, limit, request_count):
    settings.rate_limit_multiplier = request_count / limit.max_request_count


async def shorten_from(api, address, long_url="https://example.com/"):
    async with AsyncClient(transport=ASGITransport(api, client=(address, 1))) as client:
        return await client.post("http://api.test/shorten", json={"longUrl": long_url})


async def test_workers_share_one_count(api, settings):
    set_allowance(settings, policies.SHORT_LINKS, 5)
    other_api = create_api(settings)

    async with other_api.router.lifespan_context(other_api):
        responses = await asyncio.gather(
            *(shorten_from(worker, "192.0.2.1") for worker in [api, other_api] * 4)
        )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 3


async def test_refusal_says_when_to_retry(api, settings):
    set_allowance(settings, policies.SHORT_LINKS, 1)
    await shorten_from(api, "192.0.2.1")

    response = await shorten_from(api, "192.0.2.1")

    assert response.json()["message"].endswith("Try again in 60 minutes.")
    assert 3540 < int(response.headers["Retry-After"]) <= 3600


async def test_refused_request_is_counted(api, settings):
    set_allowance(settings, policies.SHORT_LINKS, 1)
    await shorten_from(api, "192.0.2.1", "not an address")

    response = await shorten_from(api, "192.0.2.1")

    assert get_refusal(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
async def test_count_is_per_subscriber_network(
    api, settings, first_address, second_address, expected_status
):
    set_allowance(settings, policies.SHORT_LINKS, 1)
    await shorten_from(api, first_address)

    response = await shorten_from(api, second_address)

    assert response.status_code == expected_status


async def test_count_restarts_after_window(api, settings, session_factory):
    set_allowance(settings, policies.SHORT_LINKS, 1)
    await shorten_from(api, "192.0.2.1")
    async with session_factory.begin() as session:
        await session.execute(update(RateLimitCounter).values(expires_at=func.now()))

    response = await shorten_from(api, "192.0.2.1")

    assert response.status_code == 200


async def test_member_limit_does_not_affect_others_at_same_address(
    settings, author, reader, topic_id
):
    set_allowance(settings, policies.POSTS, 1)
    draft = {"title": "Another topic", "body": "Text"}

    assert (await author.post("/topics", draft)).status_code == 429
    assert (await reader.post("/topics", draft)).status_code == 201
