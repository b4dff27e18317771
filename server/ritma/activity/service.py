from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.users import lock_user
from ritma.activity.models import FavouriteModel, WorkoutLogModel
from ritma.activity.schemas import WorkoutLog
from ritma.catalogue.classes import require_released_classes
from ritma.core.errors import ConflictError
from ritma.plans.service import complete_session

MAX_FAVOURITES = 500


async def record_workout(database: AsyncSession, *, user_id: UUID, log: WorkoutLog) -> WorkoutLog:
    """Store `log` and complete its session. A repeated `log.id` returns the stored log."""
    await lock_user(database, user_id)
    if stored_log := await database.get(WorkoutLogModel, (user_id, log.id)):
        return WorkoutLog.model_validate(stored_log)
    await require_released_classes(database, {log.class_id}, field="classId")
    database.add(WorkoutLogModel(user_id=user_id, **log.model_dump()))
    if log.session_id is not None:
        await complete_session(
            database,
            user_id=user_id,
            session_id=log.session_id,
            class_id=log.class_id,
            local_date=log.date,
        )
    return log


async def save_favourite(database: AsyncSession, *, user_id: UUID, class_id: int) -> None:
    await lock_user(database, user_id)
    await require_released_classes(database, {class_id}, field="classId")
    await database.execute(
        insert(FavouriteModel).values(user_id=user_id, class_id=class_id).on_conflict_do_nothing()
    )
    counts = await database.scalars(select(func.count()).where(FavouriteModel.user_id == user_id))
    if counts.one() > MAX_FAVOURITES:
        raise ConflictError(
            "too_many_favourites",
            f"You can keep up to {MAX_FAVOURITES} favourites. Remove one to add another.",
        )
