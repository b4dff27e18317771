from datetime import datetime

from sqlalchemy import String, func
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.database import ExpiringModel
from ritma.tv.codes import CODE_LENGTH


class TvPairingModel(ExpiringModel):
    """Pending until `user_id` is set, and deleted when the TV collects its session token."""

    __tablename__ = "tv_pairings"

    code: Mapped[str] = mapped_column(String(CODE_LENGTH), primary_key=True)
    secret_hash: Mapped[str] = mapped_column(String(64), unique=True)
    tv_device_id: Mapped[str] = mapped_column(String(100), index=True)
    device_name: Mapped[str] = mapped_column(String(80))
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
