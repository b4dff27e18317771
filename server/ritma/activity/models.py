import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.database import Base
from ritma.core.latest_write import LatestWriteModel


class WorkoutLogModel(Base):
    __tablename__ = "workout_logs"
    __table_args__ = (
        CheckConstraint("seconds_watched BETWEEN 0 AND 86400", name="seconds_watched"),
        Index(None, "user_id", "completed_at", "id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    class_id: Mapped[int] = mapped_column(ForeignKey("classes.id"), index=True)
    session_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    completed_at: Mapped[datetime.datetime]
    seconds_watched: Mapped[int]


class FavouriteModel(Base):
    __tablename__ = "favourites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    class_id: Mapped[int] = mapped_column(ForeignKey("classes.id"), primary_key=True, index=True)
    created_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now())


class PlaybackPositionModel(LatestWriteModel):
    __tablename__ = "playback_positions"
    __table_args__ = (
        CheckConstraint("position_seconds BETWEEN 0 AND 86400", name="position_seconds"),
        Index(None, "user_id", "updated_at"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    class_id: Mapped[int] = mapped_column(ForeignKey("classes.id"), primary_key=True, index=True)
    position_seconds: Mapped[int]
