from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.users import lock_user
from ritma.core.errors import NotFoundError, RateLimitedError
from ritma.rate_limits.lockouts import FailureCounter, acquire_failure_counter
from ritma.tv.listener import publish_approval
from ritma.tv.models import TvPairingModel

LOCKOUT_DURATION = timedelta(minutes=5)
MAX_FAILURES_PER_ACCOUNT = 5
MAX_FAILURES_PER_IP = 50
# The minimum time that a TV has to collect its token after approval.
COLLECTION_PERIOD = timedelta(minutes=1)


class InvalidCodeError(NotFoundError):
    """Has a `Retry-After` header if this attempt started a lockout."""

    def __init__(self, *, lockout_seconds: int) -> None:
        headers = {"Retry-After": str(lockout_seconds)} if lockout_seconds else None
        super().__init__("tv_code_invalid", "Code not valid", headers)


async def approve_pairing(
    database: AsyncSession, *, user_id: UUID, code: str, client_address: str
) -> TvPairingModel:
    """Approve `code`. After `InvalidCodeError`, the caller must commit to count the failure."""
    await lock_user(database, user_id)
    counters = await acquire_counters(database, user_id=user_id, client_address=client_address)
    if lockout_seconds := get_longest_lockout(counters):
        raise RateLimitedError(
            "tv_pairing_locked",
            "Too many wrong codes. Try again in a few minutes.",
            retry_after_seconds=lockout_seconds,
        )
    pairing = await assign_pairing(database, user_id=user_id, code=code)
    if pairing is None:
        for counter in counters:
            counter.record_failure()
        raise InvalidCodeError(lockout_seconds=get_longest_lockout(counters))
    await publish_approval(database, pairing.secret_hash)
    return pairing


async def acquire_counters(
    database: AsyncSession, *, user_id: UUID, client_address: str
) -> list[FailureCounter]:
    account_counter = await acquire_failure_counter(
        database,
        key=f"tv-approval:account:{user_id}",
        max_failures=MAX_FAILURES_PER_ACCOUNT,
        duration=LOCKOUT_DURATION,
        user_id=user_id,
    )
    ip_counter = await acquire_failure_counter(
        database,
        key=f"tv-approval:ip:{client_address}",
        max_failures=MAX_FAILURES_PER_IP,
        duration=LOCKOUT_DURATION,
    )
    return [account_counter, ip_counter]


def get_longest_lockout(counters: list[FailureCounter]) -> int:
    return max(counter.get_lockout_seconds() for counter in counters)


async def assign_pairing(
    database: AsyncSession, *, user_id: UUID, code: str
) -> TvPairingModel | None:
    """Set the pairing's user. Return None if `code` is unknown, expired or another account's."""
    pairings = await database.scalars(
        update(TvPairingModel)
        .where(
            TvPairingModel.code == code,
            TvPairingModel.expires_at > func.now(),
            or_(TvPairingModel.user_id.is_(None), TvPairingModel.user_id == user_id),
        )
        .values(
            user_id=user_id,
            expires_at=func.greatest(TvPairingModel.expires_at, func.now() + COLLECTION_PERIOD),
        )
        .returning(TvPairingModel)
    )
    return pairings.one_or_none()
