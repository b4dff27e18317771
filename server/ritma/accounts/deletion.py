from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.email_links import delete_links
from ritma.accounts.users import lock_user
from ritma.billing.subscriptions import detach_revoked_subscriptions


async def delete_user(database: AsyncSession, user_id: UUID) -> None:
    """Delete the user, the rows keyed by her email and, by cascade, those that refer to her."""
    user = await lock_user(database, user_id)
    if user.email is not None:
        await delete_links(database, email=user.email)
    await detach_revoked_subscriptions(database, user_id)
    await database.delete(user)
