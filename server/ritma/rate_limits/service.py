from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.errors import RateLimitedError
from ritma.core.tokens import hash_token
from ritma.rate_limits.models import RateLimitModel


async def consume_attempt(
    database: AsyncSession, *, key: str, max_attempts: int, window: timedelta
) -> None:
    """Count one attempt for `key`, or raise `RateLimitedError` beyond `max_attempts` per `window`.

    The row stays locked until the transaction ends, and a rollback discards the attempt.
    """
    now = datetime.now(UTC)
    is_unexpired = RateLimitModel.expires_at > now
    result = await database.execute(
        insert(RateLimitModel)
        .values(key_hash=hash_token(key), attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitModel.key_hash],
            set_={
                "attempt_count": case((is_unexpired, RateLimitModel.attempt_count + 1), else_=1),
                "expires_at": case((is_unexpired, RateLimitModel.expires_at), else_=now + window),
            },
        )
        .returning(RateLimitModel.attempt_count, RateLimitModel.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > max_attempts:
        raise RateLimitedError(
            "rate_limited",
            "Too many attempts. Please wait a little and try again.",
            retry_after_seconds=ceil((expires_at - now).total_seconds()),
        )


async def delete_attempts(database: AsyncSession, *, key: str) -> None:
    await database.execute(delete(RateLimitModel).where(RateLimitModel.key_hash == hash_token(key)))
