from typing import Annotated

from fastapi import APIRouter, Path
from sqlalchemy import delete

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.activity.models import FavouriteModel, PlaybackPositionModel
from ritma.activity.schemas import PlaybackPosition, PlaybackPositionUpdate, WorkoutLog
from ritma.activity.service import record_workout, save_favourite
from ritma.catalogue.classes import require_released_classes
from ritma.core.latest_write import save_latest_write
from ritma.core.schemas import MAX_INTEGER
from ritma.dependencies import Database

router = APIRouter(tags=["member"])

ClassId = Annotated[int, Path(alias="classId", ge=1, le=MAX_INTEGER)]


@router.post("/workout-logs")
async def create_workout_log(
    body: WorkoutLog, principal: CurrentPrincipal, database: Database
) -> WorkoutLog:
    return await record_workout(database, user_id=principal.user_id, log=body)


@router.put("/favourites/{classId}", status_code=204)
async def add_favourite(class_id: ClassId, principal: CurrentPrincipal, database: Database) -> None:
    await save_favourite(database, user_id=principal.user_id, class_id=class_id)


@router.delete("/favourites/{classId}", status_code=204)
async def remove_favourite(
    class_id: ClassId, principal: CurrentPrincipal, database: Database
) -> None:
    await database.execute(
        delete(FavouriteModel).where(
            FavouriteModel.user_id == principal.user_id, FavouriteModel.class_id == class_id
        )
    )


@router.put("/playback-positions/{classId}")
async def save_playback_position(
    class_id: ClassId, body: PlaybackPositionUpdate, principal: CurrentPrincipal, database: Database
) -> PlaybackPosition:
    await require_released_classes(database, {class_id}, field="classId")
    key = {"user_id": principal.user_id, "class_id": class_id}
    position = await save_latest_write(
        database, PlaybackPositionModel, key=key, values=body.model_dump()
    )
    return PlaybackPosition.model_validate(position)
