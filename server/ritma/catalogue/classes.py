from collections.abc import Collection
from functools import lru_cache

from sqlalchemy import (
    ARRAY,
    Integer,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.catalogue.models import ClassModel, CoachModel
from ritma.catalogue.schemas import ClassDetail, ClassItem
from ritma.core.errors import InvalidFieldError, NotFoundError
from ritma.core.rows import RowSelect, select_json_array
from ritma.media.images import select_image_url
from ritma.media.video_storage import STREAM_FILE, VIDEO_FILE
from ritma.media.video_urls import build_preview_url, sign_video_directory_url
from ritma.settings import Settings

# Unlike IN, an array parameter keeps the SQL constant, so that its statement stays prepared.
HAS_REQUESTED_ID = ClassModel.id == any_(bindparam("class_ids", type_=ARRAY(Integer)))


@lru_cache(maxsize=8)
def select_class_items(base_url: str) -> RowSelect:
    """Return a statement whose columns are the fields of `ClassItem`."""
    return select(
        ClassModel.id,
        ClassModel.title,
        ClassModel.discipline_id,
        ClassModel.coach_id,
        CoachModel.display_name.label("coach_name"),
        ClassModel.duration_min,
        ClassModel.intensity,
        ClassModel.level,
        ClassModel.equipment,
        ClassModel.place,
        ClassModel.size_mb,
        ClassModel.published_at,
        select_image_url(base_url, ClassModel.image_key, "large").label("cover_url"),
        select_image_url(base_url, ClassModel.image_key, "small").label("thumbnail_url"),
    ).join(ClassModel.coach)


@lru_cache(maxsize=8)
def select_released_class_items(base_url: str) -> RowSelect:
    items = select_class_items(base_url).where(HAS_REQUESTED_ID, ClassModel.is_released())
    return select(select_json_array(items))


async def load_class_items(
    database: AsyncSession, *, base_url: str, class_ids: Collection[int]
) -> list[ClassItem]:
    statement = select_released_class_items(base_url)
    rows = (await database.scalars(statement, {"class_ids": list(class_ids)})).one()
    return [ClassItem.model_validate(row) for row in rows]


async def load_class_detail(
    database: AsyncSession, settings: Settings, *, base_url: str, class_id: int, is_entitled: bool
) -> ClassDetail:
    result = await database.execute(
        select_class_items(base_url)
        .add_columns(
            ClassModel.description,
            ClassModel.chapters,
            ClassModel.video_key,
            ClassModel.has_stream,
            select_image_url(base_url, CoachModel.image_key, "small").label("coach_photo_url"),
        )
        .where(ClassModel.id == class_id, ClassModel.is_released())
    )
    row = result.first()
    if row is None:
        raise NotFoundError("class_not_found", "That class is no longer available.")
    directory_url = sign_video_directory_url(settings, base_url=base_url, video_key=row.video_key)
    return ClassDetail(
        **row._asdict(),
        preview_url=build_preview_url(base_url, row.video_key),
        video_url=f"{directory_url}/{VIDEO_FILE}" if is_entitled else None,
        stream_url=f"{directory_url}/{STREAM_FILE}" if is_entitled and row.has_stream else None,
    )


async def require_released_classes(
    database: AsyncSession, class_ids: set[int], *, field: str
) -> None:
    """Raise `InvalidFieldError` for `field` unless every id refers to a released class."""
    released_count = await database.scalar(
        select(func.count()).where(HAS_REQUESTED_ID, ClassModel.is_released()),
        {"class_ids": list(class_ids)},
    )
    if released_count != len(class_ids):
        raise InvalidFieldError(field, "Input should be the id of an available class")
