import asyncio
import logging

from dev.transcriber import FakeTranscriber
from tests.support.api import create_socket_client, create_test_app, post_ai_read
from tests.support.sockets import serve_app, wait_until


def get_warnings(caplog):
    return [record.message for record in caplog.records if record.levelno >= logging.WARNING]


async def cancel_ai_read(client, transcriber):
    task = asyncio.create_task(post_ai_read(client))
    await wait_until(lambda: transcriber.call_count == 1)
    task.cancel()
    await asyncio.wait([task])


async def test_a_disconnect_cancels_the_ai_call_and_releases_its_slot():
    transcriber = FakeTranscriber("timeout")
    app = create_test_app(transcriber, ai_max_concurrent_calls=1)

    async with serve_app(app) as port, create_socket_client(port) as client:
        await cancel_ai_read(client, transcriber)
        transcriber.mode = "success"

        assert (await post_ai_read(client)).status_code == 200


async def test_a_disconnect_during_an_ai_call_logs_no_warning(caplog):
    transcriber = FakeTranscriber("timeout")
    app = create_test_app(transcriber)

    async with serve_app(app) as port, create_socket_client(port) as client:
        await cancel_ai_read(client, transcriber)

    assert get_warnings(caplog) == []


async def test_a_disconnect_during_an_upload_logs_no_warning(caplog):
    async with serve_app(create_test_app()) as port:
        reader, writer = await asyncio.open_connection("127.0.0.1", port)
        writer.write(
            b"POST /v1/reports HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
            b"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 1000\r\n\r\n"
        )
        await reader.readuntil(b"100 Continue")
        writer.close()

    assert get_warnings(caplog) == []
