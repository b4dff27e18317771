"""Data for the back office's home page."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.admin.views.publishable import PublishableView
from ritma.catalogue.models import ClassModel
from ritma.core.publishing import PublicationStatus
from ritma.transcoding.models import VideoUploadModel

MAX_UPCOMING_ITEMS = 12


async def load_overview(
    database: AsyncSession, views: Sequence[PublishableView[Any]]
) -> dict[str, object]:
    status_counts = []
    upcoming = []
    for view in views:
        model = view.model
        count_columns = (
            func.count().filter(model.has_effective_status(status)).label(status.value)
            for status in PublicationStatus
        )
        status_counts.append((view, (await database.execute(select(*count_columns))).one()))
        scheduled_items = await database.scalars(
            select(model)
            .where(model.has_effective_status(PublicationStatus.SCHEDULED))
            .order_by(model.published_at)
            .limit(MAX_UPCOMING_ITEMS)
        )
        upcoming += [(view, item) for item in scheduled_items]
    upcoming.sort(key=lambda entry: entry[1].published_at)
    uploads = await database.execute(
        select(ClassModel, VideoUploadModel).join(VideoUploadModel).order_by(ClassModel.id)
    )
    return {
        "status_counts": status_counts,
        "upcoming": upcoming[:MAX_UPCOMING_ITEMS],
        "uploads": uploads.all(),
    }
