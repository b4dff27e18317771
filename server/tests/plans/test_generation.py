from dataclasses import replace
from datetime import date
from itertools import combinations, count
from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ritma.accounts.models import Goal
from ritma.catalogue.enums import Level
from ritma.core.errors import ConflictError
from ritma.plans.generation import (
    Candidate,
    CandidateGroup,
    PlanPreferences,
    generate_plan,
    list_slots,
    shortlist_candidates,
)

MONDAY = date(2027, 1, 11)
EVERY_DAY = list(range(7))
PREFERENCES = PlanPreferences(
    goal=Goal.GET_STRONGER,
    level=Level.INTERMEDIATE,
    disciplines=["yoga"],
    places=["home"],
    training_days=[1, 3, 5],
)
class_ids = count(1)


def build_candidates(size=60, discipline="yoga", duration=30, intensity=2, place="home"):
    return [Candidate(next(class_ids), discipline, duration, intensity, place) for _ in range(size)]


def build_group(size, **attributes):
    candidates = build_candidates(size, **attributes)
    return CandidateGroup([candidate.id for candidate in candidates], *candidates[0][1:])


def build_shortlist(groups, seed=0, **preferences):
    slots = list_slots(replace(PREFERENCES, training_days=EVERY_DAY, **preferences), MONDAY)
    return shortlist_candidates(slots, groups, Random(seed))


def generate_schedule(candidates, start_date=MONDAY, **preferences):
    return generate_plan(replace(PREFERENCES, **preferences), candidates, start_date)


@given(st.dates(date(2026, 1, 1), date(2030, 1, 1)), st.sets(st.integers(0, 6), min_size=1))
def test_each_training_day_gets_eight_sessions(start_date, training_days):
    schedule = generate_schedule(build_candidates(), start_date, training_days=list(training_days))
    assert len(schedule) == 8 * len(training_days)


@given(st.integers(15, 30), st.sets(st.integers(0, 6), min_size=1))
def test_no_class_repeats_within_fourteen_days(class_count, training_days):
    schedule = generate_schedule(build_candidates(class_count), training_days=list(training_days))
    for first, second in combinations(schedule, 2):
        assert schedule[first] != schedule[second] or (second - first).days > 14


def test_weekday_zero_is_sunday():
    assert min(generate_schedule(build_candidates(), training_days=[0])) == date(2027, 1, 17)


def test_no_class_repeats_when_there_are_enough():
    assert len(set(generate_schedule(build_candidates(24)).values())) == 24


def test_disciplines_rotate():
    candidates = build_candidates() + build_candidates(discipline="hiit")
    schedule = generate_schedule(candidates, disciplines=["hiit", "yoga"])
    assert [item.discipline_id for item in schedule.values()] == ["hiit", "yoga"] * 12


def test_beginner_gets_twenty_minutes_in_the_first_two_weeks():
    candidates = build_candidates() + build_candidates(duration=20)
    schedule = generate_schedule(candidates, level=Level.BEGINNER)
    assert [item.duration_min for item in schedule.values()] == [20] * 6 + [30] * 18


def test_goal_sets_the_intensity():
    candidates = build_candidates() + build_candidates(intensity=1)
    schedule = generate_schedule(candidates, goal=Goal.REDUCE_STRESS)
    assert {item.intensity for item in schedule.values()} == {1}


def test_both_places_are_mixed_evenly():
    candidates = build_candidates() + build_candidates(place="gym")
    schedule = generate_schedule(candidates, places=["home", "gym"])
    assert [item.place for item in schedule.values()].count("gym") == 12


def test_duration_is_relaxed_before_discipline():
    candidates = (
        build_candidates(discipline="hiit")
        + build_candidates(duration=60)
        + build_candidates(duration=35)
    )
    assert {item.duration_min for item in generate_schedule(candidates).values()} == {35}


def test_her_other_discipline_is_used_before_any_discipline():
    candidates = build_candidates(discipline="dance") + build_candidates(discipline="hiit")
    schedule = generate_schedule(candidates, disciplines=["yoga", "hiit"])
    assert {item.discipline_id for item in schedule.values()} == {"hiit"}


def test_any_discipline_is_the_last_fallback():
    assert len(generate_schedule(build_candidates(discipline="dance"))) == 24


def test_too_few_classes_is_a_conflict():
    with pytest.raises(ConflictError):
        generate_schedule(build_candidates(14), training_days=EVERY_DAY)


def test_shortlist_keeps_one_closest_match_per_session():
    groups = [build_group(500, duration=45), build_group(500, duration=35), build_group(20)]
    durations = [candidate.duration_min for candidate in build_shortlist(groups)]
    assert sorted(durations) == [30] * 20 + [35] * 36


def test_shortlist_covers_each_duration_and_place_of_the_plan():
    formats = {(20, "home"), (20, "gym"), (30, "home"), (30, "gym")}
    groups = [build_group(100, duration=duration, place=place) for duration, place in formats]
    shortlist = build_shortlist(groups, level=Level.BEGINNER, places=["home", "gym"])
    assert {(candidate.duration_min, candidate.place) for candidate in shortlist} == formats


def test_shortlist_keeps_other_disciplines_as_a_fallback():
    assert len(build_shortlist([build_group(5), build_group(30, discipline="hiit")])) == 35


def test_shortlist_differs_between_plans():
    groups = [build_group(500)]
    assert set(build_shortlist(groups, seed=1)) != set(build_shortlist(groups, seed=2))
