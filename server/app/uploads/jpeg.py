"""Validates an uploaded JPEG and reduces it to upright pixels."""

import struct
from io import BytesIO

from PIL.ExifTags import Base as ExifTag
from PIL.Image import Image
from PIL.ImageOps import exif_transpose
from PIL.JpegImagePlugin import JpegImageFile

from app.errors import ApiError, ErrorCode
from app.uploads.jpeg_segments import remove_metadata, split_segments

MAX_PIXEL_COUNT = 25_000_000
TRANSPOSED_ORIENTATIONS = range(2, 9)
REENCODE_QUALITY = 90
# What Pillow raises for malformed headers, EXIF values and pixel data.
DECODE_ERRORS = (OSError, SyntaxError, TypeError, ValueError, struct.error)


def sanitize_jpeg(content: bytes) -> bytes:
    """Return `content` upright and without metadata, or raise an `ApiError`."""
    segments = split_segments(content)
    try:
        # Reads the header only, so the pixel count is checked before any pixel is allocated.
        with JpegImageFile(BytesIO(b"".join(segments))) as image:
            check_pixel_count(image.width * image.height)
            if image.getexif().get(ExifTag.Orientation) in TRANSPOSED_ORIENTATIONS:
                segments = split_segments(encode_upright(image))
            else:
                check_decodable(image)
    except DECODE_ERRORS:
        raise ApiError(ErrorCode.INVALID_IMAGE, "image is not a decodable JPEG") from None
    return remove_metadata(segments)


def check_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"pixel_count={pixel_count} exceeds max_pixel_count={MAX_PIXEL_COUNT}",
        )


def check_decodable(image: Image) -> None:
    # The smallest draft (1/8 scale, grayscale) still reads all of the compressed data.
    image.draft("L", (1, 1))
    image.load()


def encode_upright(image: Image) -> bytes:
    exif_transpose(image, in_place=True)
    output = BytesIO()
    image.save(output, "JPEG", quality=REENCODE_QUALITY)
    return output.getvalue()
