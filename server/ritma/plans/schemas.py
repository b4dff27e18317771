from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from ritma.core.schemas import ContentId, LocalDate, Schema, TimeOfDay, TrainingDays
from ritma.plans.models import PlanStatus, SessionOrigin, SessionStatus

MAX_SESSIONS = 400
MAX_APPLIED_OPERATION_IDS = 100


class PlanRequest(Schema):
    id: UUID
    # The upper bound leaves room for `end_date` within the range of `LocalDate`.
    start_date: date = Field(ge=date(2000, 1, 1), le=date(2090, 1, 1))


class PlannedSession(Schema):
    id: UUID
    class_id: ContentId
    scheduled_date: LocalDate
    time: TimeOfDay
    status: SessionStatus
    origin: SessionOrigin


class PlanContent(Schema):
    end_date: LocalDate
    training_days: TrainingDays
    preferred_time: TimeOfDay
    sessions: list[PlannedSession] = Field(max_length=MAX_SESSIONS)
    applied_operation_ids: list[UUID] = Field(max_length=MAX_APPLIED_OPERATION_IDS)


class PlanUpdate(PlanContent):
    status: Literal[PlanStatus.ACTIVE, PlanStatus.COMPLETED]


class Plan(PlanContent):
    id: UUID
    start_date: LocalDate
    status: PlanStatus
    revision: int
