import asyncio
from typing import Literal

from app.errors import ApiError, ErrorCode

AiReadMode = Literal["success", "unavailable", "timeout"]

FIXED_TEXT = "砂糖、小麦粉/乳化剤"


class FakeTranscriber:
    """Returns FIXED_TEXT after a delay, or fails as `mode` selects."""

    def __init__(self, mode: AiReadMode = "success", delay_seconds: float = 0) -> None:
        self.mode = mode
        self.call_count = 0
        self._delay_seconds = delay_seconds

    async def transcribe_image(self, jpeg: bytes) -> str:
        self.call_count += 1
        mode = self.mode
        await asyncio.sleep(self._delay_seconds)
        if mode == "unavailable":
            raise ApiError(ErrorCode.AI_UNAVAILABLE, "stand-in has ai_read_mode=unavailable")
        if mode == "timeout":
            await asyncio.Event().wait()
        return FIXED_TEXT

    async def aclose(self) -> None:
        pass
