"""Helpers for commands: one-line errors in place of tracebacks."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from mynah.settings import Settings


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
