from datetime import timedelta
from uuid import UUID

from sqlalchemy import Integer, cast, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.activity.models import WorkoutLogModel
from ritma.activity.schemas import WorkoutLog
from ritma.catalogue.classes import load_class_items
from ritma.catalogue.models import ClassModel
from ritma.core.pagination import Cursor, PageQuery
from ritma.core.schemas import Timestamp
from ritma.history.schemas import CoachTotal, HistoryTotals, WeekStreak, WorkoutLogPage


class WorkoutLogCursor(Cursor):
    completed_at: Timestamp
    id: UUID


async def load_latest_streak(
    database: AsyncSession, *, user_id: UUID, week_starts_on: int
) -> WeekStreak | None:
    weekday = cast(func.date_part("dow", WorkoutLogModel.date), Integer)
    week_start = WorkoutLogModel.date - (weekday + 7 - week_starts_on) % 7
    active_weeks = set(
        await database.scalars(
            select(week_start).where(WorkoutLogModel.user_id == user_id).distinct()
        )
    )
    if not active_weeks:
        return None
    first_week = last_week = max(active_weeks)
    while first_week - timedelta(weeks=1) in active_weeks:
        first_week -= timedelta(weeks=1)
    return WeekStreak(first_week=first_week, last_week=last_week)


async def load_history_totals(
    database: AsyncSession, *, user_id: UUID, week_starts_on: int
) -> HistoryTotals:
    rows = await database.execute(
        select(
            ClassModel.coach_id,
            func.count().label("class_count"),
            func.sum(ClassModel.duration_min).label("minutes"),
        )
        .join(WorkoutLogModel)
        .where(WorkoutLogModel.user_id == user_id)
        .group_by(ClassModel.coach_id)
        .order_by(ClassModel.coach_id)
    )
    return HistoryTotals(
        coaches=[CoachTotal.model_validate(row) for row in rows],
        latest_streak=await load_latest_streak(
            database, user_id=user_id, week_starts_on=week_starts_on
        ),
    )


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
