from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritma.catalogue.enums import Discipline, Level, Place
from ritma.core.database import Base
from ritma.core.publishing import PublishableModel

MIN_CLASS_MINUTES = 15
MAX_CLASS_MINUTES = 60
MAX_PROGRAM_WEEKS = 12
MAX_SESSIONS_PER_WEEK = 7


class CoachModel(PublishableModel):
    __tablename__ = "coaches"

    display_name: Mapped[str] = mapped_column(String(80))
    disciplines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    bio: Mapped[str] = mapped_column(Text)
    years_teaching: Mapped[int]
    image_key: Mapped[str | None] = mapped_column(String(64))

    def __str__(self) -> str:
        return self.display_name


class ClassModel(PublishableModel):
    __tablename__ = "classes"
    __table_args__ = (
        CheckConstraint("intensity BETWEEN 1 AND 3", name="intensity"),
        CheckConstraint(
            f"status = 'draft' OR (duration_min BETWEEN {MIN_CLASS_MINUTES} AND {MAX_CLASS_MINUTES}"
            " AND video_key IS NOT NULL AND image_key IS NOT NULL)",
            name="released_class_has_media",
        ),
        # Lists and counts filter within this index, without reading the much wider rows.
        Index(
            "ix_classes_filters",
            "published_at",
            "id",
            postgresql_include=[
                "status",
                "discipline_id",
                "level",
                "place",
                "intensity",
                "duration_min",
                "equipment",
                "search_text",
            ],
        ),
        # Plan generation reads its candidate groups from this index, in order.
        Index(
            "ix_classes_plan_candidates",
            "level",
            "discipline_id",
            "duration_min",
            "intensity",
            "place",
            postgresql_include=["id", "status", "published_at"],
        ),
        Index(None, "discipline_id", "published_at", "id"),
        Index(None, "coach_id", "published_at", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    title: Mapped[str] = mapped_column(String(120))
    description: Mapped[str] = mapped_column(Text)
    discipline_id: Mapped[Discipline]
    coach_id: Mapped[int] = mapped_column(ForeignKey("coaches.id"))
    duration_min: Mapped[int] = mapped_column(default=0)
    intensity: Mapped[int]
    level: Mapped[Level]
    equipment: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    place: Mapped[Place]
    # Items are {"title": str, "start_seconds": int}, in ascending order.
    chapters: Mapped[list[dict[str, str | int]]] = mapped_column(JSONB, default=list)
    image_key: Mapped[str | None] = mapped_column(String(64))
    video_key: Mapped[str | None] = mapped_column(String(64))
    has_stream: Mapped[bool] = mapped_column(default=False)
    size_mb: Mapped[int] = mapped_column(default=0)
    # Title, coach name and discipline. Database triggers maintain it.
    search_text: Mapped[str] = mapped_column(Text, server_default="", deferred=True)

    coach: Mapped[CoachModel] = relationship()


class ClassCountModel(Base):
    """The number of listed and upcoming classes with these attributes. A trigger maintains it."""

    __tablename__ = "class_counts"

    discipline_id: Mapped[str] = mapped_column(Text, primary_key=True)
    level: Mapped[str] = mapped_column(Text, primary_key=True)
    place: Mapped[str] = mapped_column(Text, primary_key=True)
    intensity: Mapped[int] = mapped_column(primary_key=True)
    duration_min: Mapped[int] = mapped_column(primary_key=True)
    equipment: Mapped[list[str]] = mapped_column(ARRAY(Text), primary_key=True)
    class_count: Mapped[int]


class ProgramModel(PublishableModel):
    __tablename__ = "programs"

    title: Mapped[str] = mapped_column(String(120))
    description: Mapped[str] = mapped_column(Text)
    discipline_id: Mapped[Discipline]
    level: Mapped[Level]
    place: Mapped[Place]
    image_key: Mapped[str | None] = mapped_column(String(64))

    sessions: Mapped[list["ProgramSessionModel"]] = relationship(
        back_populates="program",
        cascade="all, delete-orphan",
        order_by="(ProgramSessionModel.week, ProgramSessionModel.order)",
    )


class ProgramSessionModel(Base):
    __tablename__ = "program_sessions"
    __table_args__ = (
        UniqueConstraint("program_id", "week", "order"),
        CheckConstraint(
            f"week BETWEEN 1 AND {MAX_PROGRAM_WEEKS}"
            f' AND "order" BETWEEN 1 AND {MAX_SESSIONS_PER_WEEK}',
            name="position",
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    program_id: Mapped[int] = mapped_column(ForeignKey("programs.id", ondelete="CASCADE"))
    week: Mapped[int]
    order: Mapped[int]
    class_id: Mapped[int] = mapped_column(ForeignKey("classes.id"), index=True)

    program: Mapped[ProgramModel] = relationship(back_populates="sessions")
