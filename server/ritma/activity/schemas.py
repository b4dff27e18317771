import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ritma.core.schemas import ContentId, LocalDate, Schema, Timestamp

Seconds = Annotated[int, Field(ge=0, le=86_400)]


class WorkoutLog(Schema):
    id: UUID
    class_id: ContentId
    session_id: UUID | None = Field(default=None, description="The planned session it completes.")
    date: LocalDate
    completed_at: Timestamp
    seconds_watched: Seconds


class Favourite(Schema):
    class_id: int
    created_at: datetime.datetime


class PlaybackPositionUpdate(Schema):
    position_seconds: Seconds
    updated_at: Timestamp


class PlaybackPosition(PlaybackPositionUpdate):
    class_id: int
