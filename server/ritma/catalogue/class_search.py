from sqlalchemy import ColumnElement, func, literal, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.catalogue.classes import select_class_items
from ritma.catalogue.models import ClassModel
from ritma.catalogue.schemas import ClassFilters, ClassItem, ClassPage, ClassPageQuery, DurationBand
from ritma.core.pagination import Cursor
from ritma.core.schemas import ContentId, Timestamp
from ritma.core.search import build_search_condition


class ClassCursor(Cursor):
    published_at: Timestamp
    id: ContentId


def build_duration_condition(band: DurationBand) -> ColumnElement[bool]:
    min_duration, max_duration = band.split("-")
    return ClassModel.duration_min.between(int(min_duration), int(max_duration))


def build_equipment_condition(equipment: list[str]) -> ColumnElement[bool]:
    uses_any = ClassModel.equipment.overlap(equipment)
    return or_(uses_any, ClassModel.equipment == []) if "none" in equipment else uses_any


async def build_conditions(
    database: AsyncSession, filters: ClassFilters
) -> list[ColumnElement[bool]]:
    conditions = [ClassModel.is_listed()]
    if filters.q:
        conditions.append(await build_search_condition(database, ClassModel.search_text, filters.q))
    if filters.discipline:
        conditions.append(ClassModel.discipline_id.in_(filters.discipline))
    if filters.intensity:
        conditions.append(ClassModel.intensity.in_(filters.intensity))
    if filters.level:
        conditions.append(ClassModel.level.in_(filters.level))
    if filters.place:
        conditions.append(ClassModel.place.in_(filters.place))
    if filters.duration_band:
        conditions.append(or_(*map(build_duration_condition, set(filters.duration_band))))
    if filters.min_duration is not None:
        conditions.append(ClassModel.duration_min >= filters.min_duration)
    if filters.max_duration is not None:
        conditions.append(ClassModel.duration_min <= filters.max_duration)
    if filters.equipment:
        conditions.append(build_equipment_condition([str(item) for item in filters.equipment]))
    if filters.coach_id is not None:
        conditions.append(ClassModel.coach_id == filters.coach_id)
    if filters.published_after is not None:
        conditions.append(ClassModel.published_at > filters.published_after)
    return conditions


async def search_classes(
    database: AsyncSession, *, base_url: str, query: ClassPageQuery
) -> ClassPage:
    """Return one page of matching classes, newest first."""
    conditions = await build_conditions(database, query)
    if query.cursor is not None:
        cursor = ClassCursor.decode_text(query.cursor)
        conditions.append(
            tuple_(ClassModel.published_at, ClassModel.id)
            < tuple_(literal(cursor.published_at), literal(cursor.id))
        )
    rows = await database.execute(
        select_class_items(base_url)
        .where(*conditions)
        .order_by(ClassModel.published_at.desc(), ClassModel.id.desc())
        .limit(query.limit + 1)
    )
    items = [ClassItem.model_validate(row._asdict()) for row in rows]
    if len(items) <= query.limit:
        return ClassPage(items=items, next_cursor=None)
    last_item = items[query.limit - 1]
    next_cursor = ClassCursor(published_at=last_item.published_at, id=last_item.id)
    return ClassPage(items=items[: query.limit], next_cursor=next_cursor.encode_text())


async def count_matching_classes(database: AsyncSession, filters: ClassFilters) -> int:
    conditions = await build_conditions(database, filters)
    return (await database.scalars(select(func.count()).where(*conditions))).one()
