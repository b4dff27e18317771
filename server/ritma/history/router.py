from typing import Annotated

from fastapi import APIRouter, Query

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.core.pagination import PageQuery
from ritma.dependencies import BaseUrl, Database
from ritma.history.schemas import WorkoutLogPage
from ritma.history.service import load_workout_log_page

router = APIRouter(tags=["member"])


@router.get("/workout-logs")
async def list_workout_logs(
    query: Annotated[PageQuery, Query()],
    principal: CurrentPrincipal,
    database: Database,
    base_url: BaseUrl,
) -> WorkoutLogPage:
    """List the completed classes, newest first."""
    return await load_workout_log_page(
        database, base_url=base_url, user_id=principal.user_id, query=query
    )
