"""Dev entry point: `python -m dev` serves the API with stand-ins."""

import logging
import socket
from ipaddress import IPv4Address

import psutil
import uvicorn
from sqlalchemy.exc import OperationalError

from app.log_config import configure_logging
from app.reports.postgres_store import PostgresReportStore
from app.reports.store import ReportStore
from app.settings import DatabaseSettings, load_settings
from dev.application import create_dev_app
from dev.database import migrate_database
from dev.report_store import InMemoryReportStore
from dev.settings import ALL_INTERFACES, DevSettings

logger = logging.getLogger(__name__)


def list_base_urls(settings: DevSettings) -> list[str]:
    hosts = [settings.uvicorn_host]
    if settings.uvicorn_host == ALL_INTERFACES:
        hosts = ["localhost"] + [
            entry.address
            for entries in psutil.net_if_addrs().values()
            for entry in entries
            if entry.family == socket.AF_INET and not IPv4Address(entry.address).is_loopback
        ]
    return [f"http://{host}:{settings.uvicorn_port}" for host in hosts]


def create_report_store(settings: DevSettings) -> ReportStore:
    if settings.database_url is None:
        logger.info("Reports: in-memory stand-in (set DATABASE_URL to use PostgreSQL)")
        return InMemoryReportStore()

    logger.info("Reports: PostgreSQL, database=%s", settings.database_url.database)
    try:
        migrate_database(settings.database_url)
    except OperationalError as error:
        logger.warning("Migrations were not applied, so reports will fail: %s", error.orig)
    return PostgresReportStore(load_settings(DatabaseSettings))


def main() -> None:
    configure_logging()
    logger.setLevel(logging.INFO)
    settings = load_settings(DevSettings)
    logger.info("Label Mikke dev server: %s", ", ".join(list_base_urls(settings)))
    logger.info("AI read: fixed-text stand-in, mode=%s", settings.dev_ai_read_mode)
    app = create_dev_app(settings, create_report_store(settings))
    uvicorn.run(
        app,
        host=settings.uvicorn_host,
        port=settings.uvicorn_port,
        log_config=None,
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    main()
