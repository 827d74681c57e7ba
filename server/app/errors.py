"""The API's error codes and its one error shape."""

from enum import StrEnum, auto
from typing import Any

from pydantic import BaseModel, Field

BUSY_RETRY_AFTER_SECONDS = 5


class ErrorCode(StrEnum):
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    UPLOAD_TIMEOUT = auto()
    BODY_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVER_BUSY = auto()
    AI_INVALID_REPLY = auto()
    AI_UNAVAILABLE = auto()
    AI_BUSY = auto()
    AI_DAILY_LIMIT_REACHED = auto()
    AI_TIMEOUT = auto()
    REPORTS_UNAVAILABLE = auto()


STATUS_CODES = {
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.UPLOAD_TIMEOUT: 408,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.AI_INVALID_REPLY: 502,
    ErrorCode.SERVER_BUSY: 503,
    ErrorCode.AI_UNAVAILABLE: 503,
    ErrorCode.AI_BUSY: 503,
    ErrorCode.AI_DAILY_LIMIT_REACHED: 503,
    ErrorCode.REPORTS_UNAVAILABLE: 503,
    ErrorCode.AI_TIMEOUT: 504,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="Technical English for developers, not for display.")


class ApiError(Exception):
    """An expected failure. `message` is returned and may be logged: never put user data in it."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`, listing `codes` under their status codes."""
    return {
        status_code: {
            "model": ErrorResponse,
            "description": ", ".join(
                f"`{code}`" for code in codes if STATUS_CODES[code] == status_code
            ),
        }
        for status_code in sorted({STATUS_CODES[code] for code in codes})
    }
