from contextlib import ExitStack, aclosing

import pytest
from sqlalchemy import NullPool, create_engine, delete

from app.reports.models import Report
from app.reports.postgres_store import PostgresReportStore
from app.settings import DatabaseSettings, ProductionSettings
from dev.database import create_temporary_database
from dev.settings import DevSettings
from tests.support.provider import FakeProvider
from tests.support.sockets import serve_tcp


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def database_url():
    with ExitStack() as stack:
        try:
            url = stack.enter_context(create_temporary_database())
        except ConnectionError as error:
            pytest.exit(str(error), returncode=pytest.ExitCode.USAGE_ERROR)
        yield url


@pytest.fixture(autouse=True)
def clear_settings_variables(monkeypatch):
    for field_name in ProductionSettings.model_fields | DevSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def engine(database_url):
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(delete(Report))
    return engine


@pytest.fixture
async def store(engine):
    async with aclosing(PostgresReportStore(DatabaseSettings(database_url=engine.url))) as store:
        yield store


@pytest.fixture
async def provider():
    provider = FakeProvider()
    async with serve_tcp(provider.handle_connection) as port:
        provider.base_url = f"http://127.0.0.1:{port}/v1"
        yield provider


@pytest.fixture
def production_environment(engine, provider):
    return {
        "DATABASE_URL": engine.url.set(drivername="postgresql").render_as_string(False),
        "AI_BASE_URL": provider.base_url,
        "AI_MODEL": "vision-model",
        "AI_API_KEY": "secret-api-key",
    }
