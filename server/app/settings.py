"""Settings, each read from the environment variable of the same name in upper case."""

import logging
from typing import Annotated, Literal, TypeVar

from pydantic import (
    Field,
    HttpUrl,
    PlainValidator,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

logger = logging.getLogger(__name__)

APP_REQUEST_TIMEOUT_SECONDS = 20
# On any other exit code, uvicorn restarts the worker indefinitely.
STARTUP_FAILURE_EXIT_CODE = 3


def parse_database_url(value: str) -> URL:
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        # SQLAlchemy's message can quote a part of the password.
        raise ValueError("expected a postgresql:// URL") from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ValueError(f"expected a postgresql:// URL, got scheme={url.drivername}")
    return url.set(drivername="postgresql+psycopg")


DatabaseUrl = Annotated[URL, PlainValidator(parse_database_url)]
TimeoutSeconds = Annotated[float, Field(gt=0, lt=APP_REQUEST_TIMEOUT_SECONDS)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        enable_decoding=False, env_ignore_empty=True, str_strip_whitespace=True
    )


class LimitSettings(EnvironmentSettings):
    rate_limit_per_minute: PositiveInt = 120
    upload_timeout_seconds: float = Field(default=30, gt=0)
    # One client gets a quarter, which must hold the largest body.
    upload_memory_mebibytes: int = Field(default=32, ge=20)
    ai_timeout_seconds: TimeoutSeconds = 15
    ai_max_concurrent_calls: PositiveInt = 16
    ai_max_daily_calls: PositiveInt = 2_000


class AiProviderSettings(EnvironmentSettings):
    ai_base_url: HttpUrl
    ai_model: str = Field(min_length=1)
    ai_api_key: SecretStr = Field(min_length=1)
    ai_token_limit: PositiveInt = 4_096
    ai_token_limit_parameter: Literal["max_completion_tokens", "max_tokens"] = (
        "max_completion_tokens"
    )
    ai_omit_store_parameter: bool = False


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl
    database_timeout_seconds: TimeoutSeconds = 5


class ProductionSettings(LimitSettings, AiProviderSettings, DatabaseSettings):
    # uvicorn applies this variable; it is declared here only to be validated.
    forwarded_allow_ips: str | None = None

    @field_validator("forwarded_allow_ips")
    @classmethod
    def reject_wildcard(cls, value: str | None) -> str | None:
        if value == "*":
            raise ValueError(
                "'*' lets a client forge X-Forwarded-For; list the proxies' addresses or networks"
            )
        return value


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit naming each invalid variable without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            variable_name = str(detail["loc"][0]).upper()
            logger.error("Environment variable %s: %s", variable_name, detail["msg"])
        raise SystemExit(STARTUP_FAILURE_EXIT_CODE) from None
