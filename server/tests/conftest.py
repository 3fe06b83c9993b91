"""Fixtures for every test. A module changes a setting by overriding the `settings` fixture."""

import asyncio
import secrets

import pytest
from httpx import ASGITransport, AsyncClient
from typer.testing import CliRunner

from mynah.cli import cli
from mynah.main import create_api, wrap_in_middleware
from mynah.settings import Settings
from tests.support.database import get_test_database_url, reset_database, truncate_tables

pytest_plugins = ["tests.support.community", "tests.support.servers"]


@pytest.fixture(scope="session")
def migrated_database_url():
    database_url = get_test_database_url()
    reset_database(database_url)
    return database_url


@pytest.fixture
def database_url(migrated_database_url):
    truncate_tables(migrated_database_url)
    return migrated_database_url


@pytest.fixture
def unavailable_database_url(unused_tcp_port):
    return f"postgresql://127.0.0.1:{unused_tcp_port}/mynah"


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        signing_key=secrets.token_hex(32),
        media_directory=tmp_path / "media",
        translation_model_directory=tmp_path / "models",
    )


@pytest.fixture
async def api(settings):
    api = create_api(settings)
    async with api.router.lifespan_context(api):
        yield api


@pytest.fixture
def session_factory(api):
    return api.state.session_factory


@pytest.fixture
async def client(api):
    transport = ASGITransport(wrap_in_middleware(api))
    async with AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


@pytest.fixture
def default_environment(settings):
    """The environment variables that give another process the test's database and files."""
    return {
        "DATABASE_URL": settings.database_url,
        "SIGNING_KEY": settings.signing_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "TRANSLATION_MODEL_DIRECTORY": str(settings.translation_model_directory),
    }


@pytest.fixture
def run_command(default_environment):
    """Run a CLI command on the test database. Keyword arguments are environment variables."""

    async def run_command(*arguments, **environment):
        # A command starts its own event loop, so it needs a thread that has none.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            arguments,
            env=default_environment | environment,
            catch_exceptions=False,
        )

    return run_command
