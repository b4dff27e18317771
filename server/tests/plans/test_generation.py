from dataclasses import replace
from datetime import date
from itertools import combinations, count

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ritma.accounts.models import Goal
from ritma.catalogue.enums import Level
from ritma.core.errors import ConflictError
from ritma.plans.generation import Candidate, PlanPreferences, generate_plan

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
