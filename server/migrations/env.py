"""Alembic's environment: migrates DATABASE_URL, or the caller's `database_url` attribute."""

import logging

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.reports.models import Base
from app.settings import DatabaseSettings, load_settings

CONNECT_TIMEOUT_SECONDS = 5

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

if context.is_offline_mode():
    context.configure(dialect_name="postgresql", literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    engine = create_engine(
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url,
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.begin() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        context.run_migrations()
