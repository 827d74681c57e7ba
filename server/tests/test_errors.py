from unittest.mock import AsyncMock

from app.application import create_api
from app.errors import STATUS_CODES, ErrorCode
from tests.support.api import create_client, get_error, post_ai_read


async def test_an_unknown_path_has_the_error_shape():
    assert get_error(await create_client().get("/v1/unknown")) == (404, "not_found")


async def test_reports_cannot_be_listed():
    assert get_error(await create_client().get("/v1/reports")) == (405, "method_not_allowed")


async def test_an_unexpected_exception_returns_no_detail():
    transcriber = AsyncMock()
    transcriber.transcribe_image.side_effect = ValueError("小麦粉")

    response = await post_ai_read(create_client(transcriber))

    assert response.json() == {"code": "internal_error", "message": "unexpected server error"}


def test_every_error_code_has_a_status_code():
    assert set(ErrorCode) - STATUS_CODES.keys() == set()


def test_openapi_documents_one_error_schema():
    schema_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in create_api().openapi()["paths"].values()
        for operation in operations.values()
        for status_code, response in operation["responses"].items()
        if int(status_code) >= 400
    }

    assert schema_references == {"#/components/schemas/ErrorResponse"}
