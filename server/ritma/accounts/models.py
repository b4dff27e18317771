from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, String, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ritma.catalogue.enums import Level
from ritma.core.database import Base, ExpiringModel

MAX_DISPLAY_NAME_LENGTH = 60

# Deleting a user deletes every row that refers to it through this column type.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Goal(StrEnum):
    GET_STRONGER = "getStronger"
    LOSE_WEIGHT = "loseWeight"
    IMPROVE_FITNESS = "improveFitness"
    IMPROVE_FLEXIBILITY = "improveFlexibility"
    REDUCE_STRESS = "reduceStress"


class PlacePreference(StrEnum):
    HOME = "home"
    GYM = "gym"
    BOTH = "both"


class DeviceKind(StrEnum):
    MOBILE = "mobile"
    TV = "tv"


class UserModel(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("water_goal_ml BETWEEN 500 AND 5000", name="water_goal_ml"),
        CheckConstraint("household_size BETWEEN 1 AND 12", name="household_size"),
        CheckConstraint("training_days <@ '{0,1,2,3,4,5,6}'", name="training_days"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(String(320), unique=True)
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH), default="")
    goal: Mapped[Goal | None]
    level: Mapped[Level | None]
    disciplines: Mapped[list[str]] = mapped_column(ARRAY(String(32)), default=list)
    place: Mapped[PlacePreference | None]
    training_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    preferred_time: Mapped[str] = mapped_column(String(5), default="18:30")
    water_goal_ml: Mapped[int] = mapped_column(default=2000)
    household_size: Mapped[int] = mapped_column(default=1)
    disclaimer_accepted_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeviceModel(ExpiringModel):
    """A signed-in device. Deleting the row revokes its session token."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[DeviceKind]
    name: Mapped[str] = mapped_column(String(80))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_seen_at: Mapped[datetime] = mapped_column(server_default=func.now())


class EmailLinkModel(ExpiringModel):
    __tablename__ = "email_links"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    email: Mapped[str] = mapped_column(String(320), index=True)
