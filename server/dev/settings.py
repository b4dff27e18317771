from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator
from sqlalchemy import make_url

from ritma.settings import Settings

CACHE_DIRECTORY = Path(__file__).parent.parent / ".cache"


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/ritma_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-for-ritma")
    public_url: str = "http://localhost:8000"
    broker_url: str = ""
    media_directory: Path = CACHE_DIRECTORY / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 8025
    smtp_require_tls: bool = False
    mail_sender: str = "Ritma <hello@ritma.example>"
    app_url: str = "http://localhost:8081/"
    email_links_per_ip_per_hour: int = 1000

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_reload: bool = True
    # Replaces the database in `database_url`, so that tests use their own on the same server.
    database_name: str | None = None

    @model_validator(mode="after")
    def derive_urls(self) -> Self:
        if self.database_name is not None:
            self.database_url = replace_database_name(self.database_url, self.database_name)
        self.broker_url = self.broker_url or f"sqla+{self.database_url}"
        return self


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)
