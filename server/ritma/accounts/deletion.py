from uuid import UUID

from fastapi import Request
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.email_links import delete_links
from ritma.accounts.sessions import SessionExpiredError
from ritma.accounts.users import lock_user
from ritma.billing.subscriptions import detach_revoked_subscriptions


async def delete_user(database: AsyncSession, user_id: UUID) -> None:
    """Delete the user, the rows keyed by its email and, by cascade, those that refer to it."""
    user = await lock_user(database, user_id)
    if user.email is not None:
        await delete_links(database, email=user.email)
    await detach_revoked_subscriptions(database, user_id)
    await database.delete(user)


async def handle_deleted_user_reference(_: Request, error: Exception) -> JSONResponse:
    """Answer 401 to a write whose account was deleted after the request was authenticated."""
    cause = error.__cause__
    foreign_key = cause.diag.constraint_name if isinstance(cause, ForeignKeyViolation) else None
    if foreign_key is not None and foreign_key.endswith("_user_id"):
        return SessionExpiredError().create_response()
    raise error
