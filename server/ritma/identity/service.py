from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import MAX_DISPLAY_NAME_LENGTH, UserModel
from ritma.accounts.users import get_or_create_user
from ritma.identity.models import IdentityModel
from ritma.identity.verifier import Provider, VerifiedIdentity


async def get_or_create_identity(
    database: AsyncSession, *, provider: Provider, verified: VerifiedIdentity
) -> IdentityModel:
    """Return the stored identity. A new one joins the account that has its authoritative email."""
    # Concurrent first sign-ins have no row to lock, and would each create an account.
    lock_key = func.hashtext(f"identity:{provider}:{verified.subject}")
    await database.execute(select(func.pg_advisory_xact_lock(lock_key)))
    identity = await database.get(IdentityModel, (provider, verified.subject))
    if identity is not None:
        return identity

    if verified.authoritative_email is None:
        user = UserModel()
        database.add(user)
        await database.flush()
    else:
        user = await get_or_create_user(database, email=verified.authoritative_email)
    user.display_name = user.display_name or verified.display_name[:MAX_DISPLAY_NAME_LENGTH]
    identity = IdentityModel(provider=provider, subject=verified.subject, user_id=user.id)
    database.add(identity)
    return identity


async def load_apple_refresh_tokens(database: AsyncSession, user_id: UUID) -> list[str]:
    tokens = await database.scalars(
        select(IdentityModel.apple_refresh_token).where(IdentityModel.user_id == user_id)
    )
    return [token for token in tokens if token is not None]
