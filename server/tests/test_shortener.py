import re

import pytest
from pydantic import HttpUrl

from tests.support.responses import get_refusal


async def shorten_url(client, long_url="https://example.com/"):
    return await client.post("/shorten", json={"longUrl": long_url})


async def get_redirect_target(client, long_url):
    short_url = (await shorten_url(client, long_url)).json()["shortUrl"]
    return (await client.get(short_url)).headers["Location"]


async def test_short_url_has_long_random_code_under_public_url(client, settings):
    settings.public_url = HttpUrl("https://mynah.test")

    response = await shorten_url(client)

    assert re.fullmatch(r"https://mynah\.test/s/[a-z2-9]{13}", response.json()["shortUrl"])


@pytest.mark.parametrize(
    "long_url",
    [
        "https://example.com/?x#y",
        "https://example.com",
        "HTTP://Example.com:80/a/../b?q=%2f+{x}|y^&&z=100%",
        pytest.param("https://example.com/".ljust(8000, "a"), id="at length limit"),
    ],
)
async def test_redirect_preserves_address_exactly(client, long_url):
    assert await get_redirect_target(client, long_url) == long_url


async def test_redirect_percent_encodes_spaces_and_non_ascii_characters(client):
    target = await get_redirect_target(client, "https://example.com/le café")

    assert target == "https://example.com/le%20caf%C3%A9"


@pytest.mark.parametrize(
    "long_url",
    [
        "",
        "example.com",
        "javascript:alert(1)",
        "ftp://example.com",
        "https:example.com",
        "https:///path",
        "https://exa mple.com",
        "https://example.com:99999",
        "https://example.com/\r\nHeader: value",
    ],
)
async def test_invalid_address_is_refused(client, long_url):
    assert get_refusal(await shorten_url(client, long_url)) == (422, "invalid_url")


async def test_address_over_length_limit_is_refused(client):
    response = await shorten_url(client, "https://example.com/".ljust(8001, "a"))

    assert get_refusal(response) == (422, "url_too_long")


@pytest.mark.parametrize(
    "long_url",
    ["http://api.test/s/abc", "https://API.test.:443/s/abc", "http://user@api.test/x/../%73/abc"],
)
async def test_own_short_link_is_refused(client, long_url):
    assert get_refusal(await shorten_url(client, long_url)) == (422, "already_shortened")


@pytest.mark.parametrize("code", ["a" * 13, "%00"])
async def test_unknown_code_is_not_found(client, code):
    assert get_refusal(await client.get(f"/s/{code}")) == (404, "not_found")


async def test_disabled_link_does_not_redirect(client, run_command):
    short_url = (await shorten_url(client)).json()["shortUrl"]

    await run_command("links", "disable", short_url)

    assert get_refusal(await client.get(short_url)) == (410, "link_disabled")


async def test_disabled_address_cannot_be_shortened_again(client, run_command):
    await run_command("links", "disable", (await shorten_url(client)).json()["shortUrl"])

    assert get_refusal(await shorten_url(client)) == (410, "link_disabled")
