from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ritma.accounts.users import lock_user
from ritma.activity.models import FavouriteModel, PlaybackPositionModel, WorkoutLogModel
from ritma.activity.service import MAX_FAVOURITES
from ritma.billing.entitlements import load_entitlement
from ritma.catalogue.classes import load_class_items
from ritma.core.rows import fetch_rows
from ritma.history.service import load_history_totals
from ritma.plans.service import load_current_plan
from ritma.shopping.models import ShoppingItemModel
from ritma.shopping.schemas import MAX_SHOPPING_ITEMS
from ritma.sync.schemas import Snapshot
from ritma.wellbeing.models import HydrationEntryModel, MoodEntryModel

MAX_DAILY_ENTRIES = 90
MAX_WORKOUT_LOGS = 180
MAX_PLAYBACK_POSITIONS = 50


@cache
def select_latest_rows(
    sort_column: InstrumentedAttribute[Any], limit: int
) -> Select[*tuple[Any, ...]]:
    columns = sort_column.table.c
    return (
        select(*(column for column in columns if column is not columns.user_id))
        .where(columns.user_id == bindparam("user_id"))
        .order_by(columns[sort_column.key].desc())
        .limit(limit)
    )


async def load_latest_rows(
    database: AsyncSession, user_id: UUID, *, sort_column: InstrumentedAttribute[Any], limit: int
) -> list[dict[str, Any]]:
    """Return her `limit` rows with the greatest `sort_column`, from that column's table."""
    return await fetch_rows(database, select_latest_rows(sort_column, limit), {"user_id": user_id})


async def load_snapshot(
    database: AsyncSession, *, base_url: str, user_id: UUID, week_starts_on: int
) -> Snapshot:
    # The lock keeps the plan, the logs and the totals consistent with each other.
    user = await lock_user(database, user_id)
    plan = await load_current_plan(database, user_id)
    favourites = await load_latest_rows(
        database, user_id, sort_column=FavouriteModel.created_at, limit=MAX_FAVOURITES
    )
    positions = await load_latest_rows(
        database,
        user_id,
        sort_column=PlaybackPositionModel.updated_at,
        limit=MAX_PLAYBACK_POSITIONS,
    )
    logs = await load_latest_rows(
        database, user_id, sort_column=WorkoutLogModel.completed_at, limit=MAX_WORKOUT_LOGS
    )
    class_ids = {row["class_id"] for row in (*favourites, *positions, *logs)}
    class_ids.update(session.class_id for session in (plan.sessions if plan else []))
    return Snapshot.model_validate(
        {
            "server_date": datetime.now(UTC).date(),
            "profile": user,
            "entitlement": await load_entitlement(database, user_id),
            "plan": plan,
            "favourites": favourites,
            "playback_positions": positions,
            "workout_logs": logs,
            "hydration": await load_latest_rows(
                database, user_id, sort_column=HydrationEntryModel.date, limit=MAX_DAILY_ENTRIES
            ),
            "mood": await load_latest_rows(
                database, user_id, sort_column=MoodEntryModel.date, limit=MAX_DAILY_ENTRIES
            ),
            "shopping_items": await load_latest_rows(
                database, user_id, sort_column=ShoppingItemModel.id, limit=MAX_SHOPPING_ITEMS
            ),
            "history": await load_history_totals(
                database, user_id=user_id, week_starts_on=week_starts_on
            ),
            "classes": await load_class_items(database, base_url=base_url, class_ids=class_ids),
        }
    )
