import asyncio
from pathlib import Path

from alembic import command
from alembic.config import Config
from kombu import Connection
from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from dev.seed.runner import seed_database
from dev.settings import replace_database_name
from ritma.core.database import check_database_or_exit
from ritma.jobs.celery_app import QUEUE_NAMES
from ritma.settings import Settings

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_maintenance_engine(database_url: str) -> Engine:
    """Return an autocommit engine for the `postgres` database on the server of `database_url`."""
    maintenance_url = replace_database_name(database_url, "postgres")
    check_database_or_exit(maintenance_url)
    return create_engine(maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def drop_database(database_url: str) -> None:
    with create_maintenance_engine(database_url).connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_database(database_url: str, *, drop_existing: bool) -> None:
    if drop_existing:
        drop_database(database_url)
    database_name = get_database_name(database_url)
    with create_maintenance_engine(database_url).connect() as connection:
        if database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def create_broker_tables(broker_url: str) -> None:
    """Create the broker's tables and queues before two processes can race to do so."""
    with Connection(broker_url) as connection:
        for queue_name in QUEUE_NAMES:
            connection.SimpleQueue(queue_name).close()


def prepare_database(settings: Settings, *, drop_existing: bool) -> None:
    create_database(settings.database_url, drop_existing=drop_existing)
    command.upgrade(create_alembic_config(settings.database_url), "head")
    create_broker_tables(settings.broker_url)
    asyncio.run(seed_database(settings))
