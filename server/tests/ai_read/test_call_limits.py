import asyncio
from contextlib import asynccontextmanager
from datetime import datetime

import time_machine

from dev.transcriber import FakeTranscriber
from tests.support.api import create_client, get_error, post_ai_read, post_report
from tests.support.sockets import wait_until

MINUTE_BEFORE_MIDNIGHT_IN_JAPAN = datetime.fromisoformat("2027-01-09T23:59:00+09:00")


@asynccontextmanager
async def start_pending_call(client, transcriber):
    transcriber.mode = "timeout"
    task = asyncio.create_task(post_ai_read(client))
    await wait_until(lambda: transcriber.call_count == 1)
    transcriber.mode = "success"
    yield
    task.cancel()
    await asyncio.wait([task])


async def test_serves_calls_up_to_the_concurrency_cap():
    transcriber = FakeTranscriber()
    client = create_client(transcriber, ai_max_concurrent_calls=2)

    async with start_pending_call(client, transcriber):
        assert (await post_ai_read(client)).status_code == 200


async def test_refuses_a_call_over_the_concurrency_cap():
    transcriber = FakeTranscriber()
    client = create_client(transcriber, ai_max_concurrent_calls=1)

    async with start_pending_call(client, transcriber):
        assert get_error(await post_ai_read(client)) == (503, "ai_busy")


async def test_a_timed_out_call_releases_its_concurrency_slot():
    client = create_client(
        FakeTranscriber("timeout"), ai_max_concurrent_calls=1, ai_timeout_seconds=0.01
    )
    await post_ai_read(client)

    assert get_error(await post_ai_read(client)) == (504, "ai_timeout")


async def test_concurrent_requests_cannot_exceed_the_daily_cap():
    transcriber = FakeTranscriber(delay_seconds=0.05)
    client = create_client(transcriber, ai_max_daily_calls=3)

    await asyncio.gather(*(post_ai_read(client) for _ in range(10)))

    assert transcriber.call_count == 3


async def test_a_failed_call_counts_toward_the_daily_cap():
    client = create_client(FakeTranscriber("unavailable"), ai_max_daily_calls=1)
    await post_ai_read(client)

    assert get_error(await post_ai_read(client)) == (503, "ai_daily_limit_reached")


async def test_an_invalid_upload_does_not_count_toward_the_daily_cap():
    client = create_client(ai_max_daily_calls=1)
    await post_ai_read(client, image=b"not an image")

    assert (await post_ai_read(client)).status_code == 200


async def test_a_call_refused_as_busy_does_not_count_toward_the_daily_cap():
    transcriber = FakeTranscriber()
    client = create_client(transcriber, ai_max_concurrent_calls=1, ai_max_daily_calls=2)
    async with start_pending_call(client, transcriber):
        await post_ai_read(client)

    assert (await post_ai_read(client)).status_code == 200


async def test_the_daily_cap_does_not_apply_to_reports():
    client = create_client(ai_max_daily_calls=1)
    await post_ai_read(client)

    assert (await post_report(client)).status_code == 201


async def test_retry_after_is_the_time_until_midnight_in_japan():
    with time_machine.travel(MINUTE_BEFORE_MIDNIGHT_IN_JAPAN, tick=False):
        client = create_client(ai_max_daily_calls=1)
        await post_ai_read(client)

        assert (await post_ai_read(client)).headers["Retry-After"] == "60"


async def test_the_daily_cap_resets_at_midnight_in_japan():
    with time_machine.travel(MINUTE_BEFORE_MIDNIGHT_IN_JAPAN, tick=False) as clock:
        client = create_client(ai_max_daily_calls=1)
        await post_ai_read(client)
        clock.shift(60)

        assert (await post_ai_read(client)).status_code == 200
