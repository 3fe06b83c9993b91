from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from mynah.database import Model, build_engine_url


def test_migrations_match_models(database_url):
    engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Model.metadata)

    assert differences == []
