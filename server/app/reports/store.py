from datetime import datetime
from typing import Protocol

from app.reports.models import Report


class ReportStore(Protocol):
    """Each operation raises the `ApiError` `reports_unavailable` when the store fails."""

    async def add_report(self, report: Report) -> None:
        """Return only after `report` is committed."""

    async def delete_reports_before(self, cutoff: datetime) -> int:
        """Delete the reports created before `cutoff` and return their count."""

    async def aclose(self) -> None: ...
