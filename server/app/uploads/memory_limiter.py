"""Bounds the request bodies that this process holds in memory at one time.

Only received bytes count, not `Content-Length`, so a slow upload holds no more than it has sent.
"""

import gc
from collections import Counter

from app.errors import BUSY_RETRY_AFTER_SECONDS, ApiError, ErrorCode

MEBIBYTE = 1024 * 1024
# A client gets this fraction of what the others leave, so a few clients cannot take everything.
CLIENT_FRACTION = 0.25
GARBAGE_COLLECTION_INTERVAL_BYTES = 8 * MEBIBYTE


class MemoryLimiter:
    def __init__(self, max_mebibytes: int) -> None:
        self._max_total_bytes = max_mebibytes * MEBIBYTE
        self._byte_counts: Counter[str] = Counter()
        self._uncollected_byte_count = 0

    def reserve_bytes(self, client_key: str, byte_count: int) -> None:
        """Count `byte_count` more bytes for `client_key`, or raise `server_busy`."""
        client_byte_count = self._byte_counts[client_key]
        other_byte_count = self._byte_counts.total() - client_byte_count
        max_client_bytes = int((self._max_total_bytes - other_byte_count) * CLIENT_FRACTION)
        if client_byte_count + byte_count > max_client_bytes:
            raise ApiError(
                ErrorCode.SERVER_BUSY,
                f"uploads in progress exceed max_client_bytes={max_client_bytes}",
                retry_after_seconds=BUSY_RETRY_AFTER_SECONDS,
            )
        self._byte_counts[client_key] += byte_count

    def release_bytes(self, client_key: str, byte_count: int) -> None:
        # Subtracting a Counter also removes the keys that reach zero.
        self._byte_counts -= Counter({client_key: byte_count})
        # Reference cycles in tracebacks and httpx responses keep a body alive after its request,
        # and Python schedules garbage collection by object count, not by size.
        self._uncollected_byte_count += byte_count
        if self._uncollected_byte_count >= GARBAGE_COLLECTION_INTERVAL_BYTES:
            self._uncollected_byte_count = 0
            gc.collect()
