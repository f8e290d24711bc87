"""Settings, read from environment variables."""

from collections.abc import Mapping

import click
import limits
from pydantic import BaseModel, ConfigDict, NonNegativeInt, ValidationError, field_validator
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg2")
DATABASE_URL_FORMAT = "postgresql://user:password@host:5432/database"


class ConfigurationError(click.ClickException, RuntimeError):
    """A missing or invalid setting.

    The `flask` command prints a ClickException without a traceback; gunicorn does the same for
    a RuntimeError.
    """


class Settings(BaseModel):
    """Each field is read from the environment variable of the same name in uppercase."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    database_url: str
    cors_origins: list[str] = []
    write_rate_limit: str = "120/minute"
    rate_limit_storage_url: str = "memory://"
    trusted_proxy_count: NonNegativeInt = 0

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            scheme = make_url(database_url).drivername
        except (ArgumentError, ValueError):
            # The value is left out of the message because it can contain a password.
            raise ValueError(f"must have the format {DATABASE_URL_FORMAT}") from None
        if scheme not in POSTGRESQL_SCHEMES:
            raise ValueError(f"must have the scheme postgresql, got {scheme}")
        return database_url

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @field_validator("write_rate_limit")
    @classmethod
    def validate_write_rate_limit(cls, write_rate_limit: str) -> str:
        try:
            limits.parse_many(write_rate_limit)
        except ValueError:
            raise ValueError(f"must have the format 120/minute, got {write_rate_limit}") from None
        return write_rate_limit


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Read the settings from `environment`. An empty variable counts as unset."""
    values = {
        field: value for field in Settings.model_fields if (value := environment.get(field.upper()))
    }
    if "database_url" not in values:
        raise ConfigurationError(f"DATABASE_URL is not set; its format is {DATABASE_URL_FORMAT}")
    try:
        return Settings.model_validate(values)
    except ValidationError as error:
        messages = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg'].removeprefix('Value error, ')}"
            for detail in error.errors()
        ]
        raise ConfigurationError("; ".join(messages)) from None
