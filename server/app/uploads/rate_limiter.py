"""A fixed-window request limit per client, held in this process's memory."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Network, ip_address

from cachetools import TTLCache

from app.errors import ApiError, ErrorCode

WINDOW_SECONDS = 60
MAX_CLIENT_COUNT = 20_000
# A subscriber is assigned a whole /64 and can send from any address in it.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_CLIENT_KEY = "unknown"


def get_client_key(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return UNKNOWN_CLIENT_KEY
    if isinstance(address, IPv4Address):
        return str(address)
    if address.ipv4_mapped is not None:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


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

    def count_request(self, host: str) -> None:
        """Count one request from `host`, or raise `rate_limited`."""
        now = self._timer()
        window = self._windows.setdefault(get_client_key(host), Window(now + WINDOW_SECONDS))
        if window.request_count >= self._limit_per_minute:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"client reached rate_limit_per_minute={self._limit_per_minute}",
                retry_after_seconds=math.ceil(window.end_time - now),
            )
        window.request_count += 1
