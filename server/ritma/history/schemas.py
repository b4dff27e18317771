from datetime import date

from ritma.activity.schemas import WorkoutLog
from ritma.catalogue.schemas import ClassItem
from ritma.core.schemas import Schema


class CoachTotal(Schema):
    coach_id: int
    class_count: int
    minutes: int


class WeekStreak(Schema):
    """The latest run of consecutive weeks with a workout, as the first date of each end week."""

    first_week: date
    last_week: date


class HistoryTotals(Schema):
    coaches: list[CoachTotal]
    latest_streak: WeekStreak | None


class WorkoutLogPage(Schema):
    items: list[WorkoutLog]
    classes: list[ClassItem]
    next_cursor: str | None
