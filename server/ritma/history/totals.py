"""Statements for the fields of `HistoryTotals`. Each takes a `user_id` parameter."""

from datetime import date

from sqlalchemy import Integer, Select, bindparam, cast, func, select

from ritma.activity.models import WorkoutLogModel
from ritma.catalogue.models import ClassModel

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
