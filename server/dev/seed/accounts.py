from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from uuid import NAMESPACE_URL, uuid4, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_store import set_entitlement_status
from ritma.accounts.models import Goal, PlacePreference, UserModel
from ritma.activity.models import FavouriteModel, WorkoutLogModel
from ritma.billing.verifier import EntitlementStatus
from ritma.catalogue.enums import Level
from ritma.plans.creation import get_or_create_plan
from ritma.plans.models import PlanModel, SessionStatus
from ritma.wellbeing.models import HydrationEntryModel, MoodEntryModel


class Scenario(StrEnum):
    FIRST_DAY = "firstDay"
    WEEK_FOUR = "weekFour"


ELAPSED_DAYS = {Scenario.FIRST_DAY: 0, Scenario.WEEK_FOUR: 23}
TRAINING_DAY_OFFSETS = [0, 2, 3, 5]
SKIPPED_SESSION_INDEX = 6
FAVOURITE_COUNT = 4
DAILY_WATER_ML = [1750, 2000, 1500, 2250, 2000, 1250, 2000]
DAILY_MOOD_SCORES = [3, 2, 4, 5, 4, 3, 4, 4]

TEST_ACCOUNTS = [
    ("member@example.com", "Hannah Reid", EntitlementStatus.ACTIVE, Scenario.WEEK_FOUR),
    ("visitor@example.com", "Noor Haddad", EntitlementStatus.NONE, Scenario.FIRST_DAY),
    ("expired@example.com", "Lucía Marín", EntitlementStatus.EXPIRED, Scenario.WEEK_FOUR),
    ("new@example.com", "", EntitlementStatus.NONE, None),
]


def get_midday(day: date) -> datetime:
    return datetime.combine(day, time(hour=12), UTC)


def add_workout_history(database: AsyncSession, plan: PlanModel, today: date) -> None:
    past_sessions = [session for session in plan.sessions if session.scheduled_date < today]
    for index, session in enumerate(past_sessions):
        if index == SKIPPED_SESSION_INDEX:
            session.status = SessionStatus.SKIPPED
            continue
        session.status = SessionStatus.DONE
        database.add(
            WorkoutLogModel(
                user_id=plan.user_id,
                id=uuid4(),
                class_id=session.class_id,
                session_id=session.id,
                date=session.scheduled_date,
                completed_at=get_midday(session.scheduled_date),
                seconds_watched=1800,
            )
        )
    for session in past_sessions[:FAVOURITE_COUNT]:
        database.add(FavouriteModel(user_id=plan.user_id, class_id=session.class_id))


def add_wellbeing_history(database: AsyncSession, plan: PlanModel, today: date) -> None:
    for index in range((today - plan.start_date).days):
        day = today - timedelta(days=index + 1)
        key = {"user_id": plan.user_id, "date": day, "updated_at": get_midday(day)}
        amount_ml = DAILY_WATER_ML[index % len(DAILY_WATER_ML)]
        score = DAILY_MOOD_SCORES[index % len(DAILY_MOOD_SCORES)]
        database.add(HydrationEntryModel(amount_ml=amount_ml, **key))
        database.add(MoodEntryModel(score=score, note="", **key))


async def apply_scenario(
    database: AsyncSession, user: UserModel, scenario: Scenario, today: date
) -> None:
    """Give a user without questionnaire answers a plan that has a pending session on `today`."""
    if user.goal is not None:
        return
    start_date = today - timedelta(days=ELAPSED_DAYS[scenario])
    user.goal = Goal.GET_STRONGER
    user.level = Level.INTERMEDIATE
    user.disciplines = ["strength", "yoga", "hiit", "pilates", "barre"]
    user.place = PlacePreference.HOME
    user.training_days = sorted(
        (today.isoweekday() + offset) % 7 for offset in TRAINING_DAY_OFFSETS
    )
    user.disclaimer_accepted_at = get_midday(start_date)
    plan = await get_or_create_plan(
        database,
        user_id=user.id,
        plan_id=uuid5(NAMESPACE_URL, f"mailto:{user.email}"),
        start_date=start_date,
    )
    add_workout_history(database, plan, today)
    add_wellbeing_history(database, plan, today)


async def seed_test_accounts(database: AsyncSession, today: date) -> None:
    for email, display_name, entitlement_status, scenario in TEST_ACCOUNTS:
        if await database.scalar(select(UserModel.id).where(UserModel.email == email)):
            continue
        user = UserModel(email=email, display_name=display_name)
        database.add(user)
        await database.flush()
        await set_entitlement_status(database, user.id, entitlement_status)
        if scenario is not None:
            await apply_scenario(database, user, scenario, today)
