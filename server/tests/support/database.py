"""Test databases. Run as a module, it resets the end-to-end database and prints its address."""

import os

import psycopg
from sqlalchemy import make_url

from mynah.cli_support import exit_on_database_error
from mynah.database import Model
from mynah.database_setup import apply_migrations, create_missing_database


def get_test_database_url(name_suffix=""):
    database_url = os.environ.get("TEST_DATABASE_URL") or "postgresql:///mynah_test"
    address, separator, query = database_url.partition("?")
    return f"{address}{name_suffix}{separator}{query}"


def reset_database(database_url):
    """Leave `database_url` existing, empty and migrated."""
    create_missing_database(database_url)
    with psycopg.connect(database_url) as connection:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    apply_migrations(database_url)


def drop_database(database_url):
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}"')


def truncate_tables(database_url):
    table_names = ", ".join(f'"{name}"' for name in Model.metadata.tables)
    if table_names:
        with psycopg.connect(database_url) as connection:
            connection.execute(f"TRUNCATE {table_names} RESTART IDENTITY")


async def terminate_connections(database_url):
    """Close every connection to the database, as a restart of PostgreSQL would."""
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )


if __name__ == "__main__":
    end_to_end_database_url = get_test_database_url("_e2e")
    with exit_on_database_error():
        reset_database(end_to_end_database_url)
    print(end_to_end_database_url)
