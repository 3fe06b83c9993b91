import pytest

from tests.support.database import terminate_connections


async def test_reports_ok(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_recovers_after_database_closes_pooled_connections(client, database_url):
    await client.get("/health")
    await terminate_connections(database_url)

    response = await client.get("/health")

    assert response.status_code == 200


class TestWithUnavailableDatabase:
    @pytest.fixture
    def settings(self, settings, unavailable_database_url):
        return settings.model_copy(update={"database_url": unavailable_database_url})

    async def test_reports_database_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
