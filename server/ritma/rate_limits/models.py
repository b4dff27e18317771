from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from ritma.core.database import ExpiringModel


class RateLimitModel(ExpiringModel):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    attempt_count: Mapped[int]
