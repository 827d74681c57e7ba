"""The limits that bound the duration and cost of AI calls."""

import asyncio
import math
from datetime import datetime, time, timedelta, timezone

from app.ai_read.transcriber import Transcriber
from app.errors import BUSY_RETRY_AFTER_SECONDS, ApiError, ErrorCode
from app.settings import LimitSettings

JAPAN_TIME = timezone(timedelta(hours=9))


class DailyCallCounter:
    def __init__(self, max_call_count: int) -> None:
        self._max_call_count = max_call_count
        self._call_count = 0
        self._reset_time = datetime.now(JAPAN_TIME)

    def count_call(self) -> None:
        """Count one call, or raise `ai_daily_limit_reached` until midnight in Japan."""
        now = datetime.now(JAPAN_TIME)
        if now >= self._reset_time:
            self._call_count = 0
            self._reset_time = datetime.combine(now.date() + timedelta(days=1), time(), JAPAN_TIME)
        if self._call_count >= self._max_call_count:
            raise ApiError(
                ErrorCode.AI_DAILY_LIMIT_REACHED,
                f"reached ai_max_daily_calls={self._max_call_count}",
                retry_after_seconds=math.ceil((self._reset_time - now).total_seconds()),
            )
        self._call_count += 1


class LimitedTranscriber:
    """Applies the concurrency cap, the daily cap and the deadline to a transcriber."""

    def __init__(self, transcriber: Transcriber, limits: LimitSettings) -> None:
        self._transcriber = transcriber
        self._limits = limits
        self._semaphore = asyncio.Semaphore(limits.ai_max_concurrent_calls)
        self._daily_counter = DailyCallCounter(limits.ai_max_daily_calls)

    async def transcribe_image(self, jpeg: bytes) -> str:
        if self._semaphore.locked():
            raise ApiError(
                ErrorCode.AI_BUSY,
                f"reached ai_max_concurrent_calls={self._limits.ai_max_concurrent_calls}",
                retry_after_seconds=BUSY_RETRY_AFTER_SECONDS,
            )
        # Counted first, since a provider can bill a call that fails or is cancelled.
        self._daily_counter.count_call()
        try:
            async with self._semaphore, asyncio.timeout(self._limits.ai_timeout_seconds):
                return await self._transcriber.transcribe_image(jpeg)
        except TimeoutError:
            raise ApiError(
                ErrorCode.AI_TIMEOUT,
                f"no complete reply within ai_timeout_seconds={self._limits.ai_timeout_seconds}",
            ) from None
