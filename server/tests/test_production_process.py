"""The production entry point, run by uvicorn's own command line."""

import re
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx
import pytest

from dev.database import SERVER_DIRECTORY
from dev.server_process import run_server_process
from tests.support.api import post_ai_read, post_report
from tests.support.database import read_reports, reject_inserts
from tests.support.provider import build_completion, encode_response

PRIVATE_TEXT = "private-label-text"
PRIVATE_HEADERS = {"User-Agent": "private-user-agent", "X-Forwarded-For": "203.0.113.77"}
LIFECYCLE_PATTERN = re.compile(
    r"INFO (Started|Waiting|Application|Uvicorn running|Retention job|Shutting|Finished)"
)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def run_uvicorn(production_environment, log_path):
    @asynccontextmanager
    async def run_uvicorn(*arguments):
        with run_server_process(
            ["uvicorn", *arguments], production_environment, log_path
        ) as server:
            async with httpx.AsyncClient(
                base_url=server.base_url, headers=PRIVATE_HEADERS, timeout=30
            ) as client:
                yield client

    return run_uvicorn


def read_request_log_lines(log_path):
    """Return the log without timestamps and without its startup and shutdown lines."""
    lines = [re.sub(r"^[\d-]+ [\d:,]+ ", "", line) for line in log_path.read_text().splitlines()]
    return [line for line in lines if not LIFECYCLE_PATTERN.match(line)]


async def test_serves_both_features_with_several_workers(run_uvicorn, engine):
    async with run_uvicorn("app.main:app", "--workers", "2") as client:
        transcription = (await post_ai_read(client)).json()["text"]
        await post_report(client, text=transcription)

    assert [report.text for report in read_reports(engine)] == ["米、乳糖/ビタミンC"]


def test_missing_settings_stop_the_server_instead_of_restarting_workers():
    process = subprocess.run(
        [sys.executable, "-m", "uvicorn", "app.main:app", "--workers", "2", "--port", "0"],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert "DATABASE_URL: Field required" in process.stderr


async def test_logs_no_successful_or_invalid_request_even_at_trace_level(run_uvicorn, log_path):
    async with run_uvicorn("app.main:app", "--access-log", "--log-level", "trace") as client:
        await post_ai_read(client)
        await post_report(client, text=PRIVATE_TEXT)
        await post_report(client, text=PRIVATE_TEXT * 2000)
        await post_report(client, image=PRIVATE_TEXT.encode())
        await client.get(f"/{PRIVATE_TEXT}?text={PRIVATE_TEXT}")
        await client.post(
            "/v1/reports",
            content=f"--b\r\n{PRIVATE_TEXT}\0",
            headers={"Content-Type": "multipart/form-data; boundary=b"},
        )

    assert read_request_log_lines(log_path) == []


async def test_logs_only_the_kind_of_each_failure(run_uvicorn, log_path, provider, engine):
    with reject_inserts(engine):
        async with run_uvicorn("app.main:app") as client:
            await post_report(client, text=PRIVATE_TEXT)
            for response in [
                encode_response({"error": {"message": PRIVATE_TEXT}}, 400),
                encode_response(build_completion(PRIVATE_TEXT, finish_reason="length")),
                encode_response(build_completion(finish_reason=PRIVATE_TEXT)),
            ]:
                provider.set_response(response)
                await post_ai_read(client)

    assert read_request_log_lines(log_path) == [
        "WARNING reports_unavailable: database operation failed with CheckViolation",
        "WARNING ai_unavailable: provider returned status_code=400",
        "WARNING ai_invalid_reply: finish_reason=length",
        "WARNING ai_invalid_reply: reply is not a chat completion",
    ]


async def test_logs_a_traceback_without_exception_messages(run_uvicorn, log_path):
    async with run_uvicorn("tests.support.failing_app:app") as client:
        await client.post("/fail", content=PRIVATE_TEXT)

    assert [line for line in read_request_log_lines(log_path) if not line.startswith("  ")] == [
        "ERROR Exception in ASGI application",
        "RuntimeError",
        "Caused by KeyError",
    ]
