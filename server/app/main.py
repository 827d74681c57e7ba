"""Production entry point: `uvicorn app.main:app`."""

import gc

from app.ai_read.chat_completions import ChatCompletionsTranscriber
from app.application import create_app
from app.log_config import configure_logging
from app.reports.postgres_store import PostgresReportStore
from app.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(ChatCompletionsTranscriber(settings), PostgresReportStore(settings), settings)

# Otherwise each full garbage collection traverses every imported module and delays all requests.
gc.freeze()
