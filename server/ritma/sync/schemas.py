from datetime import date

from pydantic import Field

from ritma.accounts.schemas import UserProfile
from ritma.activity.schemas import Favourite, PlaybackPosition, WorkoutLog
from ritma.billing.schemas import Entitlement
from ritma.catalogue.schemas import ClassItem
from ritma.core.schemas import Schema
from ritma.history.schemas import HistoryTotals
from ritma.plans.schemas import Plan
from ritma.shopping.schemas import ShoppingItem
from ritma.wellbeing.schemas import HydrationEntry, MoodEntry


class Snapshot(Schema):
    """All member data that the app keeps offline. Every list is bounded."""

    server_date: date = Field(description="The UTC date, against which the app checks its clock.")
    profile: UserProfile
    entitlement: Entitlement
    plan: Plan | None
    favourites: list[Favourite]
    playback_positions: list[PlaybackPosition]
    workout_logs: list[WorkoutLog]
    hydration: list[HydrationEntry]
    mood: list[MoodEntry]
    shopping_items: list[ShoppingItem]
    history: HistoryTotals
    classes: list[ClassItem]
