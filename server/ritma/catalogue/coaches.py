from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.catalogue.models import CoachModel
from ritma.catalogue.schemas import Coach, CoachPage
from ritma.core.errors import NotFoundError
from ritma.core.pagination import PageQuery, fetch_offset_page
from ritma.core.rows import RowSelect
from ritma.media.images import select_image_url


def select_coaches(base_url: str) -> RowSelect:
    return select(
        CoachModel.id,
        CoachModel.display_name,
        CoachModel.disciplines,
        CoachModel.bio,
        CoachModel.years_teaching,
        select_image_url(base_url, CoachModel.image_key, "large").label("photo_url"),
        select_image_url(base_url, CoachModel.image_key, "small").label("thumbnail_url"),
    )


async def load_coach_page(database: AsyncSession, *, base_url: str, query: PageQuery) -> CoachPage:
    statement = (
        select_coaches(base_url)
        .where(CoachModel.is_listed())
        .order_by(CoachModel.display_name, CoachModel.id)
    )
    return CoachPage.model_validate(await fetch_offset_page(database, statement, query))


async def load_coach(database: AsyncSession, *, base_url: str, coach_id: int) -> Coach:
    result = await database.execute(
        select_coaches(base_url).where(CoachModel.id == coach_id, CoachModel.is_released())
    )
    row = result.first()
    if row is None:
        raise NotFoundError("coach_not_found", "That coach is no longer available.")
    return Coach.model_validate(row)
