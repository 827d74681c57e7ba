from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.application import create_app
from app.reports.store import ReportStore
from dev.report_store import SwitchableReportStore
from dev.router import create_dev_router
from dev.settings import DevSettings
from dev.transcriber import FakeTranscriber

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: DevSettings, report_store: ReportStore) -> FastAPI:
    transcriber = FakeTranscriber(settings.dev_ai_read_mode, settings.dev_ai_read_delay_seconds)
    switchable_store = SwitchableReportStore(report_store, settings.dev_report_store_mode)
    app = create_app(transcriber, switchable_store, settings)
    app.include_router(create_dev_router(transcriber, switchable_store))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        expose_headers=["Retry-After"],
    )
    return app
