"""A transcriber for any provider of the OpenAI-compatible chat completions protocol."""

import json
from base64 import b64encode
from contextlib import aclosing

import httpx

from app.ai_read.prompt import TRANSCRIPTION_PROMPT
from app.ai_read.reply import parse_reply
from app.errors import ApiError, ErrorCode
from app.settings import AiProviderSettings

IMAGE_PLACEHOLDER = "<image>"


def build_body_template(settings: AiProviderSettings) -> bytes:
    """Serialize the request once. Base64 needs no JSON escaping, so it is inserted afterwards."""
    image_url = {"url": f"data:image/jpeg;base64,{IMAGE_PLACEHOLDER}", "detail": "high"}
    content = [
        {"type": "text", "text": TRANSCRIPTION_PROMPT},
        {"type": "image_url", "image_url": image_url},
    ]
    body: dict[str, object] = {
        "model": settings.ai_model,
        "messages": [{"role": "user", "content": content}],
        settings.ai_token_limit_parameter: settings.ai_token_limit,
    }
    if not settings.ai_omit_store_parameter:
        body["store"] = False
    return json.dumps(body).encode()


class ChatCompletionsTranscriber:
    def __init__(self, settings: AiProviderSettings) -> None:
        self._body_template = build_body_template(settings)
        self._url = httpx.URL(f"{str(settings.ai_base_url).rstrip('/')}/chat/completions")
        self._headers = {
            "Authorization": f"Bearer {settings.ai_api_key.get_secret_value()}",
            "Content-Type": "application/json",
            "User-Agent": "label-mikke-server",
        }
        # Unlike AsyncClient, the transport spends no CPU on cookies and redirects.
        # It has no timeout; LimitedTranscriber sets the deadline.
        self._transport = httpx.AsyncHTTPTransport(
            # No keep-alive: a stale connection would fail a call, which is never retried, and
            # the pool's work per request is quadratic in the number of idle connections.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
        )

    async def transcribe_image(self, jpeg: bytes) -> str:
        body = self._body_template.replace(IMAGE_PLACEHOLDER.encode(), b64encode(jpeg))
        request = httpx.Request("POST", self._url, headers=self._headers, content=body)
        try:
            async with aclosing(await self._transport.handle_async_request(request)) as response:
                await response.aread()
        except httpx.HTTPError as error:
            raise ApiError(
                ErrorCode.AI_UNAVAILABLE, f"provider request failed with {type(error).__name__}"
            ) from None
        if not response.is_success:
            # The error body is not reported, since a provider can quote the request in it.
            raise ApiError(
                ErrorCode.AI_UNAVAILABLE, f"provider returned status_code={response.status_code}"
            )
        return parse_reply(response.content)

    async def aclose(self) -> None:
        await self._transport.aclose()
