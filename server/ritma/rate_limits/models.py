from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.database import ExpiringModel


class RateLimitModel(ExpiringModel):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    # Set for a per-account limit, so that the row is deleted with the account.
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    attempt_count: Mapped[int]
