"""Helpers for commands: one-line errors in place of tracebacks."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.database import open_session_factory
from mynah.errors import ApiError
from mynah.settings import Settings

ResultT = TypeVar("ResultT")


def load_settings() -> Settings:
    """Return the settings, or exit naming each invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        issues = [
            f"{'.'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        sys.exit(f"Invalid settings: {'; '.join(issues)}")


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        sys.exit(f"PostgreSQL error: {str(error.orig).splitlines()[0]}")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run and commit `operation`, or exit with the reason for its failure."""

    async def run_operation() -> ResultT:
        async with (
            open_session_factory(load_settings().database_url) as session_factory,
            session_factory.begin() as session,
        ):
            return await operation(session)

    try:
        with exit_on_database_error():
            return asyncio.run(run_operation())
    except ApiError as error:
        sys.exit(error.message)


def escape_control_characters(text: str) -> str:
    """Return `text` on one line, with nothing that a terminal would interpret."""
    return "".join(
        character if character.isprintable() else ascii(character)[1:-1] for character in text
    )
