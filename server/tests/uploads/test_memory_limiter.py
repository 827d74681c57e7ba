import asyncio
import gc
from contextlib import asynccontextmanager, suppress
from unittest.mock import Mock

import pytest

from app.errors import ApiError
from app.uploads.memory_limiter import MEBIBYTE, MemoryLimiter
from dev.transcriber import FakeTranscriber
from tests.support.api import (
    IMAGE_PART_HEADER,
    MULTIPART_HEADERS,
    REPORTS_PATH,
    create_app_client,
    create_client,
    create_test_app,
    get_error,
    post_ai_read,
    post_report,
)
from tests.support.images import JPEG

LARGE_JPEG = JPEG + bytes(4 * MEBIBYTE)


def reserve_available_mebibytes(limiter, client_key):
    mebibyte_count = 0
    with suppress(ApiError):
        while True:
            limiter.reserve_bytes(client_key, MEBIBYTE)
            mebibyte_count += 1
    return mebibyte_count


@asynccontextmanager
async def start_stalled_upload(client, sent_byte_count):
    stalled_event = asyncio.Event()

    async def generate_chunks():
        yield IMAGE_PART_HEADER + bytes(sent_byte_count)
        stalled_event.set()
        await asyncio.Event().wait()

    headers = MULTIPART_HEADERS | {"Content-Length": str(5 * MEBIBYTE)}
    task = asyncio.create_task(
        client.post(REPORTS_PATH, content=generate_chunks(), headers=headers)
    )
    await stalled_event.wait()
    yield
    task.cancel()
    await asyncio.wait([task])


def test_each_client_gets_a_quarter_of_what_the_others_leave():
    limiter = MemoryLimiter(32)

    assert [reserve_available_mebibytes(limiter, key) for key in "abcde"] == [8, 6, 4, 3, 2]


def test_many_clients_stay_within_the_total():
    limiter = MemoryLimiter(32)

    assert sum(reserve_available_mebibytes(limiter, str(index)) for index in range(100)) == 29


def test_collects_garbage_once_per_8_released_mebibytes(monkeypatch):
    monkeypatch.setattr(gc, "collect", Mock())
    limiter = MemoryLimiter(32)

    for _ in range(23):
        limiter.reserve_bytes("a", MEBIBYTE)
        limiter.release_bytes("a", MEBIBYTE)

    assert gc.collect.call_count == 2


async def test_refuses_an_upload_over_the_limit_of_its_client():
    client = create_client()

    async with start_stalled_upload(client, 4 * MEBIBYTE):
        assert get_error(await post_report(client, image=LARGE_JPEG)) == (503, "server_busy")


async def test_a_stalled_upload_does_not_block_another_client():
    app = create_test_app()
    other_client = create_app_client(app, client_host="203.0.113.1")

    async with start_stalled_upload(create_app_client(app), 4 * MEBIBYTE):
        assert (await post_report(other_client, image=LARGE_JPEG)).status_code == 201


async def test_counts_only_the_received_bytes_of_a_slow_upload():
    client = create_client()

    async with start_stalled_upload(client, 1000):
        assert (await post_report(client, image=LARGE_JPEG)).status_code == 201


async def test_releases_the_bytes_of_an_incomplete_upload():
    client = create_client()
    async with start_stalled_upload(client, 4 * MEBIBYTE):
        await post_report(client, image=LARGE_JPEG)

    assert (await post_report(client, image=LARGE_JPEG)).status_code == 201


@pytest.mark.parametrize("mode", ["success", "unavailable"])
async def test_releases_the_bytes_of_a_finished_request(mode):
    client = create_client(FakeTranscriber(mode))
    await post_ai_read(client, image=LARGE_JPEG)

    assert (await post_report(client, image=LARGE_JPEG)).status_code == 201
