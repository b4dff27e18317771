import asyncio

from sqlalchemy import select

from dev.seed.runner import seed_database
from ritma.catalogue.models import ClassModel


def test_second_seeding_restores_a_missing_image_file(settings, database):
    asyncio.run(seed_database(settings))
    image_key = database.scalar(select(ClassModel.image_key).limit(1))
    image_path = settings.media_directory / "images" / f"{image_key}-small.webp"
    image_path.unlink()

    asyncio.run(seed_database(settings))

    assert image_path.is_file()
