"""Limits that apply before and while an upload is read.

They are in a route class because FastAPI reads a whole form before it runs any dependency.
"""

import asyncio
from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute

from app.errors import ApiError, ErrorCode
from app.uploads.client_key import get_client_key
from app.uploads.rate_limiter import RateLimiter
from app.uploads.request import SizeLimitedRequest

MAX_FIELD_COUNT = 16

UPLOAD_ERROR_CODES = (
    ErrorCode.UPLOAD_TIMEOUT,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.INVALID_IMAGE,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.SERVER_BUSY,
)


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
            # uvicorn has already resolved X-Forwarded-For, if a trusted proxy sent it.
            client_key = get_client_key(request.client.host if request.client else "")
            rate_limiter: RateLimiter = request.app.state.rate_limiter
            rate_limiter.count_request(client_key)
            limited_request = SizeLimitedRequest(request, client_key)
            try:
                await preload_form(limited_request, request.app.state.upload_timeout_seconds)
                return await handle_request(limited_request)
            finally:
                limited_request.release_memory()

        return handle_upload
