import json

import psycopg
import pytest

from tests.support.database import drop_database, get_test_database_url


@pytest.fixture
def missing_database_url():
    missing_database_url = get_test_database_url("_missing")
    yield missing_database_url
    drop_database(missing_database_url)


async def test_migrate_creates_missing_database_on_request(run_command, missing_database_url):
    await run_command("migrate", "--create", DATABASE_URL=missing_database_url)

    with psycopg.connect(missing_database_url) as connection:
        row = connection.execute("SELECT to_regclass('alembic_version')::text").fetchone()
    assert row == ("alembic_version",)


async def test_migrate_reports_unavailable_database_in_one_line(
    run_command, unavailable_database_url
):
    result = await run_command("migrate", DATABASE_URL=unavailable_database_url)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("PostgreSQL error: connection failed")


async def test_invalid_setting_is_named_without_its_value(run_command):
    result = await run_command("migrate", DATABASE_URL="mysql://user:password@database.test/mynah")

    assert result.output.startswith("Invalid settings: DATABASE_URL")
    assert "password" not in result.output


async def test_openapi_declares_refusal_schema_on_every_operation(run_command):
    document = json.loads((await run_command("openapi")).output)

    schema_references = {
        operation["responses"]["default"]["content"]["application/json"]["schema"]["$ref"]
        for operations in document["paths"].values()
        for operation in operations.values()
    }
    assert schema_references == {"#/components/schemas/ErrorResponse"}
