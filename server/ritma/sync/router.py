from typing import Annotated

from fastapi import APIRouter, Depends, Query

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.accounts.sessions import renew_session
from ritma.dependencies import BaseUrl, Database, use_autocommit
from ritma.sync.schemas import Snapshot
from ritma.sync.service import load_snapshot

router = APIRouter(tags=["member"])


@router.get("/sync", dependencies=[Depends(use_autocommit)])
async def get_snapshot(
    principal: CurrentPrincipal,
    database: Database,
    base_url: BaseUrl,
    week_starts_on: Annotated[int, Query(alias="weekStartsOn", ge=0, le=6)] = 1,
) -> Snapshot:
    """Return the snapshot and extend the session. `weekStartsOn` (0 is Sunday) defines streaks."""
    snapshot = await load_snapshot(
        database, base_url=base_url, user_id=principal.user_id, week_starts_on=week_starts_on
    )
    await renew_session(database, principal.device_id)
    return snapshot
