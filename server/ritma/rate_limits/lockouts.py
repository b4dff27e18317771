"""Limits that count only failed attempts, and refuse every attempt once the maximum is reached."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.tokens import hash_token
from ritma.rate_limits.models import RateLimitModel


@dataclass(frozen=True)
class FailureCounter:
    """Resets `duration` after the latest failure."""

    row: RateLimitModel
    max_failures: int
    duration: timedelta

    def get_lockout_seconds(self) -> int:
        """Return the lockout's remaining time, or 0 if attempts are allowed."""
        if self.row.attempt_count < self.max_failures:
            return 0
        return max(1, ceil((self.row.expires_at - datetime.now(UTC)).total_seconds()))

    def record_failure(self) -> None:
        self.row.attempt_count += 1
        self.row.expires_at = datetime.now(UTC) + self.duration


async def acquire_failure_counter(
    database: AsyncSession,
    *,
    key: str,
    max_failures: int,
    duration: timedelta,
    user_id: UUID | None = None,
) -> FailureCounter:
    """Return the counter for `key`. Other callers for `key` wait until the transaction ends."""
    now = datetime.now(UTC)
    current_count = case((RateLimitModel.expires_at > now, RateLimitModel.attempt_count), else_=0)
    rows = await database.scalars(
        insert(RateLimitModel)
        .values(key_hash=hash_token(key), user_id=user_id, attempt_count=0, expires_at=now)
        .on_conflict_do_update(
            index_elements=[RateLimitModel.key_hash], set_={"attempt_count": current_count}
        )
        .returning(RateLimitModel)
    )
    return FailureCounter(rows.one(), max_failures, duration)
