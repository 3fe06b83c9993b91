from ipaddress import ip_address

import pytest
from httpx import AsyncClient

from mynah.ip_lookup.data_files import find_operator
from mynah.main import create_api
from tests.support.responses import get_refusal


@pytest.mark.parametrize(
    ("address", "expected_country", "expected_isp", "expected_timezone"),
    [
        ("8.8.8.8", "United States", "Google", "America/Los_Angeles"),
        ("::ffff:8.8.8.8", "United States", "Google", "America/Los_Angeles"),
        ("102.89.23.1", "Nigeria", "MTN", "Africa/Lagos"),
        ("2001:200::1", "Japan", "WIDE", "Asia/Tokyo"),
    ],
)
async def test_public_address_is_located(
    client, address, expected_country, expected_isp, expected_timezone
):
    result = (await client.get(f"/ip/{address}")).json()

    assert (result["country"], result["timezone"]) == (expected_country, expected_timezone)
    assert expected_isp in result["isp"]


async def test_unknown_fields_are_null(client):
    result = (await client.get("/ip/3000::1")).json()

    assert {name for name, value in result.items() if value is not None} == {"query", "fetchedAt"}


@pytest.mark.parametrize(
    "address",
    [
        "192.168.1.1",
        "127.0.0.1",
        "100.64.0.1",
        "::ffff:10.0.0.1",
        "169.254.0.1",
        "fe80::1",
        "224.0.0.1",
        "ff02::1",
        "::10.0.0.1",
        "abcd::1",
        "203.0.113.5",
        "2001:db8::1",
        "255.255.255.255",
    ],
)
async def test_private_or_reserved_address_is_refused(client, address):
    response = await client.get(f"/ip/{address}")

    assert response.json() == {
        "code": "private_address",
        "message": "Private address, no public data",
    }


@pytest.mark.parametrize("address", ["example.com", "8.8.8", "8.8.8.256", "010.8.8.8", "%00"])
async def test_invalid_address_is_refused(client, address):
    assert get_refusal(await client.get(f"/ip/{address}")) == (422, "invalid_ip_address")


async def test_missing_data_files_are_reported(client, settings, tmp_path):
    settings.geolocation_directory = tmp_path

    assert get_refusal(await client.get("/ip/8.8.8.8")) == (503, "geolocation_unavailable")


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_query"), [(["127.0.0.1"], "102.89.23.1"), ([], None)]
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    settings, start_server, trusted_proxies, expected_query
):
    origin = await start_server(create_api(settings), forwarded_allow_ips=trusted_proxies)

    async with AsyncClient(base_url=origin, trust_env=False) as client:
        response = await client.get("/ip", headers={"X-Forwarded-For": "8.8.8.8, 102.89.23.1"})

    assert response.json().get("query") == expected_query


@pytest.mark.parametrize(
    ("address_number", "expected_name"),
    [
        (9, None),
        (10, "First, Inc."),
        (19, "First, Inc."),
        (20, None),
        (100, "Last"),
        (199, "Last"),
        (200, None),
    ],
)
def test_operator_ranges_include_both_bounds(tmp_path, address_number, expected_name):
    (tmp_path / "asn").mkdir()
    (tmp_path / "asn/asn-ipv4-num.csv").write_text('10,19,1,"First, Inc."\n100,199,2,Last\n')

    assert find_operator(tmp_path, ip_address(address_number)) == expected_name
