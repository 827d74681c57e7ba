"""The form fields that both routes share."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import UploadFile
from pydantic import BaseModel, Field

from app.uploads.jpeg import MAX_PIXEL_COUNT, sanitize_jpeg
from app.uploads.route import MAX_BODY_BYTES

MAX_TEXT_LENGTH = 20_000

# Transposing a large image takes about 100 MB, so images are processed one at a time.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


class CropForm(BaseModel):
    image: UploadFile = Field(
        description=(
            f"A JPEG of at most {MAX_PIXEL_COUNT:,} pixels. "
            f"The whole request body is at most {MAX_BODY_BYTES:,} bytes."
        )
    )
    dictionary_version: str = Field(alias="dictionaryVersion", pattern=r"^[0-9A-Za-z._+-]{1,64}$")

    async def read_sanitized_jpeg(self) -> bytes:
        content = await self.image.read()
        await self.image.close()  # Frees the parser's copy for the rest of the request.
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(image_executor, sanitize_jpeg, content)
