import psycopg
import pytest


async def test_reports_ok(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_recovers_after_database_closes_pooled_connections(client, database_url):
    await client.get("/health")
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )

    response = await client.get("/health")

    assert response.status_code == 200


class TestWithUnavailableDatabase:
    @pytest.fixture
    def settings(self, settings, unavailable_database_url):
        return settings.model_copy(update={"database_url": unavailable_database_url})

    async def test_reports_database_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
