"""Validates an uploaded JPEG and reduces it to upright pixels."""

from io import BytesIO

from PIL.Image import Image
from PIL.ImageOps import exif_transpose
from PIL.JpegImagePlugin import JpegImageFile

from app.errors import ApiError, ErrorCode
from app.uploads.exif import ORIENTATION_TAG, find_orientation
from app.uploads.jpeg_segments import remove_metadata, split_segments

MAX_PIXEL_COUNT = 25_000_000
# Transposing takes 8 bytes per pixel, so a larger image is decoded at half scale.
MAX_FULL_SCALE_PIXEL_COUNT = 12_500_000
TRANSPOSED_ORIENTATIONS = range(2, 9)
REENCODE_QUALITY = 90


def sanitize_jpeg(content: bytes) -> bytes:
    """Return `content` upright and without metadata, or raise an `ApiError`."""
    segments = split_segments(content)
    orientation = find_orientation(segments)
    jpeg = remove_metadata(segments)
    try:
        # Reads the header only. Pixels are decoded only if they must be transposed.
        with JpegImageFile(BytesIO(jpeg)) as image:
            check_pixel_count(image.width * image.height)
            if orientation in TRANSPOSED_ORIENTATIONS:
                return encode_upright(image, orientation)
    except (OSError, SyntaxError):  # Pillow raises SyntaxError for a malformed header.
        raise ApiError(ErrorCode.INVALID_IMAGE, "image is not a decodable JPEG") from None
    return jpeg


def check_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"pixel_count={pixel_count} exceeds max_pixel_count={MAX_PIXEL_COUNT}",
        )


def encode_upright(image: Image, orientation: int) -> bytes:
    if image.width * image.height > MAX_FULL_SCALE_PIXEL_COUNT:
        image.draft(None, (image.width // 2, image.height // 2))
    image.getexif()[ORIENTATION_TAG] = orientation
    exif_transpose(image, in_place=True)
    output = BytesIO()
    image.save(output, "JPEG", quality=REENCODE_QUALITY)
    return output.getvalue()
