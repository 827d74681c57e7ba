"""Deletes every report within 90 days of its creation."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.errors import ApiError
from app.reports.store import ReportStore

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=90)
JOB_INTERVAL = timedelta(days=1)
RETRY_DELAY = timedelta(minutes=1)
# Lets the next run start late, or be retried, and still finish within the retention period.
LATE_RUN_MARGIN = timedelta(minutes=30)


async def delete_expiring_reports(store: ReportStore) -> None:
    """Delete the reports that would pass the retention period before the next run."""
    cutoff = datetime.now(UTC) + JOB_INTERVAL + LATE_RUN_MARGIN - RETENTION_PERIOD
    deleted_count = await store.delete_reports_before(cutoff)
    logger.info("Retention job finished: deleted_count=%d", deleted_count)


@contextmanager
def schedule_retention_job(
    store: ReportStore, retry_delay: timedelta = RETRY_DELAY
) -> Iterator[AsyncIOScheduler]:
    """Run the job now, then every JOB_INTERVAL, and `retry_delay` after each failure."""

    async def run_job() -> None:
        try:
            await delete_expiring_reports(store)
        except Exception as error:
            job.modify(next_run_time=datetime.now(UTC) + retry_delay)
            reason = error.message if isinstance(error, ApiError) else type(error).__name__
            logger.error("Retention job failed: %s; retry_delay=%s", reason, retry_delay)

    scheduler = AsyncIOScheduler(timezone=UTC)
    job = scheduler.add_job(
        run_job,
        "interval",
        seconds=JOB_INTERVAL.total_seconds(),
        next_run_time=datetime.now(UTC),
        # By default APScheduler skips a run that is more than one second late.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
