from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


class EnvironmentSettings(BaseSettings):
    """Base class for settings that are read from environment variables and `server/.env`."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    @classmethod
    def load_or_exit(cls) -> Self:
        """Return the settings, or exit with one line that names each invalid variable."""
        try:
            return cls()
        except ValidationError as error:
            problems = ", ".join(
                f"{str(problem['loc'][0]).upper()} ({problem['msg']})" for problem in error.errors()
            )
            raise SystemExit(f"Set these in the environment or server/.env: {problems}.") from None


class DatabaseSettings(EnvironmentSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, url: str) -> str:
        scheme, _, address = url.partition("://")
        if scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
            raise ValueError("must start with postgresql://")
        return f"postgresql+psycopg://{address}"


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+/?$")
    broker_url: str
    media_directory: Path
    database_pool_size: int = Field(default=10, ge=1)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    tv_directory: Path = REPOSITORY_DIRECTORY / "dist" / "tv"

    max_video_upload_mb: int = Field(default=20_000, ge=1)
    # An internal nginx location that maps to `<media_directory>/videos/`.
    video_accel_location: str | None = Field(default=None, pattern=r"^/[\w/-]+$")

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_require_tls: bool = True
    mail_sender: str

    app_url: str = "ritma://"
    app_identifier: str = "app.ritma"
    apple_team_id: str | None = None
    android_certificate_fingerprint: str | None = None

    email_links_per_address_per_hour: int = 5
    email_links_per_ip_per_hour: int = 30

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")
