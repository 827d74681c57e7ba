import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from app.reports.postgres_store import PostgresReportStore
from app.settings import DatabaseSettings
from dev.server_process import find_free_port
from tests.support.api import (
    create_client,
    create_socket_client,
    create_test_app,
    get_error,
    post_ai_read,
    post_report,
)
from tests.support.database import read_reports, reject_inserts, serve_database_proxy
from tests.support.sockets import serve_app


@asynccontextmanager
async def start_server(database_url, timeout_seconds=15):
    settings = DatabaseSettings(database_url=database_url, database_timeout_seconds=timeout_seconds)
    app = create_test_app(store=PostgresReportStore(settings))
    async with serve_app(app) as port, create_socket_client(port) as client:
        yield client


@pytest.fixture
async def client_without_database():
    async with start_server(f"postgresql://127.0.0.1:{find_free_port()}/reports") as client:
        yield client


@pytest.fixture
async def proxy(engine):
    async with serve_database_proxy(engine) as proxy:
        yield proxy


async def test_reports_get_503_with_the_database_down(client_without_database):
    assert get_error(await post_report(client_without_database)) == (503, "reports_unavailable")


async def test_ai_read_works_with_the_database_down(client_without_database):
    assert (await post_ai_read(client_without_database)).status_code == 200


async def test_health_is_ok_with_the_database_down(client_without_database):
    assert (await client_without_database.get("/health")).json() == {"status": "ok"}


async def test_reports_get_503_when_connecting_hangs(proxy):
    proxy.mode = "hang"

    async with start_server(proxy.url, timeout_seconds=0.2) as client:
        assert get_error(await post_report(client)) == (503, "reports_unavailable")


async def test_ai_read_works_when_connecting_hangs(proxy):
    proxy.mode = "hang"

    async with start_server(proxy.url) as client:
        assert (await post_ai_read(client)).status_code == 200


async def test_reports_get_503_when_a_pooled_connection_hangs(proxy):
    async with start_server(proxy.url, timeout_seconds=1) as client:
        await post_report(client)
        proxy.mode = "hang"

        assert get_error(await post_report(client)) == (503, "reports_unavailable")


@pytest.mark.parametrize("failure_mode", ["close", "hang"])
async def test_reports_recover_after_more_failures_than_the_pool_size(proxy, failure_mode):
    proxy.mode = failure_mode

    async with start_server(proxy.url, timeout_seconds=2) as client:
        await asyncio.gather(*(post_report(client) for _ in range(15)))
        proxy.mode = "forward"

        assert (await post_report(client)).status_code == 201


async def test_replaces_a_connection_that_the_database_closed(store, engine):
    client = create_client(store=store)
    await post_report(client)
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )

    assert (await post_report(client)).status_code == 201


async def test_a_rejected_insert_gets_503(store, engine):
    with reject_inserts(engine):
        response = await post_report(create_client(store=store))

    assert get_error(response) == (503, "reports_unavailable")


async def test_an_insert_that_timed_out_is_not_committed_later(engine):
    async with start_server(engine.url, timeout_seconds=2) as client:
        with engine.begin() as connection:
            await asyncio.to_thread(connection.execute, text("LOCK TABLE reports"))
            await post_report(client, text="timed out")
        await post_report(client, text="retried")

    assert [report.text for report in read_reports(engine)] == ["retried"]
