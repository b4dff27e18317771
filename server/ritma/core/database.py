import select
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from pydantic_core import from_json
from sqlalchemy import DateTime, Engine, Enum, MetaData, NullPool, create_engine, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from ritma.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# The app waits 10 seconds for a response, so a longer wait for a pooled connection is useless.
POOL_TIMEOUT_SECONDS = 8
CONNECTION_OPTIONS = (
    "-c timezone=UTC"
    # A threshold of 0.4 lets "yoag" match "yoga".
    " -c pg_trgm.word_similarity_threshold=0.4"
    # The default of 4 models a spinning disk, and makes counts ignore the covering index.
    " -c random_page_cost=1.1"
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class ExpiringModel(Base):
    """Base class for rows that the cleanup task deletes after `expires_at`."""

    __abstract__ = True

    expires_at: Mapped[datetime] = mapped_column(index=True)


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace `connection` if the database closed it, as it does in a restart.

    An idle connection's socket is readable only then, so this saves `pool_pre_ping`'s round trip.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError


def create_api_engine(
    settings: Settings, *, isolation_level: IsolationLevel = "READ COMMITTED"
) -> AsyncEngine:
    engine = create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        json_deserializer=from_json,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": CONNECTION_OPTIONS},
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def create_task_engine(database_url: str) -> Engine:
    """Return a synchronous engine without a pool, which is safe in forked worker processes."""
    return create_engine(
        database_url,
        poolclass=NullPool,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def check_database_or_exit(database_url: str) -> None:
    """Exit with one line if no connection to `database_url` can be opened."""
    try:
        create_task_engine(database_url).connect().close()
    except OperationalError as error:
        address = make_url(database_url).set(drivername="postgresql")
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to {address} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL in the environment or server/.env."
        ) from None
