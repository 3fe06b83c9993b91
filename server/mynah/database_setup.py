"""Creation and migration of the database."""

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from mynah.database import build_engine_url
from mynah.settings import SERVER_DIRECTORY


def create_missing_database(database_url: str) -> None:
    url = build_engine_url(database_url)
    if not url.database:
        raise ValueError("database_url must include a database name")
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database}
        )
        if not exists:
            quoted_name = engine.dialect.identifier_preparer.quote(url.database)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def apply_migrations(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
