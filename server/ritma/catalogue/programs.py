from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.catalogue.classes import load_class_items
from ritma.catalogue.models import ProgramModel, ProgramSessionModel
from ritma.catalogue.schemas import ProgramDetail, ProgramPage, ProgramSession
from ritma.core.errors import NotFoundError
from ritma.core.pagination import PageQuery, fetch_offset_page
from ritma.core.rows import RowSelect
from ritma.media.images import select_image_url


def select_programs(base_url: str) -> RowSelect:
    return (
        select(
            ProgramModel.id,
            ProgramModel.title,
            ProgramModel.description,
            ProgramModel.discipline_id,
            ProgramModel.level,
            ProgramModel.place,
            func.max(ProgramSessionModel.week).label("weeks"),
            func.count().label("session_count"),
            select_image_url(base_url, ProgramModel.image_key, "large").label("cover_url"),
            select_image_url(base_url, ProgramModel.image_key, "small").label("thumbnail_url"),
        )
        .join(ProgramModel.sessions)
        .group_by(ProgramModel.id)
    )


async def load_program_page(
    database: AsyncSession, *, base_url: str, query: PageQuery
) -> ProgramPage:
    statement = (
        select_programs(base_url)
        .where(ProgramModel.is_listed())
        .order_by(ProgramModel.published_at.desc(), ProgramModel.id.desc())
    )
    return ProgramPage.model_validate(await fetch_offset_page(database, statement, query))


async def load_program_detail(
    database: AsyncSession, *, base_url: str, program_id: int
) -> ProgramDetail:
    result = await database.execute(
        select_programs(base_url).where(ProgramModel.id == program_id, ProgramModel.is_released())
    )
    row = result.first()
    if row is None:
        raise NotFoundError("program_not_found", "That program is no longer available.")
    stored_sessions = await database.scalars(
        select(ProgramSessionModel)
        .where(ProgramSessionModel.program_id == program_id)
        .order_by(ProgramSessionModel.week, ProgramSessionModel.order)
    )
    sessions = [ProgramSession.model_validate(session) for session in stored_sessions]
    classes = await load_class_items(
        database, base_url=base_url, class_ids={session.class_id for session in sessions}
    )
    return ProgramDetail(**row._asdict(), sessions=sessions, classes=classes)
