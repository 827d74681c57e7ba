"""Validates an uploaded JPEG and reduces it to upright pixels."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL.Image import Image
from PIL.ImageOps import exif_transpose
from PIL.JpegImagePlugin import JpegImageFile

from app.errors import ApiError, ErrorCode
from app.uploads.exif import ORIENTATION_TAG, find_orientation
from app.uploads.jpeg_segments import remove_metadata, split_segments

MAX_PIXEL_COUNT = 25_000_000
# Transposing takes 8 bytes per pixel, so a larger image is decoded at half scale.
MAX_FULL_SCALE_PIXEL_COUNT = 6_250_000
# Decoding a progressive image takes up to 8 bytes per pixel at any scale.
MAX_PROGRESSIVE_DECODE_PIXEL_COUNT = 12_500_000
TRANSPOSED_ORIENTATIONS = range(2, 9)
REENCODE_QUALITY = 90

# One thread, so that only one image is decoded at a time.
transpose_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="transpose")


async def sanitize_jpeg(content: bytes) -> bytes:
    """Return `content` upright and without metadata, or raise an `ApiError`."""
    segments = split_segments(content)
    orientation = find_orientation(segments)
    jpeg = remove_metadata(segments)
    try:
        # Reads the header only. Pixels are decoded only if they must be transposed.
        with JpegImageFile(BytesIO(jpeg)) as image:
            check_pixel_count(image, MAX_PIXEL_COUNT)
            if orientation in TRANSPOSED_ORIENTATIONS:
                return await asyncio.get_running_loop().run_in_executor(
                    transpose_executor, encode_upright, image, orientation
                )
    except (OSError, SyntaxError):  # Pillow raises SyntaxError for a malformed header.
        raise ApiError(ErrorCode.INVALID_IMAGE, "image is not a decodable JPEG") from None
    return jpeg


def check_pixel_count(image: Image, max_pixel_count: int) -> None:
    pixel_count = image.width * image.height
    if pixel_count > max_pixel_count:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"pixel_count={pixel_count} exceeds max_pixel_count={max_pixel_count}",
        )


def encode_upright(image: Image, orientation: int) -> bytes:
    if "progressive" in image.info:
        check_pixel_count(image, MAX_PROGRESSIVE_DECODE_PIXEL_COUNT)
    if image.width * image.height > MAX_FULL_SCALE_PIXEL_COUNT:
        image.draft(None, (image.width // 2, image.height // 2))
    image.getexif()[ORIENTATION_TAG] = orientation
    exif_transpose(image, in_place=True)
    output = BytesIO()
    image.save(output, "JPEG", quality=REENCODE_QUALITY)
    return output.getvalue()
