"""Accepts a chat completion only if it is a complete transcription."""

import re
from typing import Literal

from pydantic import BaseModel, JsonValue, ValidationError

from app.ai_read.prompt import NO_TEXT_REPLY
from app.errors import ApiError, ErrorCode
from app.uploads.form import MAX_TEXT_LENGTH

# A model that ignores NO_TEXT_REPLY refuses in prose, which the app would analyze as a label
# without allergens. No food label starts with an apology or says that it is unreadable.
PROSE_REFUSAL_PATTERN = re.compile(
    r"""
    ^\W*(?: sorry | unfortunately | I\ apologi[sz]e
          | I(?:\Wm|\ am)\ (?:sorry|unable|not\ able|afraid)
          | I\ (?:can\Wt|can\ ?not|couldn\Wt|could\ not|won\Wt|don\Wt)
          | (?:大変|誠に)?申し訳 | すみません | ごめんなさい | 残念ながら | 恐れ入りますが )
    | (?:読み取|判読|文字起こし|書き起こ)[^。\n]{0,12}ません
    """,
    re.IGNORECASE | re.VERBOSE,
)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: Literal["stop", "length", "content_filter", "tool_calls", "function_call"]


class ChatCompletion(BaseModel):
    choices: list[Choice] = []
    error: JsonValue = None


def parse_reply(body: bytes) -> str:
    """Return the transcription in a 2xx response body, or raise an `ApiError`."""
    choice = parse_first_choice(body)
    # A truncated ingredient list can lack the allergen statement at its end.
    if choice.finish_reason != "stop":
        raise ApiError(ErrorCode.AI_INVALID_REPLY, f"finish_reason={choice.finish_reason}")

    text = (choice.message.content or "").strip()
    if choice.message.refusal or PROSE_REFUSAL_PATTERN.search(text):
        raise ApiError(ErrorCode.AI_INVALID_REPLY, "reply is a refusal")
    if NO_TEXT_REPLY in text or not any(character.isalnum() for character in text):
        raise ApiError(ErrorCode.AI_INVALID_REPLY, "reply has no legible text")
    if len(text) > MAX_TEXT_LENGTH:
        raise ApiError(
            ErrorCode.AI_INVALID_REPLY,
            f"text_length={len(text)} exceeds max_text_length={MAX_TEXT_LENGTH}",
        )
    return text


def parse_first_choice(body: bytes) -> Choice:
    try:
        completion = ChatCompletion.model_validate_json(body)
    except ValidationError:
        raise ApiError(ErrorCode.AI_INVALID_REPLY, "reply is not a chat completion") from None
    if completion.error is not None:
        raise ApiError(ErrorCode.AI_UNAVAILABLE, "provider returned an error in a 2xx response")
    if not completion.choices:
        raise ApiError(ErrorCode.AI_INVALID_REPLY, "reply has no choices")
    return completion.choices[0]
