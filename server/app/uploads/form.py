"""The form fields that both routes share."""

from fastapi import UploadFile
from pydantic import BaseModel, Field

from app.uploads.jpeg import MAX_PIXEL_COUNT, sanitize_jpeg
from app.uploads.request import MAX_BODY_BYTES

MAX_TEXT_LENGTH = 20_000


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
        return await sanitize_jpeg(content)
