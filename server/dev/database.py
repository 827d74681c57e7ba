"""Database setup for the dev server, the tests and the benchmark."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from app.settings import parse_database_url

SERVER_DIRECTORY = Path(__file__).parents[1]
# Without a host or user, libpq uses the PG* variables, then the local socket and the OS user.
LOCAL_DATABASE_URL = "postgresql:///postgres"


def create_alembic_config(database_url: URL) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    """Create and migrate a database on the server at DATABASE_URL, and drop it afterwards."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL)
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        connection = engine.connect()
    except OperationalError as error:
        raise ConnectionError(
            f"Cannot connect to PostgreSQL at {server_url.set(drivername='postgresql')}. Start it, "
            f"or set DATABASE_URL to a server and role that can create databases.\n{error.orig}"
        ) from None

    database_url = server_url.set(database=f"label_mikke_temporary_{uuid4().hex}")
    with connection:
        connection.execute(
            text(f"CREATE DATABASE {database_url.database} ENCODING 'UTF8' TEMPLATE template0")
        )
        try:
            migrate_database(database_url)
            yield database_url
        finally:
            connection.execute(text(f"DROP DATABASE {database_url.database} WITH (FORCE)"))
