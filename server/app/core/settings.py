"""Typed settings, read from environment variables and an optional `.env` file."""

from pathlib import Path
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import AfterValidator, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"must be a random value of at least {MIN_SECRET_LENGTH} characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def validate_database_url(url: str) -> str:
    scheme = url.partition(":")[0]
    if scheme not in ("postgresql", "postgres"):
        raise ValueError(f"scheme must be postgresql, got {scheme!r}")
    return url


DatabaseUrl = Annotated[str, AfterValidator(validate_database_url)]
StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class DatabaseSettings(EnvironmentSettings):
    """The subset of settings that migrations and operator commands need."""

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    session_secret: StrongSecret
    feed_key: StrongSecret
    photo_directory: Path
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    trusted_proxies: str = "127.0.0.1"
    redis_url: str | None = None
    google_web_client_id: str | None = None
    google_ios_client_id: str | None = None
    apns_key_file: FilePath | None = None
    fcm_service_account_file: FilePath | None = None


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid setting."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = []
        for detail in error.errors():
            name = f"{prefix}{detail['loc'][0]}".upper()
            is_missing = detail["type"] == "missing"
            cause = "is not set" if is_missing else detail["msg"].removeprefix("Value error, ")
            lines.append(f"{name} {cause}")
        raise SystemExit("\n".join(lines)) from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
