"""A transcriber for any provider of the OpenAI-compatible chat completions protocol."""

from base64 import b64encode

import httpx

from app.ai_read.prompt import TRANSCRIPTION_PROMPT
from app.ai_read.reply import parse_reply
from app.errors import ApiError, ErrorCode
from app.settings import AiProviderSettings


class ChatCompletionsTranscriber:
    def __init__(self, settings: AiProviderSettings) -> None:
        self._settings = settings
        self._client = httpx.AsyncClient(
            base_url=str(settings.ai_base_url),
            headers={"Authorization": f"Bearer {settings.ai_api_key.get_secret_value()}"},
            # LimitedTranscriber bounds both. httpx's own timeout restarts with every chunk.
            timeout=None,
            limits=httpx.Limits(max_connections=None),
        )

    async def transcribe_image(self, jpeg: bytes) -> str:
        try:
            response = await self._client.post("chat/completions", json=self._build_body(jpeg))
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
        await self._client.aclose()

    def _build_body(self, jpeg: bytes) -> dict[str, object]:
        data_url = f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"
        content = [
            {"type": "text", "text": TRANSCRIPTION_PROMPT},
            {"type": "image_url", "image_url": {"url": data_url, "detail": "high"}},
        ]
        body: dict[str, object] = {
            "model": self._settings.ai_model,
            "messages": [{"role": "user", "content": content}],
            self._settings.ai_token_limit_parameter: self._settings.ai_token_limit,
        }
        if not self._settings.ai_omit_store_parameter:
            body["store"] = False
        return body
