from datetime import date, datetime, timedelta
from itertools import product

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.classes import build_class_rows
from dev.seed.content import get_latest_publication_time, read_content_file
from ritma.catalogue.models import ClassModel, CoachModel, ProgramModel, ProgramSessionModel
from ritma.core.publishing import PublicationStatus

PUBLICATION_INTERVAL = timedelta(hours=10)
MAX_PROGRAM_CLASS_MINUTES = 45


async def seed_coaches(
    database: AsyncSession, image_keys: dict[str, str], published_at: datetime
) -> dict[str, int]:
    """Return the new coaches' ids by display name."""
    coaches = [
        CoachModel(
            image_key=image_keys[fields.pop("portrait")],
            status=PublicationStatus.PUBLISHED,
            published_at=published_at,
            **fields,
        )
        for fields in read_content_file("coaches.yaml")
    ]
    database.add_all(coaches)
    await database.flush()
    return {coach.display_name: coach.id for coach in coaches}


async def seed_classes(
    database: AsyncSession,
    image_keys: dict[str, str],
    coach_ids: dict[str, int],
    latest_time: datetime,
) -> None:
    rows = [
        row
        | {
            "coach_id": coach_ids[row["coach_name"]],
            "image_key": image_keys[row["cover_name"]],
            "status": PublicationStatus.PUBLISHED,
            "published_at": latest_time - index * PUBLICATION_INTERVAL,
        }
        for index, row in enumerate(build_class_rows())
    ]
    await database.execute(insert(ClassModel), rows)


async def seed_programs(
    database: AsyncSession, image_keys: dict[str, str], latest_time: datetime
) -> None:
    for index, fields in enumerate(read_content_file("programs.yaml")):
        weeks = range(1, fields.pop("weeks") + 1)
        positions = list(product(weeks, range(1, fields.pop("classes_per_week") + 1)))
        classes = await database.execute(
            select(ClassModel.intensity, ClassModel.duration_min, ClassModel.id)
            .filter_by(**{name: fields[name] for name in ("discipline_id", "level", "place")})
            .where(ClassModel.duration_min <= MAX_PROGRAM_CLASS_MINUTES)
            .order_by(ClassModel.id)
            .limit(len(positions))
        )
        sessions = [
            ProgramSessionModel(week=week, order=order, class_id=item.id)
            for (week, order), item in zip(positions, sorted(classes), strict=True)
        ]
        database.add(
            ProgramModel(
                image_key=image_keys[fields.pop("cover")],
                status=PublicationStatus.PUBLISHED,
                published_at=latest_time - timedelta(weeks=index),
                sessions=sessions,
                **fields,
            )
        )


async def seed_catalogue(database: AsyncSession, image_keys: dict[str, str], today: date) -> None:
    if await database.scalar(select(func.count(CoachModel.id))):
        return
    latest_time = get_latest_publication_time(today)
    coach_ids = await seed_coaches(database, image_keys, latest_time)
    await seed_classes(database, image_keys, coach_ids, latest_time)
    await seed_programs(database, image_keys, latest_time)
