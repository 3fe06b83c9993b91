"""Configuration, read from environment variables and then from server/.env."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    BeforeValidator,
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent


def split_comma_separated(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(default="postgresql:///mynah", pattern=r"^postgres(ql)?://")
    # Signs every token. Changing it invalidates the tokens that phones hold.
    signing_key: SecretStr = Field(min_length=32)
    # The browser origins that may call the API. The phone app needs none.
    cors_origins: CommaSeparatedList = []
    # The addresses or networks of the reverse proxies whose X-Forwarded-For header is trusted.
    trusted_proxies: CommaSeparatedList = []
    # The base of short links. Defaults to the address at which the request arrived.
    public_url: HttpUrl | None = None
    # Scales every rate limit.
    rate_limit_multiplier: PositiveFloat = 1

    # Outside the project by default, because Metro serves the project's files.
    media_directory: Path = Path.home() / ".local/share/mynah/media"
    # The base of published sites' addresses. Defaults to `public_url`.
    sites_base_url: HttpUrl | None = None
    sites_quota_megabytes: PositiveInt = 10_240

    # Holds the `asn` and `dbip-city-mmdb` packages.
    geolocation_directory: Path = SERVER_DIRECTORY.parent / "node_modules/@ip-location-db"

    translation_model_directory: Path = SERVER_DIRECTORY / "data/translation-models"
    translation_download_url: HttpUrl = HttpUrl(
        "https://firefox-settings-attachments.cdn.mozilla.net"
    )
    # The process count and queue size are per API worker, and the cache size is per process.
    translation_process_count: PositiveInt = 2
    translation_queue_size: NonNegativeInt = 16
    translation_model_cache_size: int = Field(default=4, ge=2)
    translation_timeout_seconds: PositiveFloat = 18

    # An OpenAI-compatible server. Without it, this server has no enhanced replies.
    chat_model_url: HttpUrl | None = None
    chat_model_name: str = "default"
    chat_model_api_key: SecretStr | None = None
    chat_model_timeout_seconds: PositiveFloat = 8

    # Defaults to the PostgreSQL database.
    job_broker_url: SecretStr | None = None
    # Mail is sent only when both `smtp_host` and `operator_email` are set.
    operator_email: str | None = None
    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # Defaults to `operator_email`.
    smtp_sender: str | None = None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]


async def get_public_url(connection: HTTPConnection, settings: SettingsDependency) -> str:
    """Return the API's public address, with no trailing slash."""
    return str(settings.public_url or connection.base_url).rstrip("/")


PublicUrlDependency = Annotated[str, Depends(get_public_url)]
