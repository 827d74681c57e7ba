from collections.abc import AsyncGenerator

from fastapi import Request
from starlette.formparsers import MultiPartParser

from app.errors import ApiError, ErrorCode
from app.uploads.memory_limiter import MemoryLimiter

MAX_BODY_BYTES = 5 * 1024 * 1024

# Starlette writes a file part larger than this to a temporary file; no accepted body is.
MultiPartParser.spool_max_size = MAX_BODY_BYTES


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise ApiError(
            ErrorCode.BODY_TOO_LARGE,
            f"byte_count={byte_count} exceeds max_body_bytes={MAX_BODY_BYTES}",
        )


class SizeLimitedRequest(Request):
    """Applies the body and memory limits while streaming. Starlette's own 413 is plain text."""

    def __init__(self, request: Request, client_key: str) -> None:
        super().__init__(request.scope, request.receive)
        self._memory_limiter: MemoryLimiter = request.app.state.memory_limiter
        self._client_key = client_key
        self._byte_count = 0

    async def stream(self) -> AsyncGenerator[bytes, None]:
        check_body_size(int(self.headers.get("Content-Length", "0")))
        async for chunk in super().stream():
            check_body_size(self._byte_count + len(chunk))
            self._memory_limiter.reserve_bytes(self._client_key, len(chunk))
            self._byte_count += len(chunk)
            yield chunk

    def release_memory(self) -> None:
        self._memory_limiter.release_bytes(self._client_key, self._byte_count)
