from datetime import UTC, datetime
from typing import Any, TypeVar

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from ritma.core.database import Base


class LatestWriteModel(Base):
    """Base class for rows whose conflicts are resolved by the later `updated_at`."""

    __abstract__ = True

    updated_at: Mapped[datetime]


Model = TypeVar("Model", bound=LatestWriteModel)


async def save_latest_write(
    database: AsyncSession, model: type[Model], *, key: dict[str, Any], values: dict[str, Any]
) -> Model:
    """Upsert `values` at `key` unless the stored row is newer, and return the stored row.

    `values["updated_at"]` is capped at the server's time, so a device clock that is set to the
    future cannot block later writes.
    """
    values = values | {"updated_at": min(values["updated_at"], datetime.now(UTC))}
    await database.execute(
        insert(model)
        .values(key | values)
        .on_conflict_do_update(
            index_elements=list(key), set_=values, where=model.updated_at <= values["updated_at"]
        )
    )
    return await database.get_one(model, key)
