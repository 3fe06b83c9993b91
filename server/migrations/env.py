from alembic import context
from sqlalchemy import NullPool, create_engine

import mynah.main  # noqa: F401 (imports every feature's models into Model.metadata)
from mynah.cli_support import load_settings
from mynah.database import Model, build_engine_url

database_url = context.config.attributes.get("database_url") or load_settings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Model.metadata,
        # Celery's PostgreSQL broker manages its own tables.
        include_name=lambda name, _type, _parents: not (name or "").startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
