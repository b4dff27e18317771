from functools import lru_cache

from sqlalchemy import ColumnElement, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from ritma.catalogue.class_filters import build_conditions, build_parameters
from ritma.catalogue.classes import select_class_items
from ritma.catalogue.models import ClassModel
from ritma.catalogue.schemas import ClassPage, ClassPageQuery
from ritma.core.pagination import Cursor
from ritma.core.rows import RowSelect, select_json_array
from ritma.core.schemas import ContentId, Timestamp


class ClassCursor(Cursor):
    published_at: Timestamp
    id: ContentId


@lru_cache(maxsize=256)
def select_class_page(base_url: str, *conditions: ColumnElement[bool]) -> RowSelect:
    newest_first = (ClassModel.published_at.desc(), ClassModel.id.desc())
    # Selecting the ids first lets PostgreSQL skip non-matching classes within the covering index.
    page_ids = (
        select(ClassModel.id)
        .where(*conditions)
        .order_by(*newest_first)
        .limit(bindparam("row_count"))
        .correlate(None)
    )
    is_on_page = ClassModel.id == any_(func.array(page_ids.scalar_subquery()))
    items = select_class_items(base_url).where(is_on_page).order_by(*newest_first)
    return select(select_json_array(items))


async def search_classes(
    connection: AsyncConnection, *, base_url: str, query: ClassPageQuery
) -> ClassPage:
    """Return one page of matching classes, newest first."""
    parameters = build_parameters(query) | {"row_count": query.limit + 1}
    if query.cursor is not None:
        cursor = ClassCursor.decode_text(query.cursor)
        parameters |= {"cursor_published_at": cursor.published_at, "cursor_id": cursor.id}
    conditions = await build_conditions(connection, parameters, query.q)
    rows = (await connection.scalars(select_class_page(base_url, *conditions), parameters)).one()
    items = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = ClassCursor.model_validate(items[-1]).encode_text()
    return ClassPage.model_validate({"items": items, "next_cursor": next_cursor})
