from typing import Protocol


class Transcriber(Protocol):
    async def transcribe_image(self, jpeg: bytes) -> str:
        """Return the complete text printed in `jpeg`, or raise an `ApiError`."""

    async def aclose(self) -> None: ...
