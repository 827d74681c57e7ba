from pydantic import NonNegativeFloat

from app.settings import DatabaseUrl, LimitSettings
from dev.report_store import ReportStoreMode
from dev.transcriber import AiReadMode

ALL_INTERFACES = "0.0.0.0"


class DevSettings(LimitSettings):
    uvicorn_host: str = ALL_INTERFACES
    uvicorn_port: int = 8000
    database_url: DatabaseUrl | None = None
    dev_ai_read_mode: AiReadMode = "success"
    dev_ai_read_delay_seconds: NonNegativeFloat = 0.8
    dev_report_store_mode: ReportStoreMode = "success"
