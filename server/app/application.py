"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan

from app.ai_read.call_limits import LimitedTranscriber
from app.ai_read.router import router as ai_read_router
from app.ai_read.transcriber import Transcriber
from app.error_handlers import add_error_handlers
from app.health import router as health_router
from app.reports.retention import schedule_retention_job
from app.reports.router import router as reports_router
from app.reports.store import ReportStore
from app.settings import LimitSettings
from app.uploads.memory_limiter import MemoryLimiter
from app.uploads.rate_limiter import RateLimiter


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes and error handlers, which is all that the OpenAPI document needs."""
    api = FastAPI(
        title="Label Mikke API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        # With OTEL_* variables set, FastAPI would export request attributes and error messages.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    api.include_router(ai_read_router, prefix="/v1")
    api.include_router(reports_router, prefix="/v1")
    api.include_router(health_router)
    add_error_handlers(api)
    return api


def create_app(
    transcriber: Transcriber, report_store: ReportStore, limits: LimitSettings
) -> FastAPI:
    """Create the application, which closes `transcriber` and `report_store` at shutdown."""

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with aclosing(transcriber), aclosing(report_store):
            with schedule_retention_job(report_store):
                yield

    app = create_api(run_lifespan)
    app.state.transcriber = LimitedTranscriber(transcriber, limits)
    app.state.report_store = report_store
    app.state.rate_limiter = RateLimiter(limits.rate_limit_per_minute)
    app.state.memory_limiter = MemoryLimiter(limits.upload_memory_mebibytes)
    app.state.upload_timeout_seconds = limits.upload_timeout_seconds
    return app
