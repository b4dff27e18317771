from dataclasses import replace
from datetime import date
from itertools import combinations, count, islice
from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ritma.accounts.models import Goal
from ritma.catalogue.enums import Level
from ritma.core.errors import ConflictError
from ritma.plans.generation import CandidateGroup, PlanPreferences, generate_schedule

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


def build_group(class_count=60, discipline="yoga", duration=30, intensity=2, place="home"):
    return CandidateGroup(
        set(islice(class_ids, class_count)), discipline, duration, intensity, place
    )


def build_schedule(groups, start_date=MONDAY, seed=0, **preferences):
    return generate_schedule(replace(PREFERENCES, **preferences), groups, start_date, Random(seed))


def list_scheduled_values(groups, attribute, **preferences):
    """Generate a schedule, and return `attribute` of each of its classes in date order."""
    values = {
        class_id: getattr(group, attribute) for group in groups for class_id in group.class_ids
    }
    return [values[class_id] for class_id in build_schedule(groups, **preferences).values()]


@given(st.dates(date(2026, 1, 1), date(2030, 1, 1)), st.sets(st.integers(0, 6), min_size=1))
def test_each_training_day_gets_eight_sessions(start_date, training_days):
    schedule = build_schedule([build_group()], start_date, training_days=list(training_days))
    assert len(schedule) == 8 * len(training_days)


@given(st.integers(1, 15), st.integers(14, 20), st.sets(st.integers(0, 6), min_size=1))
def test_no_class_repeats_within_fourteen_days(matching_count, longer_count, training_days):
    groups = [build_group(matching_count), build_group(longer_count, duration=45)]
    schedule = build_schedule(groups, training_days=list(training_days))
    for first, second in combinations(schedule, 2):
        assert schedule[first] != schedule[second] or (second - first).days > 14


def test_weekday_zero_is_sunday():
    assert min(build_schedule([build_group()], training_days=[0])) == date(2027, 1, 17)


def test_no_class_repeats_when_there_are_enough():
    groups = [build_group(12), build_group(12, intensity=3)]
    assert len(set(build_schedule(groups).values())) == 24


def test_disciplines_rotate():
    groups = [build_group(), build_group(discipline="hiit")]
    disciplines = list_scheduled_values(groups, "discipline_id", disciplines=["hiit", "yoga"])
    assert disciplines == ["hiit", "yoga"] * 12


def test_beginner_gets_twenty_minutes_in_the_first_two_weeks():
    groups = [build_group(), build_group(duration=20)]
    durations = list_scheduled_values(groups, "duration_min", level=Level.BEGINNER)
    assert durations == [20] * 6 + [30] * 18


def test_goal_sets_the_intensity():
    groups = [build_group(), build_group(intensity=1)]
    assert set(list_scheduled_values(groups, "intensity", goal=Goal.REDUCE_STRESS)) == {1}


def test_both_places_are_mixed_evenly():
    groups = [build_group(), build_group(place="gym")]
    assert list_scheduled_values(groups, "place", places=["home", "gym"]).count("gym") == 12


def test_duration_is_relaxed_before_discipline():
    groups = [build_group(discipline="hiit"), build_group(duration=60), build_group(duration=35)]
    assert set(list_scheduled_values(groups, "duration_min")) == {35}


def test_equally_close_durations_are_mixed():
    groups = [build_group(duration=25), build_group(duration=35)]
    assert set(list_scheduled_values(groups, "duration_min")) == {25, 35}


def test_another_preferred_discipline_is_used_before_any_discipline():
    groups = [build_group(discipline="dance"), build_group(discipline="hiit")]
    disciplines = list_scheduled_values(groups, "discipline_id", disciplines=["yoga", "hiit"])
    assert set(disciplines) == {"hiit"}


def test_any_discipline_is_the_last_fallback():
    assert len(build_schedule([build_group(discipline="dance")])) == 24


def test_too_few_classes_is_a_conflict():
    with pytest.raises(ConflictError):
        build_schedule([build_group(14)], training_days=EVERY_DAY)


def test_classes_differ_between_seeds():
    groups = [build_group(500)]
    first, second = (set(build_schedule(groups, seed=seed).values()) for seed in (1, 2))
    assert first != second
