from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.tokens import generate_secret_token, hash_token
from ritma.identity.errors import InvalidIdTokenError
from ritma.identity.models import NonceModel
from ritma.rate_limits.service import consume_attempt

# Distinguishes the server's nonces from those that a provider's SDK generates for itself.
NONCE_PREFIX = "ritma."
NONCE_LIFETIME = timedelta(minutes=15)
NONCES_PER_IP_PER_HOUR = 300


async def issue_nonce(database: AsyncSession, *, client_address: str) -> str:
    await consume_attempt(
        database,
        key=f"nonce:ip:{client_address}",
        max_attempts=NONCES_PER_IP_PER_HOUR,
        window=timedelta(hours=1),
    )
    nonce = NONCE_PREFIX + generate_secret_token()
    expires_at = datetime.now(UTC) + NONCE_LIFETIME
    database.add(NonceModel(nonce_hash=hash_token(nonce), expires_at=expires_at))
    return nonce


async def consume_nonce(database: AsyncSession, nonce: str) -> None:
    """Delete `nonce`, or raise `InvalidIdTokenError` if it is unknown, expired or already used."""
    deleted_hash = await database.scalar(
        delete(NonceModel)
        .where(NonceModel.nonce_hash == hash_token(nonce), NonceModel.expires_at > func.now())
        .returning(NonceModel.nonce_hash)
    )
    if deleted_hash is None:
        raise InvalidIdTokenError


def check_nonce_claim(claim: str, *, nonce: str | None) -> None:
    """Require `nonce` to equal the server's nonce in `claim`, or be None if `claim` has none."""
    expected_nonce = claim if claim.startswith(NONCE_PREFIX) else None
    if nonce != expected_nonce:
        raise InvalidIdTokenError
