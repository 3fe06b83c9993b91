import pytest
from sqlalchemy import text

from mynah.database import SessionDependency
from mynah.errors import InvalidRequestError

INSERT_NOTE = text("INSERT INTO notes VALUES ('Pay rent')")


@pytest.fixture(autouse=True)
async def create_notes_table(session_factory):
    async with session_factory.begin() as session:
        await session.execute(text("CREATE TABLE notes (title text)"))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("DROP TABLE notes"))


async def count_notes(session_factory):
    async with session_factory() as session:
        return await session.scalar(text("SELECT count(*) FROM notes"))


async def test_commits_when_route_returns(api, client, session_factory):
    @api.post("/notes")
    async def create_note(session: SessionDependency):
        await session.execute(INSERT_NOTE)

    await client.post("/notes")

    assert await count_notes(session_factory) == 1


async def test_rolls_back_when_route_refuses(api, client, session_factory):
    @api.post("/notes")
    async def create_note(session: SessionDependency):
        await session.execute(INSERT_NOTE)
        raise InvalidRequestError

    await client.post("/notes")

    assert await count_notes(session_factory) == 0


async def test_failed_commit_is_a_refusal(api, client, session_factory):
    @api.post("/notes")
    async def create_note(session: SessionDependency):
        await session.execute(INSERT_NOTE)
        process_id = await session.scalar(text("SELECT pg_backend_pid()"))
        async with session_factory() as other_session:
            await other_session.execute(text(f"SELECT pg_terminate_backend({process_id}, 5000)"))

    response = await client.post("/notes")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
