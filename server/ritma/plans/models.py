from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, String, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritma.accounts.models import UserId
from ritma.core.database import Base


class PlanStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    ARCHIVED = "archived"


class SessionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"
    MISSED = "missed"


class SessionOrigin(StrEnum):
    GENERATED = "generated"
    MANUAL = "manual"
    PROGRAM = "program"


class PlannedSessionModel(Base):
    __tablename__ = "planned_sessions"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders the sessions that share a date.
    sort_index: Mapped[int]
    class_id: Mapped[int] = mapped_column(ForeignKey("classes.id"), index=True)
    scheduled_date: Mapped[date]
    time: Mapped[str] = mapped_column(String(5))
    status: Mapped[SessionStatus]
    origin: Mapped[SessionOrigin]


SESSION_ORDER = (PlannedSessionModel.scheduled_date, PlannedSessionModel.sort_index)


class PlanModel(Base):
    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint("end_date >= start_date + 56", name="end_date"),
        CheckConstraint(
            "cardinality(training_days) > 0 AND training_days <@ '{0,1,2,3,4,5,6}'",
            name="training_days",
        ),
        Index(
            "uq_plans_current_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'archived'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[PlanStatus]
    training_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    preferred_time: Mapped[str] = mapped_column(String(5))
    revision: Mapped[int]
    applied_operation_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    sessions: Mapped[list[PlannedSessionModel]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=SESSION_ORDER
    )
