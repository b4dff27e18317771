from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession


async def fetch_rows(
    database: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    parameters: Mapping[str, object] | None = None,
) -> list[dict[str, Any]]:
    """Return the rows of a column select as dictionaries, which Pydantic validates fastest.

    It bypasses the ORM's result loading, and so does not flush pending objects.
    """
    connection = await database.connection()
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
