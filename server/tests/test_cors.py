import pytest

ALLOWED_ORIGIN = "http://preview.test"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [ALLOWED_ORIGIN]})


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(ALLOWED_ORIGIN, ALLOWED_ORIGIN), ("http://other.test", None)]
)
async def test_preflight_allows_only_configured_origin(client, origin, expected_header):
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}

    response = await client.options("/health", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


async def test_configured_origin_can_read_body_limit_refusal(client):
    response = await client.post(
        "/health", content=bytes(2 * 1024**2), headers={"Origin": ALLOWED_ORIGIN}
    )

    assert response.status_code == 413
    assert response.headers["Access-Control-Allow-Origin"] == ALLOWED_ORIGIN
