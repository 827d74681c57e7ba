"""`/dev/state` reads the stand-ins' counters and switches their modes."""

from fastapi import APIRouter
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dev.report_store import ReportStoreMode, SwitchableReportStore
from dev.transcriber import AiReadMode, FakeTranscriber


class Modes(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")

    ai_read_mode: AiReadMode | None = None
    report_store_mode: ReportStoreMode | None = None


class State(Modes):
    ai_call_count: int
    report_count: int


def create_dev_router(transcriber: FakeTranscriber, store: SwitchableReportStore) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/state")
    async def get_state() -> State:
        return State(
            ai_read_mode=transcriber.mode,
            report_store_mode=store.mode,
            ai_call_count=transcriber.call_count,
            report_count=store.report_count,
        )

    @router.patch("/state")
    async def update_modes(modes: Modes) -> State:
        transcriber.mode = modes.ai_read_mode or transcriber.mode
        store.mode = modes.report_store_mode or store.mode
        return await get_state()

    return router
