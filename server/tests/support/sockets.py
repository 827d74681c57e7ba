import asyncio
import socket
from contextlib import asynccontextmanager, closing, suppress

import uvicorn


async def wait_until(predicate, timeout_seconds=30):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110 (the polled state has no event to wait on)
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_tcp(handle_connection):
    """Yield the loopback port of a server that calls `handle_connection(reader, writer)`."""
    tasks = []

    async def run_handler(reader, writer):
        tasks.append(asyncio.current_task())
        with closing(writer), suppress(asyncio.CancelledError, ConnectionError):
            await handle_connection(reader, writer)

    with closing(await asyncio.start_server(run_handler, "127.0.0.1", 0)) as server:
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks)


@asynccontextmanager
async def serve_app(app, **uvicorn_options):
    """Yield the loopback port of uvicorn serving `app` on the running event loop."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **uvicorn_options))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await task
