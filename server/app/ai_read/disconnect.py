import asyncio
from collections.abc import Coroutine
from typing import TypeVar

from starlette.requests import ClientDisconnect, Request

ResultT = TypeVar("ResultT")


async def wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass


async def cancel_on_disconnect(
    request: Request, operation: Coroutine[None, None, ResultT]
) -> ResultT:
    """Await `operation`, cancelling it if the client disconnects. Read the body beforehand."""
    operation_task = asyncio.create_task(operation)
    disconnect_task = asyncio.create_task(wait_for_disconnect(request))
    try:
        await asyncio.wait([operation_task, disconnect_task], return_when=asyncio.FIRST_COMPLETED)
        if not operation_task.done():
            raise ClientDisconnect
        return operation_task.result()
    finally:
        operation_task.cancel()
        disconnect_task.cancel()
