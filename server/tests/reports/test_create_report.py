import asyncio
from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID

import pytest
import time_machine

from tests.support.api import create_client, get_error, post_report
from tests.support.database import read_reports
from tests.support.images import JPEG, create_exif, encode_image


@pytest.fixture
def client(store):
    return create_client(store=store)


async def test_commits_the_report_before_responding(client, engine):
    with time_machine.travel(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False):
        response = await post_report(client, text="小麦粉/乳化剤", dictionaryVersion="2027.01")

    assert [asdict(report) for report in read_reports(engine)] == [
        {
            "id": UUID(response.json()["id"]),
            "crop_image": JPEG,
            "text": "小麦粉/乳化剤",
            "dictionary_version": "2027.01",
            "created_at": datetime(2027, 1, 9, 12, tzinfo=UTC),
        }
    ]


async def test_returns_201(client):
    assert (await post_report(client)).status_code == 201


async def test_returns_a_random_uuid(client):
    assert UUID((await post_report(client)).json()["id"]).version == 4


async def test_stores_the_image_without_metadata(client, engine):
    await post_report(client, image=encode_image(exif=create_exif(), comment="owner name"))

    assert read_reports(engine)[0].crop_image == JPEG


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("", "", id="empty"),
        pytest.param("小\0麦", "小麦", id="NUL"),
        pytest.param(" ｶﾗﾒﾙ\t🥛\n", " ｶﾗﾒﾙ\t🥛\n", id="whitespace and width"),
        pytest.param("'); DROP TABLE reports; %s", "'); DROP TABLE reports; %s", id="SQL"),
        pytest.param("𩸽" * 20_000, "𩸽" * 20_000, id="four-byte characters at the limit"),
        pytest.param("米\r\n" * 10_000, "米\n" * 10_000, id="CRLF at the limit"),
    ],
)
async def test_stores_the_text(client, engine, text, expected):
    await post_report(client, text=text)

    assert read_reports(engine)[0].text == expected


async def test_rejects_overlong_text_without_echoing_it(client):
    response = await post_report(client, text="米" * 20_001)

    assert response.json() == {
        "code": "invalid_request",
        "message": "text: String should have at most 20000 characters",
    }


async def test_rejects_a_missing_text_field(client):
    assert get_error(await post_report(client, text=None)) == (422, "invalid_request")


async def test_rejects_text_that_decodes_to_a_lone_surrogate(client):
    headers = {"Content-Type": "multipart/form-data; boundary=separator; charset=utf-7"}

    response = await post_report(client, text="+2AA-", headers=headers)

    assert get_error(response) == (422, "invalid_request")


async def test_stores_nothing_for_an_invalid_image(client, engine):
    await post_report(client, image=JPEG[:-100])

    assert read_reports(engine) == []


async def test_stores_more_concurrent_reports_than_the_pool_has_connections(client, engine):
    await asyncio.gather(*(post_report(client) for _ in range(25)))

    assert len(read_reports(engine)) == 25
