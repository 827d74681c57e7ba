"""The real httpx transcriber, called through the route, against a provider on loopback."""

import asyncio
from base64 import b64encode
from contextlib import aclosing

import pytest

from app.ai_read.chat_completions import ChatCompletionsTranscriber
from app.settings import AiProviderSettings
from dev.server_process import find_free_port
from tests.support.api import create_client, get_error, post_ai_read
from tests.support.images import JPEG, create_exif, encode_image
from tests.support.provider import build_completion, encode_response


async def request_transcription(base_url, image=JPEG, timeout_seconds=15, **overrides):
    settings = AiProviderSettings(
        ai_base_url=base_url, ai_model="vision-model", ai_api_key="secret-api-key", **overrides
    )
    async with aclosing(ChatCompletionsTranscriber(settings)) as transcriber:
        client = create_client(transcriber, ai_timeout_seconds=timeout_seconds)
        return await post_ai_read(client, image=image)


def build_error(**fields):
    return {"error": {"message": "provider detail", "type": "error", "param": None, **fields}}


async def test_returns_the_transcription(provider):
    response = await request_transcription(provider.base_url)

    assert (response.status_code, response.json()) == (200, {"text": "米、乳糖/ビタミンC"})


@pytest.mark.parametrize("suffix", ["", "/"])
async def test_posts_under_the_base_url(provider, suffix):
    await request_transcription(provider.base_url + suffix)

    assert provider.requests[0].request_line == "POST /v1/chat/completions HTTP/1.1"


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Authorization", "Bearer secret-api-key"), ("Content-Type", "application/json")],
)
async def test_sends_header(provider, name, expected):
    await request_transcription(provider.base_url)

    assert provider.requests[0].headers[name] == expected


@pytest.mark.parametrize(
    ("settings", "expected"),
    [
        ({}, {"max_completion_tokens": 4096, "store": False}),
        ({"ai_omit_store_parameter": True}, {"max_completion_tokens": 4096}),
        (
            {"ai_token_limit_parameter": "max_tokens", "ai_token_limit": 900},
            {"max_tokens": 900, "store": False},
        ),
    ],
)
async def test_sends_only_the_configured_parameters(provider, settings, expected):
    await request_transcription(provider.base_url, **settings)

    body = provider.requests[0].body
    del body["messages"]
    assert body == {"model": "vision-model", **expected}


async def test_sends_the_image_without_metadata_as_a_data_url(provider):
    await request_transcription(provider.base_url, image=encode_image(exif=create_exif()))

    _, image_part = provider.requests[0].body["messages"][0]["content"]
    expected_url = f"data:image/jpeg;base64,{b64encode(JPEG).decode()}"
    assert image_part == {"type": "image_url", "image_url": {"url": expected_url, "detail": "high"}}


async def test_asks_to_mark_illegible_characters(provider):
    await request_transcription(provider.base_url)

    text_part, _ = provider.requests[0].body["messages"][0]["content"]
    assert "Write 〓 for each character that you cannot read. Never guess" in text_part["text"]


@pytest.mark.parametrize(
    "text",
    [
        "小〓粉、砂糖",
        "Ingredients: wheat flour, sugar",
        "米\n着色料は使用しておりません。",
        "りんご果汁\n申し訳ございませんが返品はご容赦ください。",
    ],
)
async def test_accepts_label_text_that_resembles_a_failure(provider, text):
    provider.set_response(encode_response(build_completion(text)))

    assert (await request_transcription(provider.base_url)).json() == {"text": text}


INVALID_REPLIES = {
    "truncated": build_completion(finish_reason="length"),
    "token limit spent on reasoning": build_completion("", finish_reason="length"),
    "filtered": build_completion(finish_reason="content_filter"),
    "tool call": build_completion(finish_reason="tool_calls"),
    "function call": build_completion(finish_reason="function_call"),
    "unknown finish reason": build_completion(finish_reason="error"),
    "null finish reason": build_completion(finish_reason=None),
    "refusal": build_completion(None, refusal="Declined."),
    "refusal with content": build_completion(refusal="Declined."),
    "English apology": build_completion("I\u2019m sorry, but I can\u2019t help with that."),
    "English refusal": build_completion("I cannot transcribe this image."),
    "Japanese apology": build_completion("申し訳ありませんが、お手伝いできません。"),
    "Japanese refusal": build_completion("この画像の文字は読み取ることができません。"),
    "no-text reply": build_completion("NO_TEXT"),
    "only illegible marks": build_completion("〓〓、〓"),
    "null content": build_completion(None),
    "empty content": build_completion(""),
    "whitespace content": build_completion(" \n\u3000"),
    "overlong content": build_completion("米" * 20_001),
    "non-string content": build_completion(["米"]),
    "lone surrogate": build_completion("米\ud800"),
    "no choices": {"choices": []},
    "no message": {"choices": [{"finish_reason": "stop"}]},
    "empty object": {},
    "array": [],
    "HTML": b"<html>Sign in</html>",
    "invalid UTF-8": b"\xff\xfe",
    "empty body": b"",
}


@pytest.mark.parametrize("name", INVALID_REPLIES)
async def test_rejects_an_invalid_reply(provider, name):
    provider.set_response(encode_response(INVALID_REPLIES[name]))

    assert get_error(await request_transcription(provider.base_url)) == (502, "ai_invalid_reply")


PROVIDER_FAILURES = {
    "error in a 200": encode_response(build_error(code=502)),
    "error beside choices": encode_response(build_completion() | build_error(code=502)),
    "redirect": encode_response(b"", 307, "Location: /v1/chat/completions"),
    "array error body": encode_response([build_error(code=400)], 400),
    "filtered input": encode_response(build_error(code="content_filter"), 400),
    "invalid key": encode_response(build_error(code="invalid_api_key"), 401),
    "no credit": encode_response(build_error(code=402), 402),
    "request timeout": encode_response(build_error(), 408),
    "conflict": encode_response(build_error(), 409),
    "unknown parameter": encode_response({"detail": [{"type": "extra_forbidden"}]}, 422),
    "rate limit": encode_response(build_error(code="rate_limit_exceeded"), 429, "Retry-After: 0"),
    "exhausted quota": encode_response(build_error(type="insufficient_quota"), 429),
    "server error": encode_response(build_error(), 500),
    "gateway page": encode_response(b"<html>Bad gateway</html>", 502),
    "overloaded": encode_response(build_error(), 503),
    "closed before the response": b"",
    "closed inside the body": encode_response(build_completion())[:-10],
    "not HTTP": b"unexpected bytes\r\n\r\n",
    "corrupt gzip": encode_response(b"not gzip", 200, "Content-Encoding: gzip"),
}


@pytest.mark.parametrize("name", PROVIDER_FAILURES)
async def test_reports_a_provider_failure(provider, name):
    provider.set_response(PROVIDER_FAILURES[name])

    assert get_error(await request_transcription(provider.base_url)) == (503, "ai_unavailable")


@pytest.mark.parametrize("name", PROVIDER_FAILURES)
async def test_does_not_retry_a_provider_failure(provider, name):
    provider.set_response(PROVIDER_FAILURES[name])

    await request_transcription(provider.base_url)

    assert len(provider.requests) == 1


async def test_reports_a_refused_connection():
    response = await request_transcription(f"http://127.0.0.1:{find_free_port()}")

    assert get_error(response) == (503, "ai_unavailable")


async def test_does_not_relay_the_provider_error_body(provider):
    provider.set_response(PROVIDER_FAILURES["invalid key"])

    response = await request_transcription(provider.base_url)

    assert response.json()["message"] == "provider returned status_code=401"


async def send_nothing(reader, _writer):
    await reader.read()


async def send_one_byte_at_a_time(_reader, writer):
    for byte in encode_response(build_completion()):
        writer.write(bytes([byte]))
        await writer.drain()
        await asyncio.sleep(0.05)


@pytest.mark.parametrize("send_response", [send_nothing, send_one_byte_at_a_time])
async def test_applies_one_deadline_to_the_whole_call(provider, send_response):
    provider.send_response = send_response

    response = await request_transcription(provider.base_url, timeout_seconds=0.5)

    assert get_error(response) == (504, "ai_timeout")
