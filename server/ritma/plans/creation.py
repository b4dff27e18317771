from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import PlacePreference, UserModel
from ritma.accounts.users import lock_user
from ritma.catalogue.enums import Discipline, Place
from ritma.catalogue.models import ClassModel
from ritma.core.errors import ConflictError
from ritma.plans.generation import (
    PLAN_LENGTH_DAYS,
    CandidateGroup,
    PlanPreferences,
    generate_plan,
    list_slots,
    shortlist_candidates,
)
from ritma.plans.models import (
    PlanModel,
    PlannedSessionModel,
    PlanStatus,
    SessionOrigin,
    SessionStatus,
)


def read_preferences(user: UserModel) -> PlanPreferences:
    if not (user.goal and user.level and user.place and user.disciplines and user.training_days):
        raise ConflictError("questionnaire_required", "Answer the questionnaire to get your plan.")
    return PlanPreferences(
        goal=user.goal,
        level=user.level,
        disciplines=[Discipline(discipline) for discipline in user.disciplines],
        places=list(Place) if user.place is PlacePreference.BOTH else [Place(user.place)],
        training_days=user.training_days,
    )


async def load_candidate_groups(
    database: AsyncSession, preferences: PlanPreferences
) -> list[CandidateGroup]:
    attributes = (
        ClassModel.discipline_id,
        ClassModel.duration_min,
        ClassModel.intensity,
        ClassModel.place,
    )
    rows = await database.execute(
        select(func.array_agg(ClassModel.id), *attributes)
        .where(
            ClassModel.is_listed(),
            ClassModel.level == preferences.level,
            ClassModel.place.in_(preferences.places),
        )
        .group_by(*attributes)
        .order_by(*attributes)
    )
    return [CandidateGroup(*row) for row in rows]


async def get_or_create_plan(
    database: AsyncSession, *, user_id: UUID, plan_id: UUID, start_date: date
) -> PlanModel:
    """Archive her current plan and generate a new one. A repeated `plan_id` changes nothing."""
    user = await lock_user(database, user_id)
    if existing_plan := await database.get(PlanModel, plan_id):
        if existing_plan.user_id != user_id:
            raise ConflictError("plan_id_taken", "We couldn’t create that plan. Please try again.")
        return existing_plan

    preferences = read_preferences(user)
    groups = await load_candidate_groups(database, preferences)
    slots = list_slots(preferences, start_date)
    candidates = shortlist_candidates(slots, groups, Random(plan_id.int))
    schedule = generate_plan(preferences, candidates, start_date)

    await database.execute(
        update(PlanModel)
        .where(PlanModel.user_id == user_id, PlanModel.status != PlanStatus.ARCHIVED)
        .values(status=PlanStatus.ARCHIVED, revision=PlanModel.revision + 1)
    )
    plan = PlanModel(
        id=plan_id,
        user_id=user_id,
        start_date=start_date,
        end_date=start_date + timedelta(days=PLAN_LENGTH_DAYS),
        status=PlanStatus.ACTIVE,
        training_days=user.training_days,
        preferred_time=user.preferred_time,
        revision=1,
        applied_operation_ids=[],
        sessions=[
            PlannedSessionModel(
                id=uuid4(),
                sort_index=index,
                class_id=candidate.id,
                scheduled_date=scheduled_date,
                time=user.preferred_time,
                status=SessionStatus.PENDING,
                origin=SessionOrigin.GENERATED,
            )
            for index, (scheduled_date, candidate) in enumerate(schedule.items())
        ],
    )
    database.add(plan)
    return plan
