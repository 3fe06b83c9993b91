"""The model base class, the connection pool and the per-request transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
# Shorter than the app's request timeout, so that an overloaded server still answers.
POOL_TIMEOUT_SECONDS = 15
CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

SessionFactory = async_sessionmaker[AsyncSession]
# Unlike now(), clock_timestamp() is read after the transaction has acquired its locks.
InsertionTime = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            str: Text,
            list[str]: ARRAY(Text),
            StrEnum: Enum(StrEnum, native_enum=False, length=20),
        },
    )


def build_engine_url(database_url: str) -> URL:
    """Add the driver name and a default connect timeout to a postgresql:// address."""
    url = make_url(database_url)
    return url.set(
        drivername="postgresql+psycopg",
        query={"connect_timeout": str(CONNECT_TIMEOUT_SECONDS), **url.query},
    )


def create_database_engine(
    database_url: str, *, pool_size: int = POOL_SIZE, isolation_level: str = "READ COMMITTED"
) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        hide_parameters=True,
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_database_engine(database_url)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


# For a transaction that is independent of the request's, and for WebSocket routes.
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(
    session_factory: SessionFactoryDependency,
) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the route returns and rolls back when it raises."""
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never a success.
SessionDependency = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
