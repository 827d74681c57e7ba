"""Logging that cannot contain a client address, user agent, image or label text."""

import logging
import logging.config
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

DISABLED_LOGGER_NAMES = (
    "uvicorn.access",  # Client address and query string.
    "uvicorn.asgi",  # The whole request scope, at trace level.
    "python_multipart.multipart",  # Bytes of a malformed body.
)


class RedactingFormatter(logging.Formatter):
    """Formats tracebacks with frames and exception types only, since messages quote input."""

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802 (overrides)
        chain: list[BaseException] = []
        error = exception_info[1]
        while error is not None and error not in chain:
            chain.append(error)
            error = error.__cause__ or error.__context__
        return "Caused by ".join(
            f"{type(exception).__name__}\n{''.join(traceback.format_tb(exception.__traceback__))}"
            for exception in chain
        ).rstrip()


def configure_logging() -> None:
    """Replace uvicorn's configuration, so that privacy does not depend on its command line."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "redacting": {
                    "()": RedactingFormatter,
                    "fmt": "%(asctime)s %(levelname)s %(message)s",
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "app": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
            },
        }
    )
    for logger_name in DISABLED_LOGGER_NAMES:
        logging.getLogger(logger_name).disabled = True
