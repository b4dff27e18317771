"""The class list. Each combination of filters has one statement, which is built only once."""

from functools import lru_cache

from sqlalchemy import ColumnElement, Integer, Text, any_, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.catalogue.classes import select_class_items
from ritma.catalogue.models import ClassModel
from ritma.catalogue.schemas import ClassFilters, ClassPage, ClassPageQuery, DurationBand
from ritma.core.pagination import Cursor
from ritma.core.rows import RowSelect, fetch_rows
from ritma.core.schemas import ContentId, Timestamp
from ritma.core.search import build_search_conditions, load_spellings

TEXT_ARRAY = ARRAY(Text)
INTEGER_ARRAY = ARRAY(Integer)

IS_LISTED = ClassModel.is_listed()
# A condition applies when the parameter that is its key is present.
CONDITIONS: dict[str, ColumnElement[bool]] = {
    "discipline": ClassModel.discipline_id == any_(bindparam("discipline", type_=TEXT_ARRAY)),
    "intensity": ClassModel.intensity == any_(bindparam("intensity", type_=INTEGER_ARRAY)),
    "level": ClassModel.level == any_(bindparam("level", type_=TEXT_ARRAY)),
    "place": ClassModel.place == any_(bindparam("place", type_=TEXT_ARRAY)),
    "durations": ClassModel.duration_min == any_(bindparam("durations", type_=INTEGER_ARRAY)),
    "min_duration": ClassModel.duration_min >= bindparam("min_duration"),
    "max_duration": ClassModel.duration_min <= bindparam("max_duration"),
    "equipment": ClassModel.equipment.overlap(bindparam("equipment")),
    "optional_equipment": (
        ClassModel.equipment.overlap(bindparam("optional_equipment")) | (ClassModel.equipment == [])
    ),
    "coach_id": ClassModel.coach_id == bindparam("coach_id"),
    "published_after": ClassModel.published_at > bindparam("published_after"),
    "cursor_id": (
        tuple_(ClassModel.published_at, ClassModel.id)
        < tuple_(bindparam("cursor_published_at"), bindparam("cursor_id"))
    ),
}


class ClassCursor(Cursor):
    published_at: Timestamp
    id: ContentId


def list_durations(bands: list[DurationBand]) -> list[int]:
    durations: list[int] = []
    for band in set(bands):
        min_duration, max_duration = map(int, band.split("-"))
        durations.extend(range(min_duration, max_duration + 1))
    return durations


def build_parameters(filters: ClassFilters) -> dict[str, object]:
    """Return the parameters of the `CONDITIONS` that `filters` selects."""
    parameters = {
        name: value for name, value in filters if name in CONDITIONS and value not in (None, [])
    }
    if filters.duration_band:
        parameters["durations"] = list_durations(filters.duration_band)
    if "none" in filters.equipment:
        del parameters["equipment"]
        parameters["optional_equipment"] = [item for item in filters.equipment if item != "none"]
    return parameters


async def build_conditions(
    database: AsyncSession, parameters: dict[str, object], search_query: str
) -> list[ColumnElement[bool]]:
    spellings = await load_spellings(database, ClassModel.search_text, search_query)
    return [
        IS_LISTED,
        *(CONDITIONS[name] for name in parameters if name in CONDITIONS),
        *build_search_conditions(ClassModel.search_text, spellings),
    ]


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
    return select_class_items(base_url).where(is_on_page).order_by(*newest_first)


async def search_classes(
    database: AsyncSession, *, base_url: str, query: ClassPageQuery
) -> ClassPage:
    """Return one page of matching classes, newest first."""
    parameters = build_parameters(query) | {"row_count": query.limit + 1}
    if query.cursor is not None:
        cursor = ClassCursor.decode_text(query.cursor)
        parameters |= {"cursor_published_at": cursor.published_at, "cursor_id": cursor.id}
    conditions = await build_conditions(database, parameters, query.q)
    rows = await fetch_rows(database, select_class_page(base_url, *conditions), parameters)
    items = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = ClassCursor.model_validate(items[-1]).encode_text()
    return ClassPage.model_validate({"items": items, "next_cursor": next_cursor})


async def count_matching_classes(database: AsyncSession, filters: ClassFilters) -> int:
    parameters = build_parameters(filters)
    conditions = await build_conditions(database, parameters, filters.q)
    return (await database.scalars(select(func.count()).where(*conditions), parameters)).one()
