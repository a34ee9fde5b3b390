"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # hide_input_in_errors keeps secrets out of the message that stops the start.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class S3Settings(EnvironmentSettings):
    """Read only if MEDIA_S3_URL is set."""

    AWS_ACCESS_KEY_ID: str
    AWS_SECRET_ACCESS_KEY: SecretStr
    AWS_REGION: str = "us-east-1"
    AWS_ENDPOINT_URL: HttpUrl | None = None


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    DATABASE_URL: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    JWT_SECRET: SecretStr = Field(min_length=32)
    SMTP_HOST: str
    SMTP_PORT: PositiveInt | None = None
    SMTP_USERNAME: str | None = None
    SMTP_PASSWORD: SecretStr | None = None
    # Unset, it is "tls" on port 465 and "starttls" on any other.
    SMTP_SECURITY: Literal["starttls", "tls", "none"] | None = None
    MAIL_FROM: str
    MEDIA_DIRECTORY: Path | None = None
    MEDIA_S3_URL: str | None = Field(default=None, pattern=r"^s3://[^/]+")
    MEDIA_QUOTA_BYTES: PositiveInt = 10 * 1024**3
    PUSH_RELAY_URL: HttpUrl | None = None
    # The bundle identifier of the iOS app.
    PUSH_APNS_TOPIC: str = "app.twinleaf"
    IP_RATE_LIMIT_PER_HOUR: PositiveInt = 120
    # Shown on the public privacy page.
    OPERATOR_NAME: str | None = None
    OPERATOR_CONTACT: str | None = None
