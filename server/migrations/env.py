from alembic import context
from sqlalchemy import NullPool, create_engine

from ritma.core.database import check_database_or_exit
from ritma.models import metadata
from ritma.settings import DatabaseSettings


def include_name(name: str | None, object_type: str, _: object) -> bool:
    """Exclude the tables that Celery's SQLAlchemy broker creates."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or DatabaseSettings.load_or_exit().database_url
    )
    check_database_or_exit(database_url)
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        context.configure(
            connection=connection, target_metadata=metadata, include_name=include_name
        )
        context.run_migrations()


run_migrations()
