import datetime

from sqlalchemy import CheckConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.latest_write import LatestWriteModel


class HydrationEntryModel(LatestWriteModel):
    __tablename__ = "hydration_entries"
    __table_args__ = (CheckConstraint("amount_ml BETWEEN 0 AND 6000", name="amount_ml"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    amount_ml: Mapped[int]


class MoodEntryModel(LatestWriteModel):
    __tablename__ = "mood_entries"
    __table_args__ = (CheckConstraint("score BETWEEN 1 AND 5", name="score"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    score: Mapped[int]
    note: Mapped[str] = mapped_column(String(200))
