import struct
import tracemalloc
from io import BytesIO
from random import Random

import pytest
from PIL import Image

from app.errors import ApiError
from app.uploads.jpeg import sanitize_jpeg
from tests.support.images import JPEG, create_exif, create_image, encode_image, encode_segment

COMMENT_SEGMENT = encode_segment(b"\xff\xfe", b"owner name")
FRAME_HEADER_INDEX = JPEG.index(b"\xff\xc0")


def insert_bytes(index, content):
    return JPEG[:index] + content + JPEG[index:]


def insert_exif(tiff):
    return insert_bytes(2, encode_segment(b"\xff\xe1", b"Exif\0\0" + tiff))


def declare_size(width, height):
    index = FRAME_HEADER_INDEX + 5
    return JPEG[:index] + struct.pack(">HH", height, width) + JPEG[index + 4 :]


async def get_error_code(content):
    try:
        await sanitize_jpeg(content)
    except ApiError as error:
        return error.code
    return None


async def open_sanitized(content):
    return Image.open(BytesIO(await sanitize_jpeg(content)))


IMAGES_WITHOUT_METADATA = {
    "baseline": JPEG,
    "progressive": encode_image(progressive=True),
    "restart markers": encode_image(restart_marker_blocks=1),
    "grayscale": encode_image(create_image(mode="L")),
    "CMYK": encode_image(create_image(mode="CMYK")),
    "RGB": encode_image(keep_rgb=True),
}


@pytest.mark.parametrize("name", IMAGES_WITHOUT_METADATA)
async def test_keeps_an_image_without_metadata_unchanged(name):
    assert await sanitize_jpeg(IMAGES_WITHOUT_METADATA[name]) == IMAGES_WITHOUT_METADATA[name]


IMAGES_WITH_METADATA = {
    "EXIF with GPS": encode_image(exif=create_exif()),
    "corrupt EXIF": insert_exif(b"\xff" * 9),
    "EXIF thumbnail": insert_exif(JPEG),
    "undefined orientation": encode_image(exif=create_exif(orientation=9)),
    "XMP": encode_image(xmp=b"<creator>owner name</creator>"),
    "ICC profile": encode_image(icc_profile=b"device profile"),
    "IPTC": insert_bytes(2, encode_segment(b"\xff\xed", b"Photoshop 3.0\0")),
    "JFIF thumbnail": insert_bytes(20, encode_segment(b"\xff\xe0", b"JFXX\0\x10" + JPEG)),
    "comment": encode_image(comment="owner name"),
    "comment after the scan": insert_bytes(-2, COMMENT_SEGMENT),
    "bytes between segments": insert_bytes(FRAME_HEADER_INDEX, b"owner name"),
    "appended video": JPEG + b"\0\0\0\x18ftypmp42",
    "MPO second frame": encode_image(None, "MPO", save_all=True, append_images=[create_image()]),
}


@pytest.mark.parametrize("name", IMAGES_WITH_METADATA)
async def test_removes_metadata_without_recompressing(name):
    assert await sanitize_jpeg(IMAGES_WITH_METADATA[name]) == JPEG


@pytest.mark.parametrize("endian", ["<", ">"])
@pytest.mark.parametrize(
    ("orientation", "expected_box"),
    [
        (2, (48, 0, 64, 8)),
        (3, (48, 24, 64, 32)),
        (4, (0, 24, 16, 32)),
        (5, (0, 0, 8, 16)),
        (6, (24, 0, 32, 16)),
        (7, (24, 48, 32, 64)),
        (8, (0, 48, 8, 64)),
    ],
)
async def test_applies_the_exif_orientation_to_the_pixels(orientation, expected_box, endian):
    image = Image.new("L", (64, 32))
    image.paste(255, (0, 0, 16, 8))

    upright = await open_sanitized(encode_image(image, exif=create_exif(orientation, endian)))

    assert upright.getbbox() == expected_box


async def test_a_transposed_image_has_no_metadata():
    content = encode_image(exif=create_exif(6), comment="owner", xmp=b"owner", icc_profile=b"icc")

    assert [name for name, _ in (await open_sanitized(content)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_size"), [((3125, 2000), (2000, 3125)), ((3126, 2000), (1000, 1563))]
)
async def test_transposes_only_a_large_image_at_half_scale(size, expected_size):
    content = encode_image(Image.new("L", size), exif=create_exif(6))

    assert (await open_sanitized(content)).size == expected_size


@pytest.mark.parametrize(
    ("width", "orientation", "expected_code"),
    [(5000, 6, None), (5001, 6, "image_too_large"), (5001, 1, None)],
)
async def test_halves_the_pixel_limit_of_a_rotated_progressive_image(
    width, orientation, expected_code
):
    image = Image.new("L", (width, 2500))
    content = encode_image(image, exif=create_exif(orientation), progressive=True)

    assert await get_error_code(content) == expected_code


async def test_does_not_copy_the_values_of_overlapping_exif_tags():
    entries = b"".join(struct.pack(">HHII", 1000 + index, 7, 60_000, 8) for index in range(5000))
    content = insert_exif(b"MM\0*" + struct.pack(">IH", 8, 5000) + entries + bytes(4))

    tracemalloc.start()
    await sanitize_jpeg(content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 1_000_000


INVALID_IMAGES = {
    "empty": b"",
    "PNG": encode_image(image_format="PNG"),
    "signature followed by text": b"\xff\xd8\xff\xe0 not an image",
    "no frame": b"\xff\xd8\xff\xd9",
    "no scan": JPEG[: JPEG.index(b"\xff\xda")] + b"\xff\xd9",
    "zero width": declare_size(0, 32),
    "unknown marker in the scan": insert_bytes(-2, encode_segment(b"\xff\x42", b"data")),
    "too many segments": insert_bytes(2, COMMENT_SEGMENT * 200),
}


@pytest.mark.parametrize("name", INVALID_IMAGES)
async def test_rejects_an_invalid_image(name):
    assert await get_error_code(INVALID_IMAGES[name]) == "invalid_image"


async def test_rejects_an_image_truncated_at_any_length():
    content = IMAGES_WITH_METADATA["EXIF thumbnail"]

    error_codes = {await get_error_code(content[:length]) for length in range(len(content))}

    assert error_codes == {"invalid_image"}


@pytest.mark.parametrize(
    ("width", "height", "expected_code"),
    [(5000, 5000, None), (5001, 5000, "image_too_large"), (65_535, 65_535, "image_too_large")],
)
async def test_limits_the_pixel_count_by_the_header(width, height, expected_code):
    assert await get_error_code(declare_size(width, height)) == expected_code


async def test_random_corruption_raises_only_api_errors():
    random = Random(0)
    original = encode_image(create_image((16, 16)), exif=create_exif(6), progressive=True)
    error_codes = set()

    for _ in range(2000):
        content = bytearray(original)
        for _ in range(3):
            content[random.randrange(len(content))] = random.randrange(256)
        error_codes.add(await get_error_code(bytes(content)))

    assert error_codes - {"image_too_large"} == {None, "invalid_image"}
