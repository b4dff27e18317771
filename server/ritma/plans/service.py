from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.users import lock_user
from ritma.catalogue.classes import require_released_classes
from ritma.core.errors import InvalidFieldError, NotFoundError, PreconditionFailedError
from ritma.plans.generation import PLAN_LENGTH_DAYS
from ritma.plans.models import PlanModel, PlannedSessionModel, PlanStatus, SessionStatus
from ritma.plans.schemas import MAX_SESSIONS, PlannedSession, PlanUpdate

MAX_PLAN_LENGTH_DAYS = MAX_SESSIONS * 7

SELECT_CURRENT_PLAN = select(PlanModel).where(
    PlanModel.user_id == bindparam("user_id"), PlanModel.status != PlanStatus.ARCHIVED
)


class PlanNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("plan_not_found", "We couldn’t find that plan.")


async def load_current_plan(database: AsyncSession, user_id: UUID) -> PlanModel | None:
    plans = await database.scalars(SELECT_CURRENT_PLAN, {"user_id": user_id})
    return plans.unique().one_or_none()


def index_done_sessions(sessions: list[PlannedSession]) -> dict[UUID, PlannedSession]:
    return {session.id: session for session in sessions if session.status is SessionStatus.DONE}


def validate_update(plan: PlanModel, update: PlanUpdate) -> None:
    if not PLAN_LENGTH_DAYS <= (update.end_date - plan.start_date).days <= MAX_PLAN_LENGTH_DAYS:
        raise InvalidFieldError(
            "endDate",
            f"Input should be {PLAN_LENGTH_DAYS} to {MAX_PLAN_LENGTH_DAYS} days after startDate",
        )
    if len({session.id for session in update.sessions}) != len(update.sessions):
        raise InvalidFieldError("sessions", "Session ids should be unique")
    for index, session in enumerate(update.sessions):
        if not plan.start_date <= session.scheduled_date <= update.end_date:
            raise InvalidFieldError(
                f"sessions.{index}.scheduledDate", "Input should be between startDate and endDate"
            )
    stored_sessions = [PlannedSession.model_validate(session) for session in plan.sessions]
    if index_done_sessions(update.sessions) != index_done_sessions(stored_sessions):
        raise InvalidFieldError("sessions", "Only a workout log can change the done sessions")


def replace_sessions(plan: PlanModel, sessions: list[PlannedSession]) -> None:
    """Reuse the stored rows by id, so that the flush writes only the sessions that changed."""
    rows_by_id = {row.id: row for row in plan.sessions}
    rows = []
    for index, session in enumerate(sessions):
        row = rows_by_id.get(session.id) or PlannedSessionModel()
        row.sort_index = index
        for field, value in session:
            setattr(row, field, value)
        rows.append(row)
    plan.sessions = rows


async def apply_plan_update(
    database: AsyncSession, *, user_id: UUID, plan_id: UUID, revision: int, update: PlanUpdate
) -> PlanModel:
    await lock_user(database, user_id)
    plan = await database.get(PlanModel, plan_id)
    if plan is None or plan.user_id != user_id:
        raise PlanNotFoundError
    if plan.revision != revision or plan.status is PlanStatus.ARCHIVED:
        raise PreconditionFailedError("plan_changed", "Your plan was changed on another device.")
    validate_update(plan, update)
    stored_class_ids = {session.class_id for session in plan.sessions}
    new_class_ids = {session.class_id for session in update.sessions} - stored_class_ids
    await require_released_classes(database, new_class_ids, field="sessions.classId")

    for field, value in update.model_dump(exclude={"sessions"}).items():
        setattr(plan, field, value)
    replace_sessions(plan, update.sessions)
    plan.revision += 1
    return plan


async def complete_session(
    database: AsyncSession, *, user_id: UUID, session_id: UUID, class_id: int, local_date: date
) -> None:
    """Set an unfinished session of the current plan to done. The caller holds the user lock."""
    plan = await load_current_plan(database, user_id)
    if plan is None:
        return
    for session in plan.sessions:
        is_unfinished = session.status in (SessionStatus.PENDING, SessionStatus.MISSED)
        if session.id == session_id and is_unfinished:
            session.status = SessionStatus.DONE
            session.class_id = class_id
            session.scheduled_date = min(max(local_date, plan.start_date), plan.end_date)
            plan.revision += 1
