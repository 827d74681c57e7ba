from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Request, status
from pydantic import BaseModel, Field, field_validator

from app.errors import ErrorCode, describe_errors
from app.reports.models import Report
from app.reports.store import ReportStore
from app.uploads.form import MAX_TEXT_LENGTH, CropForm
from app.uploads.route import UPLOAD_ERROR_CODES, UploadRoute

router = APIRouter(route_class=UploadRoute)


class ReportForm(CropForm):
    text: str = Field(
        max_length=MAX_TEXT_LENGTH,
        description="May be empty. NUL is removed and CRLF becomes LF before counting code points.",
    )

    @field_validator("text", mode="before")
    @classmethod
    def normalize_text(cls, value: object) -> object:
        # PostgreSQL's text type cannot hold NUL, and form encoders expand LF to CRLF.
        return value.replace("\0", "").replace("\r\n", "\n") if isinstance(value, str) else value


class ReportCreated(BaseModel):
    id: UUID


async def get_report_store(request: Request) -> ReportStore:
    store: ReportStore = request.app.state.report_store
    return store


ReportStoreDep = Annotated[ReportStore, Depends(get_report_store)]


@router.post(
    "/reports",
    status_code=status.HTTP_201_CREATED,
    responses=describe_errors(*UPLOAD_ERROR_CODES, ErrorCode.REPORTS_UNAVAILABLE),
)
async def create_report(
    form: Annotated[ReportForm, File()], store: ReportStoreDep
) -> ReportCreated:
    """Store a label that failed to read, anonymously and for at most 90 days."""
    report = Report(
        crop_image=await form.read_sanitized_jpeg(),
        text=form.text,
        dictionary_version=form.dictionary_version,
    )
    await store.add_report(report)
    return ReportCreated(id=report.id)
