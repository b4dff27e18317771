"""Class selection for a new plan. This module has no I/O."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from typing import NamedTuple

from ritma.accounts.models import Goal
from ritma.catalogue.enums import Discipline, Level, Place
from ritma.core.errors import ConflictError

PLAN_LENGTH_DAYS = 56
REPEAT_INTERVAL_DAYS = 14
BEGINNER_PHASE_DAYS = 14
BEGINNER_DURATION_MIN = 20
DEFAULT_DURATION_MIN = 30

INTENSITY_BY_GOAL = {
    Goal.GET_STRONGER: 2,
    Goal.LOSE_WEIGHT: 3,
    Goal.IMPROVE_FITNESS: 2,
    Goal.IMPROVE_FLEXIBILITY: 1,
    Goal.REDUCE_STRESS: 1,
}


@dataclass(frozen=True, kw_only=True)
class PlanPreferences:
    goal: Goal
    level: Level
    disciplines: list[Discipline]
    places: list[Place]
    training_days: list[int]


class CandidateGroup(NamedTuple):
    """The classes that share every attribute by which a class is chosen."""

    class_ids: set[int]
    discipline_id: Discipline
    duration_min: int
    intensity: int
    place: Place


class Slot(NamedTuple):
    """The ideal class for one training date."""

    date: date
    discipline: Discipline
    duration_min: int
    intensity: int
    place: Place


def list_slots(preferences: PlanPreferences, start_date: date) -> list[Slot]:
    dates = [start_date + timedelta(days=offset) for offset in range(PLAN_LENGTH_DAYS)]
    training_dates = [day for day in dates if day.isoweekday() % 7 in preferences.training_days]
    slots = []
    for index, day in enumerate(training_dates):
        cycle_index, discipline_index = divmod(index, len(preferences.disciplines))
        is_beginner_phase = (
            preferences.level is Level.BEGINNER and (day - start_date).days < BEGINNER_PHASE_DAYS
        )
        # Adding `cycle_index` makes each discipline alternate between the places.
        place_index = (discipline_index + cycle_index) % len(preferences.places)
        slots.append(
            Slot(
                date=day,
                discipline=preferences.disciplines[discipline_index],
                duration_min=BEGINNER_DURATION_MIN if is_beginner_phase else DEFAULT_DURATION_MIN,
                intensity=INTENSITY_BY_GOAL[preferences.goal],
                place=preferences.places[place_index],
            )
        )
    return slots


def has_exact_matches(slots: list[Slot], groups: list[CandidateGroup]) -> bool:
    """Return whether each slot's discipline and duration has more classes than can be blocked."""
    class_counts = Counter[tuple[Discipline, int]]()
    for group in groups:
        class_counts[group.discipline_id, group.duration_min] += len(group.class_ids)
    # A schedule has at most one class a day, so each day of the interval blocks at most one.
    return all(
        class_counts[slot.discipline, slot.duration_min] > REPEAT_INTERVAL_DAYS for slot in slots
    )


def rank_match(slot: Slot, group: CandidateGroup, scheduled_ids: set[int]) -> tuple[int, ...]:
    """Return a sort key that is lowest for the closest match to `slot`."""
    return (
        abs(group.duration_min - slot.duration_min),
        group.class_ids.issubset(scheduled_ids),
        group.place != slot.place,
        abs(group.intensity - slot.intensity),
    )


def choose_class_id(
    slot: Slot, pools: list[list[CandidateGroup]], schedule: dict[date, int], random: Random
) -> int:
    """Return the closest match to `slot` from the first pool that has an allowed class."""
    scheduled_ids = set(schedule.values())
    blocked_ids = {
        class_id
        for day, class_id in schedule.items()
        if (slot.date - day).days <= REPEAT_INTERVAL_DAYS
    }
    for pool in pools:
        if allowed_groups := [group for group in pool if not group.class_ids.issubset(blocked_ids)]:
            class_ids = min(
                allowed_groups,
                key=lambda group: (rank_match(slot, group, scheduled_ids), random.random()),
            ).class_ids
            return random.choice(sorted((class_ids - scheduled_ids) or (class_ids - blocked_ids)))
    raise ConflictError(
        "not_enough_classes",
        "We don’t have enough classes for those answers yet. Try fewer days or another level.",
    )


def generate_schedule(
    preferences: PlanPreferences, groups: list[CandidateGroup], start_date: date, random: Random
) -> dict[date, int]:
    """Return a class id for each training date.

    `groups` must already match the level and places of `preferences`. `random` breaks ties.
    """
    groups_by_discipline = {
        discipline: [group for group in groups if group.discipline_id == discipline]
        for discipline in preferences.disciplines
    }
    preferred_groups = [group for group in groups if group.discipline_id in groups_by_discipline]
    schedule: dict[date, int] = {}
    for slot in list_slots(preferences, start_date):
        pools = [groups_by_discipline[slot.discipline], preferred_groups, groups]
        schedule[slot.date] = choose_class_id(slot, pools, schedule, random)
    return schedule
