import httpx
import pytest

from dev.application import create_dev_app
from dev.report_store import InMemoryReportStore
from dev.server_process import run_server_process
from dev.settings import DevSettings
from tests.support.api import (
    create_app_client,
    create_client,
    get_error,
    post_ai_read,
    post_report,
)
from tests.support.database import read_reports


def create_dev_client(**overrides):
    settings = DevSettings(dev_ai_read_delay_seconds=0, **overrides)
    return create_app_client(create_dev_app(settings, InMemoryReportStore()))


async def get_allowed_origin(client, origin):
    response = await post_ai_read(client, headers={"Origin": origin})
    return response.headers.get("Access-Control-Allow-Origin")


async def test_ai_read_returns_the_fixed_text():
    assert (await post_ai_read(create_dev_client())).json() == {"text": "砂糖、小麦粉/乳化剤"}


@pytest.mark.parametrize(
    ("modes", "post_request", "expected"),
    [
        ({"aiReadMode": "unavailable"}, post_ai_read, (503, "ai_unavailable")),
        ({"aiReadMode": "timeout"}, post_ai_read, (504, "ai_timeout")),
        ({"reportStoreMode": "unavailable"}, post_report, (503, "reports_unavailable")),
    ],
)
async def test_switches_a_mode_at_run_time(modes, post_request, expected):
    client = create_dev_client(ai_timeout_seconds=0.5)

    await client.patch("/dev/state", json=modes)

    assert get_error(await post_request(client)) == expected


@pytest.mark.parametrize(
    ("variable_name", "post_request"),
    [("DEV_AI_READ_MODE", post_ai_read), ("DEV_REPORT_STORE_MODE", post_report)],
)
async def test_reads_a_mode_from_the_environment(monkeypatch, variable_name, post_request):
    monkeypatch.setenv(variable_name, "unavailable")

    assert (await post_request(create_dev_client())).status_code == 503


async def test_rejects_an_unknown_mode():
    response = await create_dev_client().patch("/dev/state", json={"aiReadMode": "slow"})

    assert get_error(response) == (422, "invalid_request")


async def test_counts_ai_calls_and_reports():
    client = create_dev_client()
    await post_ai_read(client)
    await post_report(client)
    await post_report(client)

    assert (await client.get("/dev/state")).json() == {
        "aiReadMode": "success",
        "reportStoreMode": "success",
        "aiCallCount": 1,
        "reportCount": 2,
    }


@pytest.mark.parametrize("origin", ["http://localhost:8081", "http://127.0.0.1:19006"])
async def test_allows_the_preview_origin(origin):
    assert await get_allowed_origin(create_dev_client(), origin) == origin


@pytest.mark.parametrize("origin", ["https://example.com", "http://localhost.example.com"])
async def test_allows_no_other_origin(origin):
    assert await get_allowed_origin(create_dev_client(), origin) is None


async def test_production_does_not_allow_the_preview_origin():
    assert await get_allowed_origin(create_client(), "http://localhost:8081") is None


async def test_production_has_no_dev_route():
    assert (await create_client().get("/dev/state")).status_code == 404


def test_names_its_address_and_stand_ins_at_startup(tmp_path):
    with run_server_process(["dev"], {}, tmp_path / "log") as server:
        lines = (tmp_path / "log").read_text().splitlines()

    assert [line.split(" INFO ")[1] for line in lines[:3]] == [
        f"Label Mikke dev server: {server.base_url}",
        "AI read: fixed-text stand-in, mode=success",
        "Reports: in-memory stand-in (set DATABASE_URL to use PostgreSQL)",
    ]


async def test_stores_reports_in_postgresql_when_database_url_is_set(engine, tmp_path):
    environment = {"DATABASE_URL": engine.url.render_as_string(hide_password=False)}

    with run_server_process(["dev"], environment, tmp_path / "log") as server:
        async with httpx.AsyncClient(base_url=server.base_url, timeout=30) as client:
            await post_report(client, text="米")

    assert [report.text for report in read_reports(engine)] == ["米"]
