from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, cast, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.activity.models import WorkoutLogModel
from ritma.activity.schemas import WorkoutLog
from ritma.catalogue.classes import load_class_items
from ritma.catalogue.models import ClassModel
from ritma.core.pagination import Cursor, PageQuery
from ritma.core.rows import fetch_rows
from ritma.core.schemas import Timestamp
from ritma.history.schemas import HistoryTotals, WorkoutLogPage

SELECT_COACH_TOTALS = (
    select(
        ClassModel.coach_id,
        func.count().label("class_count"),
        func.sum(ClassModel.duration_min).label("minutes"),
    )
    .join(WorkoutLogModel)
    .where(WorkoutLogModel.user_id == bindparam("user_id"))
    .group_by(ClassModel.coach_id)
    .order_by(ClassModel.coach_id)
)


class WorkoutLogCursor(Cursor):
    completed_at: Timestamp
    id: UUID


@cache
def select_latest_streak(week_starts_on: int) -> Select[date, date]:
    """Return a statement for the last run of consecutive weeks in which `user_id` has a workout."""
    weekday = cast(func.date_part("dow", WorkoutLogModel.date), Integer)
    week_start = (WorkoutLogModel.date - (weekday + 7 - week_starts_on) % 7).label("week_start")
    weeks = (
        select(week_start, func.lag(week_start).over(order_by=week_start).label("previous_start"))
        .where(WorkoutLogModel.user_id == bindparam("user_id"))
        .group_by(week_start)
        .subquery()
    )
    starts_streak = (weeks.c.week_start - weeks.c.previous_start).is_distinct_from(7)
    return select(
        func.max(weeks.c.week_start).filter(starts_streak).label("first_week"),
        func.max(weeks.c.week_start).label("last_week"),
    ).having(func.count() > 0)


async def load_history_totals(
    database: AsyncSession, *, user_id: UUID, week_starts_on: int
) -> HistoryTotals:
    coaches = await fetch_rows(database, SELECT_COACH_TOTALS, {"user_id": user_id})
    streaks = await database.execute(select_latest_streak(week_starts_on), {"user_id": user_id})
    return HistoryTotals.model_validate({"coaches": coaches, "latest_streak": streaks.first()})


async def load_workout_log_page(
    database: AsyncSession, *, base_url: str, user_id: UUID, query: PageQuery
) -> WorkoutLogPage:
    statement = (
        select(WorkoutLogModel)
        .where(WorkoutLogModel.user_id == user_id)
        .order_by(WorkoutLogModel.completed_at.desc(), WorkoutLogModel.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor = WorkoutLogCursor.decode_text(query.cursor)
        statement = statement.where(
            tuple_(WorkoutLogModel.completed_at, WorkoutLogModel.id)
            < tuple_(literal(cursor.completed_at), literal(cursor.id))
        )
    rows = (await database.scalars(statement)).all()
    items = [WorkoutLog.model_validate(row) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        last_log = items[-1]
        next_cursor = WorkoutLogCursor(completed_at=last_log.completed_at, id=last_log.id)
    return WorkoutLogPage(
        items=items,
        classes=await load_class_items(
            database, base_url=base_url, class_ids={log.class_id for log in items}
        ),
        next_cursor=next_cursor.encode_text() if next_cursor else None,
    )
