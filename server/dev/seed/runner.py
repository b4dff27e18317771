from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_test_accounts
from dev.seed.catalogue import seed_catalogue
from dev.seed.content import get_local_today, store_artwork
from dev.seed.editor import seed_test_editor
from dev.seed.nutrition import seed_nutrition
from ritma.core.database import create_api_engine
from ritma.settings import Settings


async def seed_database(settings: Settings) -> None:
    """Add the sample data that is missing. Each step keeps existing rows."""
    engine = create_api_engine(settings)
    image_keys = store_artwork(settings.media_directory)
    today = get_local_today()
    async with AsyncSession(engine) as database, database.begin():
        await seed_catalogue(database, image_keys, today)
        await seed_nutrition(database, image_keys, today)
        await seed_test_accounts(database, today)
        await seed_test_editor(database)
    async with engine.begin() as connection:
        await connection.exec_driver_sql("ANALYZE")
    await engine.dispose()
