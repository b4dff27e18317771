from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from ritma.accounts.models import UserModel
from ritma.activity.models import FavouriteModel, PlaybackPositionModel, WorkoutLogModel
from ritma.activity.service import MAX_FAVOURITES
from ritma.core.rows import RowSelect, select_json_array, select_json_object
from ritma.history.totals import SELECT_COACH_TOTALS, select_latest_streak
from ritma.plans.models import SESSION_ORDER, PlanModel, PlannedSessionModel
from ritma.plans.service import SELECT_CURRENT_PLAN
from ritma.shopping.models import ShoppingItemModel
from ritma.shopping.schemas import MAX_SHOPPING_ITEMS
from ritma.wellbeing.models import HydrationEntryModel, MoodEntryModel

MAX_DAILY_ENTRIES = 90
MAX_WORKOUT_LOGS = 180
MAX_PLAYBACK_POSITIONS = 50


def select_latest_rows(sort_column: InstrumentedAttribute[Any], limit: int) -> ColumnElement[Any]:
    """Return the user's `limit` rows with the greatest `sort_column`, from that column's table."""
    table = sort_column.table
    return select_json_array(
        select(*(column for column in table.c if column is not table.c.user_id))
        .where(table.c.user_id == bindparam("user_id"))
        .order_by(sort_column.desc())
        .limit(limit)
    )


def select_plan() -> ColumnElement[Any]:
    sessions = select_json_array(
        select(PlannedSessionModel)
        .where(PlannedSessionModel.plan_id == PlanModel.id)
        .order_by(*SESSION_ORDER)
        .correlate(PlanModel)
    )
    return select_json_object(SELECT_CURRENT_PLAN.add_columns(sessions.label("sessions")))


def select_history(week_starts_on: int) -> ColumnElement[Any]:
    return select_json_object(
        select(
            select_json_array(SELECT_COACH_TOTALS).label("coaches"),
            select_json_object(select_latest_streak(week_starts_on)).label("latest_streak"),
        )
    )


@cache
def select_member_data(week_starts_on: int) -> RowSelect:
    """Return a statement for one row of `Snapshot` fields. It takes a `user_id` parameter.

    A statement reads one database snapshot, so the plan, logs and totals agree without a lock.
    """
    profile = select(UserModel).where(UserModel.id == bindparam("user_id"))
    columns = {
        "profile": select_json_object(profile),
        "plan": select_plan(),
        "favourites": select_latest_rows(FavouriteModel.created_at, MAX_FAVOURITES),
        "playback_positions": select_latest_rows(
            PlaybackPositionModel.updated_at, MAX_PLAYBACK_POSITIONS
        ),
        "workout_logs": select_latest_rows(WorkoutLogModel.completed_at, MAX_WORKOUT_LOGS),
        "hydration": select_latest_rows(HydrationEntryModel.date, MAX_DAILY_ENTRIES),
        "mood": select_latest_rows(MoodEntryModel.date, MAX_DAILY_ENTRIES),
        "shopping_items": select_latest_rows(ShoppingItemModel.id, MAX_SHOPPING_ITEMS),
        "history": select_history(week_starts_on),
    }
    return select(*(column.label(name) for name, column in columns.items()))
