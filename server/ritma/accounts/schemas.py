from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from ritma.accounts.models import MAX_DISPLAY_NAME_LENGTH, DeviceKind, Goal, PlacePreference
from ritma.catalogue.enums import Discipline, Level
from ritma.core.schemas import CLEAN_TEXT, UNIQUE_ITEMS, Schema, TimeOfDay, Timestamp, TrainingDays

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Language = Literal["en", "es"]
DeviceName = Annotated[str, Field(max_length=80), CLEAN_TEXT]
DisplayName = Annotated[str, Field(max_length=MAX_DISPLAY_NAME_LENGTH), CLEAN_TEXT]


class EmailLinkRequest(Schema):
    email: Email
    language: Language = "en"


class EmailLinkVerification(Schema):
    token: str = Field(min_length=1, max_length=200)
    device_name: DeviceName = ""


class SessionToken(Schema):
    token: str
    user_id: UUID


class Device(Schema):
    id: UUID
    kind: DeviceKind
    name: str
    created_at: datetime
    last_seen_at: datetime
    is_current: bool


class DeviceList(Schema):
    items: list[Device]


class UserProfile(Schema):
    id: UUID
    email: str | None
    display_name: str
    goal: Goal | None
    level: Level | None
    disciplines: list[Discipline]
    place: PlacePreference | None
    training_days: list[int]
    preferred_time: str
    water_goal_ml: int
    household_size: int
    disclaimer_accepted_at: datetime | None


class ProfileUpdate(Schema):
    """Fields that are absent or null keep their stored value."""

    display_name: DisplayName | None = None
    goal: Goal | None = None
    level: Level | None = None
    disciplines: Annotated[list[Discipline], Field(min_length=1), UNIQUE_ITEMS] | None = None
    place: PlacePreference | None = None
    training_days: TrainingDays | None = None
    preferred_time: TimeOfDay | None = None
    water_goal_ml: Annotated[int, Field(ge=500, le=5000)] | None = None
    household_size: Annotated[int, Field(ge=1, le=12)] | None = None
    disclaimer_accepted_at: Timestamp | None = None
