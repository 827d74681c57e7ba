"""A fixed-window request limit per client, held in this process's memory."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass

from cachetools import TTLCache

from app.errors import ApiError, ErrorCode

WINDOW_SECONDS = 60
MAX_CLIENT_COUNT = 20_000


@dataclass(slots=True)
class Window:
    end_time: float
    request_count: int = 0


class RateLimiter:
    def __init__(self, limit_per_minute: int, timer: Callable[[], float] = time.monotonic) -> None:
        self._limit_per_minute = limit_per_minute
        self._timer = timer
        # When full, the cache evicts the least recently seen client.
        self._windows: TTLCache[str, Window] = TTLCache(MAX_CLIENT_COUNT, WINDOW_SECONDS, timer)

    def count_request(self, client_key: str) -> None:
        """Count one request for `client_key`, or raise `rate_limited`."""
        now = self._timer()
        window = self._windows.setdefault(client_key, Window(now + WINDOW_SECONDS))
        if window.request_count >= self._limit_per_minute:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"client reached rate_limit_per_minute={self._limit_per_minute}",
                retry_after_seconds=math.ceil(window.end_time - now),
            )
        window.request_count += 1
