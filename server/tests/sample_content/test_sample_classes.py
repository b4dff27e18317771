from datetime import date
from itertools import pairwise, product
from random import Random

import av
import pytest

from dev.sample_videos import CLIP_PATHS, repeat_clip
from dev.seed.classes import build_class_rows
from ritma.accounts.models import Goal
from ritma.catalogue.enums import Discipline, Level, Place
from ritma.plans.generation import CandidateGroup, PlanPreferences, generate_schedule, list_slots


@pytest.fixture(scope="module")
def rows():
    return build_class_rows()


def test_there_are_over_3100_distinct_titles(rows):
    assert len({row["title"] for row in rows}) == len(rows) > 3100


def test_content_is_deterministic(rows):
    assert build_class_rows() == rows


@pytest.mark.parametrize("disciplines", [list(Discipline), *([item] for item in Discipline)])
def test_consecutive_classes_have_different_covers(rows, disciplines):
    covers = [row["cover_name"] for row in rows if row["discipline_id"] in disciplines]
    assert all(first != second for first, second in pairwise(covers))


def test_daily_plan_in_any_one_discipline_relaxes_no_rule(rows):
    for discipline, level, place in product(Discipline, Level, Place):
        preferences = PlanPreferences(
            goal=Goal.LOSE_WEIGHT,
            level=level,
            disciplines=[discipline],
            places=[place],
            training_days=list(range(7)),
        )
        groups = [
            CandidateGroup(
                {index}, row["discipline_id"], row["duration_min"], row["intensity"], place
            )
            for index, row in enumerate(rows)
            if (row["level"], row["place"]) == (level, place)
        ]
        schedule = generate_schedule(preferences, groups, date(2027, 1, 11), Random(0))
        scheduled_rows = [rows[index] for index in schedule.values()]
        assert [(row["discipline_id"], row["duration_min"]) for row in scheduled_rows] == [
            (slot.discipline, slot.duration_min)
            for slot in list_slots(preferences, date(2027, 1, 11))
        ]


@pytest.mark.parametrize("clip_name", sorted(CLIP_PATHS))
def test_repeated_clip_has_the_requested_duration(tmp_path, clip_name):
    repeat_clip(CLIP_PATHS[clip_name], tmp_path / "video.mp4", 120)
    with av.open(tmp_path / "video.mp4") as video:
        assert video.duration / av.time_base == pytest.approx(120, abs=0.2)
