from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select, update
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
    generate_schedule,
    has_exact_matches,
    list_slots,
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


async def load_groups(
    database: AsyncSession, preferences: PlanPreferences, *conditions: ColumnElement[bool]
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
            *conditions,
        )
        .group_by(*attributes)
        .order_by(*attributes)
    )
    return [
        CandidateGroup(set(class_ids), discipline_id, duration_min, intensity, place)
        for class_ids, discipline_id, duration_min, intensity, place in rows
    ]


async def load_candidate_groups(
    database: AsyncSession, preferences: PlanPreferences, start_date: date
) -> list[CandidateGroup]:
    """Return the exact matches or, if they are too few, all classes of the level and places."""
    slots = list_slots(preferences, start_date)
    groups = await load_groups(
        database,
        preferences,
        ClassModel.discipline_id.in_(preferences.disciplines),
        ClassModel.duration_min.in_({slot.duration_min for slot in slots}),
    )
    return groups if has_exact_matches(slots, groups) else await load_groups(database, preferences)


def build_plan(
    user: UserModel, *, plan_id: UUID, start_date: date, schedule: dict[date, int]
) -> PlanModel:
    return PlanModel(
        id=plan_id,
        user_id=user.id,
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
                class_id=class_id,
                scheduled_date=scheduled_date,
                time=user.preferred_time,
                status=SessionStatus.PENDING,
                origin=SessionOrigin.GENERATED,
            )
            for index, (scheduled_date, class_id) in enumerate(schedule.items())
        ],
    )


async def archive_current_plan(database: AsyncSession, user_id: UUID) -> None:
    await database.execute(
        update(PlanModel)
        .where(PlanModel.user_id == user_id, PlanModel.status != PlanStatus.ARCHIVED)
        .values(status=PlanStatus.ARCHIVED, revision=PlanModel.revision + 1)
    )


async def get_or_create_plan(
    database: AsyncSession, *, user_id: UUID, plan_id: UUID, start_date: date
) -> PlanModel:
    """Archive the current plan and generate a new one. A repeated `plan_id` changes nothing."""
    user = await lock_user(database, user_id)
    if existing_plan := await database.get(PlanModel, plan_id):
        if existing_plan.user_id != user_id:
            raise ConflictError("plan_id_taken", "We couldn’t create that plan. Please try again.")
        return existing_plan

    preferences = read_preferences(user)
    groups = await load_candidate_groups(database, preferences, start_date)
    schedule = generate_schedule(preferences, groups, start_date, Random(plan_id.int))
    await archive_current_plan(database, user_id)
    plan = build_plan(user, plan_id=plan_id, start_date=start_date, schedule=schedule)
    database.add(plan)
    return plan
