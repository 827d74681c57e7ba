import asyncio
from contextlib import aclosing
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.reports.models import Report
from app.reports.postgres_store import PostgresReportStore
from app.reports.retention import delete_expiring_reports, schedule_retention_job
from app.settings import DatabaseSettings
from tests.support.api import create_test_app
from tests.support.database import read_reports, serve_database_proxy
from tests.support.sockets import serve_app, wait_until

NOW = datetime(2027, 4, 1, 3, tzinfo=UTC)


def insert_reports(engine, age, row_count=1):
    created_at = datetime.now(UTC) - age
    with Session(engine) as session, session.begin():
        session.add_all(
            Report(crop_image=b"", text="", dictionary_version="1", created_at=created_at)
            for _ in range(row_count)
        )


@pytest.mark.parametrize(
    ("age", "expected_row_count"),
    [
        (timedelta(0), 1),
        (timedelta(days=88, hours=23, minutes=30), 1),
        (timedelta(days=88, hours=23, minutes=30, microseconds=1), 0),
        (timedelta(days=89), 0),
        (timedelta(days=90), 0),
    ],
    ids=str,
)
async def test_deletes_what_would_pass_90_days_before_the_next_run(
    store, engine, age, expected_row_count
):
    with time_machine.travel(NOW, tick=False):
        insert_reports(engine, age)
        await delete_expiring_reports(store)

    assert len(read_reports(engine)) == expected_row_count


async def test_deletes_a_backlog_larger_than_one_batch(store, engine):
    insert_reports(engine, timedelta(days=100), row_count=250)

    await delete_expiring_reports(store)

    assert read_reports(engine) == []


async def test_concurrent_runs_delete_each_report_once(store, engine):
    insert_reports(engine, timedelta(days=100), row_count=1000)

    runs = [store.delete_reports_before(datetime.now(UTC)) for _ in range(4)]

    assert sum(await asyncio.gather(*runs)) == 1000


async def test_does_not_wait_for_rows_that_another_worker_has_locked(store, engine):
    insert_reports(engine, timedelta(days=100), row_count=3)

    with engine.begin() as connection:
        connection.execute(select(Report.id).limit(1).with_for_update())

        assert await store.delete_reports_before(datetime.now(UTC)) == 2


async def test_runs_at_startup(store, engine):
    insert_reports(engine, timedelta(days=100))
    insert_reports(engine, timedelta(days=1))

    async with serve_app(create_test_app(store=store)):
        await wait_until(lambda: len(read_reports(engine)) < 2)

    assert len(read_reports(engine)) == 1


async def test_schedules_the_next_run_one_day_later(store, engine):
    with time_machine.travel(NOW, tick=False):
        insert_reports(engine, timedelta(days=100))
        with schedule_retention_job(store) as scheduler:
            await wait_until(lambda: read_reports(engine) == [])

            assert scheduler.get_jobs()[0].next_run_time == datetime(2027, 4, 2, 3, tzinfo=UTC)


async def test_does_not_skip_a_run_that_starts_late(store, engine, caplog):
    caplog.set_level("INFO", logger="app")
    with time_machine.travel(NOW, tick=False) as clock, schedule_retention_job(store) as scheduler:
        insert_reports(engine, timedelta(days=88))
        await wait_until(lambda: "deleted_count=0" in caplog.text)

        clock.shift(timedelta(days=1, minutes=10))
        scheduler.wakeup()
        await wait_until(lambda: "deleted_count=1" in caplog.text)

    assert read_reports(engine) == []


async def test_retries_until_the_database_is_available(engine, caplog):
    insert_reports(engine, timedelta(days=100))

    async with (
        serve_database_proxy(engine) as proxy,
        aclosing(PostgresReportStore(DatabaseSettings(database_url=proxy.url))) as store,
    ):
        proxy.mode = "close"
        with schedule_retention_job(store, retry_delay=timedelta(milliseconds=200)):
            await wait_until(lambda: caplog.text.count("Retention job failed") >= 2)
            proxy.mode = "forward"
            await wait_until(lambda: read_reports(engine) == [])

    assert read_reports(engine) == []
