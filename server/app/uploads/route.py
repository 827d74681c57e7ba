"""Limits that apply before and while an upload is read.

They are in a route class because FastAPI reads a whole form before it runs any dependency.
"""

import asyncio
from collections.abc import AsyncGenerator, Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.formparsers import MultiPartParser

from app.errors import ApiError, ErrorCode
from app.uploads.rate_limiter import RateLimiter

MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_FIELD_COUNT = 16

UPLOAD_ERROR_CODES = (
    ErrorCode.UPLOAD_TIMEOUT,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.INVALID_IMAGE,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
)

# Starlette writes a file part larger than this to a temporary file; no accepted body is.
MultiPartParser.spool_max_size = MAX_BODY_BYTES


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise ApiError(
            ErrorCode.BODY_TOO_LARGE,
            f"byte_count={byte_count} exceeds max_body_bytes={MAX_BODY_BYTES}",
        )


class SizeLimitedRequest(Request):
    """Replaces Starlette's body limit middleware, whose 413 is plain text."""

    async def stream(self) -> AsyncGenerator[bytes, None]:
        check_body_size(int(self.headers.get("Content-Length", "0")))
        byte_count = 0
        async for chunk in super().stream():
            byte_count += len(chunk)
            check_body_size(byte_count)
            yield chunk


async def preload_form(request: Request, timeout_seconds: float) -> None:
    """Parse the form, which `request` caches for FastAPI's handler."""
    try:
        async with asyncio.timeout(timeout_seconds):
            await request.form(max_files=1, max_fields=MAX_FIELD_COUNT)
    except TimeoutError:
        raise ApiError(
            ErrorCode.UPLOAD_TIMEOUT,
            f"body incomplete after upload_timeout_seconds={timeout_seconds}",
        ) from None


class UploadRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            rate_limiter: RateLimiter = request.app.state.rate_limiter
            # uvicorn has already resolved X-Forwarded-For, if a trusted proxy sent it.
            rate_limiter.count_request(request.client.host if request.client else "")
            limited_request = SizeLimitedRequest(request.scope, request.receive)
            await preload_form(limited_request, request.app.state.upload_timeout_seconds)
            return await handle_request(limited_request)

        return handle_upload
