from uuid import UUID

from sqlalchemy import literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.activity.models import WorkoutLogModel
from ritma.activity.schemas import WorkoutLog
from ritma.catalogue.classes import load_class_items
from ritma.core.pagination import Cursor, PageQuery
from ritma.core.schemas import Timestamp
from ritma.history.schemas import WorkoutLogPage


class WorkoutLogCursor(Cursor):
    completed_at: Timestamp
    id: UUID


async def load_workout_log_page(
    database: AsyncSession, *, base_url: str, user_id: UUID, query: PageQuery
) -> WorkoutLogPage:
    statement = (
        select(WorkoutLogModel)
        .where(WorkoutLogModel.user_id == user_id)
        .order_by(WorkoutLogModel.completed_at.desc(), WorkoutLogModel.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor = WorkoutLogCursor.decode_text(query.cursor)
        statement = statement.where(
            tuple_(WorkoutLogModel.completed_at, WorkoutLogModel.id)
            < tuple_(literal(cursor.completed_at), literal(cursor.id))
        )
    rows = (await database.scalars(statement)).all()
    items = [WorkoutLog.model_validate(row) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = WorkoutLogCursor.model_validate(items[-1], from_attributes=True).encode_text()
    return WorkoutLogPage(
        items=items,
        classes=await load_class_items(
            database, base_url=base_url, class_ids={log.class_id for log in items}
        ),
        next_cursor=next_cursor,
    )
