from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from ritma.catalogue.enums import Discipline, Equipment, Level, Place
from ritma.core.pagination import PageQuery
from ritma.core.schemas import ContentId, Schema, Timestamp
from ritma.search.service import SearchQuery

DurationBand = Literal["15-20", "21-30", "31-45", "46-60"]
Minutes = Annotated[int, Field(ge=0, le=600)]


class ClassFilters(Schema):
    """Values within a filter are alternatives. Filters combine with AND."""

    q: SearchQuery = ""
    discipline: list[Discipline] = Field(default_factory=list)
    intensity: list[Annotated[int, Field(ge=1, le=3)]] = Field(default_factory=list)
    duration_band: list[DurationBand] = Field(default_factory=list)
    min_duration: Minutes | None = None
    max_duration: Minutes | None = None
    equipment: list[Equipment | Literal["none"]] = Field(default_factory=list)
    level: list[Level] = Field(default_factory=list)
    place: list[Place] = Field(default_factory=list)
    coach_id: ContentId | None = None
    published_after: Timestamp | None = None


class ClassPageQuery(ClassFilters, PageQuery):
    pass


class ClassItem(Schema):
    id: int
    title: str
    discipline_id: Discipline
    coach_id: int
    coach_name: str
    duration_min: int
    intensity: int
    level: Level
    equipment: list[Equipment]
    place: Place
    size_mb: int
    published_at: datetime
    cover_url: str
    thumbnail_url: str


class ClassPage(Schema):
    items: list[ClassItem]
    next_cursor: str | None


class ClassCount(Schema):
    count: int


class Chapter(Schema):
    title: str
    start_seconds: int


class ClassDetail(ClassItem):
    description: str
    chapters: list[Chapter]
    coach_photo_url: str
    preview_url: str
    video_url: str | None = Field(description="Expiring MP4 URL. Null without an entitlement.")
    stream_url: str | None = Field(description="Expiring HLS URL, if the class has a stream.")


class Coach(Schema):
    id: int
    display_name: str
    disciplines: list[Discipline]
    bio: str
    years_teaching: int
    photo_url: str
    thumbnail_url: str


class CoachPage(Schema):
    items: list[Coach]
    next_cursor: str | None


class Program(Schema):
    id: int
    title: str
    description: str
    discipline_id: Discipline
    level: Level
    place: Place
    weeks: int
    session_count: int
    cover_url: str
    thumbnail_url: str


class ProgramPage(Schema):
    items: list[Program]
    next_cursor: str | None


class ProgramSession(Schema):
    week: int
    order: int
    class_id: int


class ProgramDetail(Program):
    sessions: list[ProgramSession]
    classes: list[ClassItem]
