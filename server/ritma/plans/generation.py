"""Class selection for a new plan. This module has no I/O."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from itertools import islice, product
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


class Candidate(NamedTuple):
    id: int
    discipline_id: Discipline
    duration_min: int
    intensity: int
    place: Place


class CandidateGroup(NamedTuple):
    """Candidates that differ only in their ids."""

    ids: Sequence[int]
    discipline_id: Discipline
    duration_min: int
    intensity: int
    place: Place

    def sample_candidates(self, max_count: int, random: Random) -> list[Candidate]:
        ids = random.sample(sorted(self.ids), min(max_count, len(self.ids)))
        return [Candidate(class_id, *self[1:]) for class_id in ids]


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


def rank_match(
    slot: Slot, item: Candidate | CandidateGroup, *, is_repeat: bool = False
) -> tuple[int, ...]:
    """Return a sort key that is lowest for the closest match to `slot`."""
    return (
        abs(item.duration_min - slot.duration_min),
        is_repeat,
        item.place != slot.place,
        abs(item.intensity - slot.intensity),
    )


def shortlist_candidates(
    slots: list[Slot], groups: Sequence[CandidateGroup], random: Random
) -> list[Candidate]:
    """Return, in random order, each discipline's `len(slots)` closest matches to each slot.

    A plan cannot use them up, so it matches as closely as one generated from all of `groups`.
    """
    distinct_slots = {(slot.duration_min, slot.intensity, slot.place): slot for slot in slots}
    shortlist: set[Candidate] = set()
    for slot, discipline in product(distinct_slots.values(), Discipline):
        ranked_groups = sorted(
            (group for group in groups if group.discipline_id == discipline),
            key=partial(rank_match, slot),
        )
        matches = (
            candidate
            for group in ranked_groups
            for candidate in group.sample_candidates(len(slots), random)
        )
        shortlist.update(islice(matches, len(slots)))
    return random.sample(sorted(shortlist), len(shortlist))


def select_candidate(
    slot: Slot, pools: list[Sequence[Candidate]], last_scheduled: dict[int, date]
) -> Candidate:
    """Return the closest match to `slot` from the first pool that has an allowed class."""
    blocked_ids = {
        class_id
        for class_id, day in last_scheduled.items()
        if (slot.date - day).days <= REPEAT_INTERVAL_DAYS
    }
    for pool in pools:
        if allowed := [candidate for candidate in pool if candidate.id not in blocked_ids]:
            return min(
                allowed,
                key=lambda item: rank_match(slot, item, is_repeat=item.id in last_scheduled),
            )
    raise ConflictError(
        "not_enough_classes",
        "We don’t have enough classes for those answers yet. Try fewer days or another level.",
    )


def generate_plan(
    preferences: PlanPreferences, candidates: Sequence[Candidate], start_date: date
) -> dict[date, Candidate]:
    """Choose a class for each training date.

    `candidates` must already match her level and places. Their order breaks ties.
    """
    by_discipline = {
        discipline: [item for item in candidates if item.discipline_id == discipline]
        for discipline in preferences.disciplines
    }
    preferred = [item for item in candidates if item.discipline_id in by_discipline]
    last_scheduled: dict[int, date] = {}
    schedule = {}
    for slot in list_slots(preferences, start_date):
        pools = [by_discipline[slot.discipline], preferred, candidates]
        candidate = select_candidate(slot, pools, last_scheduled)
        last_scheduled[candidate.id] = slot.date
        schedule[slot.date] = candidate
    return schedule
