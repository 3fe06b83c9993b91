"""Configuration, read from environment variables and then from server/.env."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import BeforeValidator, Field, SecretStr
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


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
