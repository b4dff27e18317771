"""Reads that return plain rows, because ORM entities cost several times as much to load."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

RowSelect = Select[*tuple[Any, ...]]


async def fetch_rows(
    database: AsyncSession | AsyncConnection,
    statement: RowSelect,
    parameters: Mapping[str, object] | None = None,
) -> list[dict[str, Any]]:
    """Return the rows of a column select as dictionaries, which Pydantic validates fastest.

    It bypasses the ORM's result loading, and so does not flush pending objects.
    """
    connection = await database.connection() if isinstance(database, AsyncSession) else database
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def select_json_object(statement: RowSelect) -> ColumnElement[Any]:
    """Return a column with the only row of `statement` as a JSON object, or with NULL."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


def select_json_array(statement: RowSelect) -> ColumnElement[Any]:
    """Return a column with the rows of `statement`, in order, as a JSON array of objects.

    The driver decodes one JSON value faster than the same data as rows and columns.
    """
    return func.to_json(func.array(select(statement.subquery().table_valued()).scalar_subquery()))
