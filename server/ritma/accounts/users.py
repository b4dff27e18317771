from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import UserModel
from ritma.accounts.sessions import SessionExpiredError


async def get_or_create_user(database: AsyncSession, *, email: str) -> UserModel:
    await database.execute(insert(UserModel).values(email=email).on_conflict_do_nothing())
    return (await database.scalars(select(UserModel).where(UserModel.email == email))).one()


async def lock_user(database: AsyncSession, user_id: UUID) -> UserModel:
    """Return the user, and block other callers for `user_id` until the transaction ends."""
    user = await database.get(UserModel, user_id, with_for_update={"key_share": True})
    if user is None:
        raise SessionExpiredError
    return user
