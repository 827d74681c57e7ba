import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import TypeVar

from sqlalchemy import delete, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from app.errors import ApiError, ErrorCode
from app.reports.models import Report
from app.settings import DatabaseSettings

# A connection keeps a send buffer as large as its largest insert.
POOL_SIZE = 5
# Keeps each transaction within the timeout, however large the backlog is.
DELETE_BATCH_SIZE = 100

ResultT = TypeVar("ResultT")
Operation = Callable[[AsyncSession], Awaitable[ResultT]]


class PostgresReportStore:
    """Connects on first use, so the server starts while the database is down."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_async_engine(
            settings.database_url,
            hide_parameters=True,
            pool_pre_ping=True,
            pool_size=POOL_SIZE,
            max_overflow=0,
        )
        self._sessions = async_sessionmaker(self._engine, expire_on_commit=False)

    async def add_report(self, report: Report) -> None:
        async def insert_row(session: AsyncSession) -> None:
            session.add(report)

        await self._run_with_timeout(insert_row)

    async def delete_reports_before(self, cutoff: datetime) -> int:
        # SKIP LOCKED gives concurrent workers disjoint batches, so they never block or deadlock.
        batch_ids = (
            select(Report.id)
            .where(Report.created_at < cutoff)
            .limit(DELETE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )

        async def delete_batch(session: AsyncSession) -> int:
            report_ids = (await session.scalars(batch_ids)).all()
            await session.execute(delete(Report).where(Report.id.in_(report_ids)))
            return len(report_ids)

        deleted_count = 0
        while row_count := await self._run_with_timeout(delete_batch):
            deleted_count += row_count
        return deleted_count

    async def aclose(self) -> None:
        await self._engine.dispose()

    async def _run_with_timeout(self, operation: Operation[ResultT]) -> ResultT:
        task = asyncio.create_task(self._run_transaction(operation))
        try:
            # Cancelling a query on an unresponsive connection takes psycopg up to 10 s more.
            # The shield lets that finish in the background instead of delaying the response.
            return await asyncio.wait_for(asyncio.shield(task), self._timeout_seconds)
        except TimeoutError:
            raise ApiError(
                ErrorCode.REPORTS_UNAVAILABLE,
                f"no commit within database_timeout_seconds={self._timeout_seconds}",
            ) from None
        finally:
            task.cancel()

    async def _run_transaction(self, operation: Operation[ResultT]) -> ResultT:
        try:
            # Not `self._sessions.begin()`, which shields its commit from cancellation.
            async with self._sessions() as session:
                result = await operation(session)
                await session.commit()
                return result
        except SQLAlchemyError as error:
            # Only the driver's exception type: PostgreSQL's message can quote the failing row.
            error_name = type(error.__cause__ or error).__name__
            raise ApiError(
                ErrorCode.REPORTS_UNAVAILABLE, f"database operation failed with {error_name}"
            ) from None
