import asyncio
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from pydantic import HttpUrl

from mynah.tokens import TokenAudience, sign_token
from tests.support.files import build_zip, list_media_files
from tests.support.responses import get_refusal

NEW_ARCHIVE = build_zip({"index.html": "<h1>New</h1>"})


def get_token_header(site):
    return {"X-Management-Token": site["managementToken"]}


async def republish_site(client, site, archive=NEW_ARCHIVE):
    return await client.put("/sites/mine", files={"file": archive}, headers=get_token_header(site))


async def test_site_is_viewable_at_returned_address(client, site):
    response = await client.get(site["url"])

    assert response.text == "<h1>Home</h1>"


async def test_nested_file_is_served_with_its_type(client, site):
    response = await client.get(site["url"] + "assets/site.css")

    assert response.headers["Content-Type"] == "text/css; charset=utf-8"


async def test_address_without_trailing_slash_redirects(client, site):
    response = await client.get(site["url"].rstrip("/"))

    assert response.headers["Location"] == site["url"]


async def test_site_is_sandboxed_in_an_opaque_origin(client, site):
    response = await client.get(site["url"])

    policy = response.headers["Content-Security-Policy"]
    assert policy.startswith("sandbox allow-scripts")
    assert "allow-same-origin" not in policy


@pytest.mark.parametrize("path", ["missing.html", "%2e%2e/%2e%2e/other.txt", "%00", "a" * 5000])
async def test_path_that_is_not_in_site_is_not_found(client, settings, site, path):
    (settings.media_directory / "other.txt").write_text("not part of the site")

    response = await client.get(site["url"] + path)

    assert response.status_code == 404


async def test_address_uses_configured_sites_origin(settings, publish_archive):
    settings.sites_base_url = HttpUrl("https://pages.test")

    response = await publish_archive(NEW_ARCHIVE)

    assert response.json()["url"].startswith("https://pages.test/sites/")


async def test_repeated_idempotency_key_returns_same_site(publish_archive):
    headers = {"Idempotency-Key": str(uuid4())}

    first_response = await publish_archive(NEW_ARCHIVE, headers=headers)
    second_response = await publish_archive(NEW_ARCHIVE, headers=headers)

    assert second_response.json()["url"] == first_response.json()["url"]


async def test_republish_replaces_content_at_same_address(client, site):
    await republish_site(client, site)

    assert (await client.get(site["url"])).text == "<h1>New</h1>"


async def test_republish_deletes_previous_files(client, settings, site):
    await republish_site(client, site)

    assert [path.name for path in list_media_files(settings)] == ["index.html"]


async def test_failed_republish_keeps_previous_site(client, site):
    await republish_site(client, site, build_zip({"about.html": "No index"}))

    assert (await client.get(site["url"])).text == "<h1>Home</h1>"


async def test_unpublish_deletes_site(client, settings, site):
    await client.delete("/sites/mine", headers=get_token_header(site))

    assert (await client.get(site["url"])).status_code == 404
    assert list_media_files(settings) == []


async def test_unpublished_site_can_return_at_same_address(client, site):
    await client.delete("/sites/mine", headers=get_token_header(site))

    await republish_site(client, site)

    assert (await client.get(site["url"])).text == "<h1>New</h1>"


async def test_token_with_wrong_signature_is_refused(client, site):
    token = site["managementToken"].rpartition(".")[0] + ".AAAA"

    response = await republish_site(client, {"managementToken": token})

    assert get_refusal(response) == (401, "invalid_token")


async def test_token_with_deeply_nested_header_is_refused(client):
    token = urlsafe_b64encode(b"[" * 6000).decode() + ".AAAA.AAAA"

    response = await republish_site(client, {"managementToken": token})

    assert get_refusal(response) == (401, "invalid_token")


async def test_token_for_another_audience_is_refused(client, settings, site):
    token = sign_token(settings, TokenAudience.CONNECT_EVENTS, site["url"].split("/")[-2])

    response = await client.delete("/sites/mine", headers={"X-Management-Token": token})

    assert get_refusal(response) == (401, "invalid_token")


async def test_take_down_stops_serving_site(client, run_command, site):
    await run_command("sites", "take-down", site["url"] + "index.html")

    assert (await client.get(site["url"])).status_code == 404


async def test_taken_down_site_cannot_be_republished(client, run_command, site):
    await run_command("sites", "take-down", site["url"])
    await client.delete("/sites/mine", headers=get_token_header(site))

    response = await republish_site(client, site)

    assert get_refusal(response) == (403, "site_taken_down")


async def test_concurrent_uploads_stay_within_quota(settings, publish_archive):
    settings.sites_quota_megabytes = 1
    archive = build_zip({"index.html": bytes(400_000)})

    responses = await asyncio.gather(*(publish_archive(archive) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 201, 507, 507, 507]
    assert len(list_media_files(settings)) == 2
