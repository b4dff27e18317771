from sqlalchemy.ext.asyncio import AsyncSession

from ritma.editors.service import create_editor, find_editor

TEST_EDITOR_EMAIL = "editor@example.com"
TEST_EDITOR_PASSWORD = "publish-every-week"


async def seed_test_editor(database: AsyncSession) -> None:
    if await find_editor(database, TEST_EDITOR_EMAIL) is None:
        await create_editor(database, email=TEST_EDITOR_EMAIL, password=TEST_EDITOR_PASSWORD)
