from datetime import datetime
from typing import Literal

from app.errors import ApiError, ErrorCode
from app.reports.models import Report
from app.reports.store import ReportStore

ReportStoreMode = Literal["success", "unavailable"]


class InMemoryReportStore:
    def __init__(self) -> None:
        self._reports: list[Report] = []

    async def add_report(self, report: Report) -> None:
        self._reports.append(report)

    async def delete_reports_before(self, cutoff: datetime) -> int:
        previous_count = len(self._reports)
        self._reports = [report for report in self._reports if report.created_at >= cutoff]
        return previous_count - len(self._reports)

    async def aclose(self) -> None:
        pass


class SwitchableReportStore:
    """Delegates to `store`, but refuses new reports while `mode` is "unavailable"."""

    def __init__(self, store: ReportStore, mode: ReportStoreMode) -> None:
        self.mode = mode
        self.report_count = 0
        self._store = store

    async def add_report(self, report: Report) -> None:
        if self.mode == "unavailable":
            raise ApiError(
                ErrorCode.REPORTS_UNAVAILABLE, "stand-in has report_store_mode=unavailable"
            )
        await self._store.add_report(report)
        self.report_count += 1

    async def delete_reports_before(self, cutoff: datetime) -> int:
        return await self._store.delete_reports_before(cutoff)

    async def aclose(self) -> None:
        await self._store.aclose()
