"""Runs a server in a child process on loopback, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.database import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    process_id: int


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_server_process(
    module_arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[ServerProcess]:
    """Run `python -m module_arguments` on a free port, with its output in `log_path`."""
    port = find_free_port()
    address = {"UVICORN_HOST": LOOPBACK_HOST, "UVICORN_PORT": str(port)}
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *module_arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment, **address},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
            while not is_listening(port):
                if process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"server did not start:\n{log_path.read_text()}")
                time.sleep(0.05)
            yield ServerProcess(f"http://{LOOPBACK_HOST}:{port}", process.pid)
        finally:
            process.terminate()
