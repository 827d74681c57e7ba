import asyncio
import tempfile
from unittest.mock import Mock

import pytest

from app.uploads.memory_limiter import MEBIBYTE
from tests.support.api import (
    AI_READ_PATH,
    IMAGE_PART_HEADER,
    MULTIPART_HEADERS,
    REPORTS_PATH,
    build_upload,
    create_client,
    get_error,
    post_upload,
)
from tests.support.images import JPEG, encode_image

pytestmark = pytest.mark.parametrize("path", [AI_READ_PATH, REPORTS_PATH])


class CountingBody:
    """A 100 MiB upload that counts how much of it was read."""

    mebibyte_count = 0

    async def __aiter__(self):
        yield IMAGE_PART_HEADER
        while self.mebibyte_count < 100:
            self.mebibyte_count += 1
            yield bytes(MEBIBYTE)


async def post_body_of_size(path, byte_count):
    client = create_client()
    padding = bytes(byte_count - len(build_upload(client, path).read()))
    return await post_upload(client, path, image=JPEG + padding)


async def test_accepts_a_body_at_the_size_limit(path):
    assert (await post_body_of_size(path, 5_242_880)).is_success


async def test_rejects_a_body_one_byte_over_the_size_limit(path):
    assert get_error(await post_body_of_size(path, 5_242_881)) == (413, "body_too_large")


async def test_rejects_an_oversized_content_length_without_reading_the_body(path):
    body = CountingBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(100 * MEBIBYTE)}

    response = await create_client().post(path, content=body, headers=headers)

    assert (get_error(response), body.mebibyte_count) == ((413, "body_too_large"), 0)


async def test_stops_reading_a_chunked_body_at_the_size_limit(path):
    body = CountingBody()

    response = await create_client().post(path, content=body, headers=MULTIPART_HEADERS)

    assert (get_error(response), body.mebibyte_count) == ((413, "body_too_large"), 5)


async def test_rejects_a_rate_limited_request_without_reading_the_body(path):
    client = create_client(rate_limit_per_minute=1)
    await post_upload(client, path)
    body = CountingBody()

    response = await client.post(path, content=body, headers=MULTIPART_HEADERS)

    assert (get_error(response), body.mebibyte_count) == ((429, "rate_limited"), 0)


async def test_accepts_a_chunked_body(path):
    client = create_client()
    content = build_upload(client, path, headers=MULTIPART_HEADERS).read()

    async def generate_chunks():
        for index in range(0, len(content), 7):
            yield content[index : index + 7]

    response = await client.post(path, content=generate_chunks(), headers=MULTIPART_HEADERS)

    assert response.is_success


async def test_does_not_spool_the_largest_upload_to_a_temporary_file(path, monkeypatch):
    monkeypatch.setattr(tempfile, "TemporaryFile", Mock(wraps=tempfile.TemporaryFile))

    await post_body_of_size(path, 5_242_880)

    assert tempfile.TemporaryFile.call_count == 0


async def test_times_out_a_stalled_upload(path):
    async def generate_chunks():
        yield IMAGE_PART_HEADER
        await asyncio.Event().wait()

    client = create_client(upload_timeout_seconds=0.05)
    response = await client.post(path, content=generate_chunks(), headers=MULTIPART_HEADERS)

    assert get_error(response) == (408, "upload_timeout")


async def test_rejects_a_png_declared_as_a_jpeg(path):
    response = await post_upload(create_client(), path, image=encode_image(image_format="PNG"))

    assert get_error(response) == (422, "invalid_image")


async def test_accepts_a_jpeg_whatever_its_declared_type(path):
    response = await create_client().post(
        path,
        data={"dictionaryVersion": "1", "text": ""},
        files={"image": ("blob", JPEG, "application/octet-stream")},
    )

    assert response.is_success


@pytest.mark.parametrize("field_name", ["image", "dictionaryVersion"])
async def test_names_a_missing_field(path, field_name):
    response = await post_upload(create_client(), path, **{field_name: None})

    assert response.json() == {
        "code": "invalid_request",
        "message": f"{field_name}: Field required",
    }


@pytest.mark.parametrize("version", ["", "1" * 65, "1\0", "1\n", "小麦"])
async def test_rejects_an_invalid_dictionary_version(path, version):
    response = await post_upload(create_client(), path, dictionaryVersion=version)

    assert get_error(response) == (422, "invalid_request")


MALFORMED_REQUESTS = {
    "no body": {},
    "JSON": {"json": {"image": "a"}},
    "image as a text field": {"data": {"image": "a", "dictionaryVersion": "1", "text": ""}},
    "two images": {
        "data": {"dictionaryVersion": "1", "text": ""},
        "files": [("image", JPEG), ("image", JPEG)],
    },
    "no boundary": {"content": b"a", "headers": {"Content-Type": "multipart/form-data"}},
    "wrong boundary": {"content": b"--other\r\n", "headers": MULTIPART_HEADERS},
    "unterminated part": {"content": IMAGE_PART_HEADER + JPEG, "headers": MULTIPART_HEADERS},
}


@pytest.mark.parametrize("name", MALFORMED_REQUESTS)
async def test_rejects_a_malformed_request(path, name):
    response = await create_client().post(path, **MALFORMED_REQUESTS[name])

    assert get_error(response) == (422, "invalid_request")
