from fastapi import APIRouter

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.core.latest_write import save_latest_write
from ritma.core.schemas import LocalDate
from ritma.dependencies import Database
from ritma.wellbeing.models import HydrationEntryModel, MoodEntryModel
from ritma.wellbeing.schemas import HydrationEntry, HydrationUpdate, MoodEntry, MoodUpdate

router = APIRouter(tags=["member"])


@router.put("/hydration/{date}")
async def save_hydration(
    date: LocalDate, body: HydrationUpdate, principal: CurrentPrincipal, database: Database
) -> HydrationEntry:
    """Store the date's total unless a later one is stored, and return the stored entry."""
    key = {"user_id": principal.user_id, "date": date}
    entry = await save_latest_write(
        database, HydrationEntryModel, key=key, values=body.model_dump()
    )
    return HydrationEntry.model_validate(entry)


@router.put("/mood/{date}")
async def save_mood(
    date: LocalDate, body: MoodUpdate, principal: CurrentPrincipal, database: Database
) -> MoodEntry:
    """Store the date's mood unless a later one is stored, and return the stored entry."""
    key = {"user_id": principal.user_id, "date": date}
    entry = await save_latest_write(database, MoodEntryModel, key=key, values=body.model_dump())
    return MoodEntry.model_validate(entry)
