from datetime import UTC, datetime

import pytest

from ritma.activity import service
from tests.factories import build_workout_log

EARLIER = "2026-01-11T08:00:00Z"
LATER = "2026-01-11T09:00:00Z"


def save_water(account, amount_ml, updated_at):
    body = {"amountMl": amount_ml, "updatedAt": updated_at}
    return account.put("/hydration/2026-01-11", json=body)


def test_later_hydration_write_wins_when_it_arrives_first(visitor):
    save_water(visitor, 750, LATER)
    assert save_water(visitor, 500, EARLIER).json()["amountMl"] == 750


def test_future_timestamp_does_not_block_later_writes(visitor):
    save_water(visitor, 250, "2099-01-01T00:00:00Z")
    assert save_water(visitor, 500, datetime.now(UTC).isoformat()).json()["amountMl"] == 500


def test_hydration_above_6000_ml_is_refused(visitor):
    assert save_water(visitor, 6250, LATER).json()["message"].startswith("amountMl: ")


def test_second_mood_of_a_date_replaces_the_first(visitor):
    visitor.put("/mood/2026-01-11", json={"score": 2, "updatedAt": EARLIER})
    visitor.put("/mood/2026-01-11", json={"score": 5, "updatedAt": LATER})
    assert [entry["score"] for entry in visitor.get_snapshot()["mood"]] == [5]


@pytest.mark.parametrize(("field", "value"), [("score", 0), ("score", 6), ("note", "x" * 201)])
def test_invalid_mood_is_refused_by_field_name(visitor, field, value):
    response = visitor.put("/mood/2026-01-11", json={"score": 3, "updatedAt": LATER, field: value})
    assert response.json()["message"].startswith(field)


def test_later_playback_position_wins(visitor, content):
    path = f"/playback-positions/{content.create_class().id}"
    visitor.put(path, json={"positionSeconds": 1320, "updatedAt": LATER})
    visitor.put(path, json={"positionSeconds": 300, "updatedAt": EARLIER})
    assert visitor.get_snapshot()["playbackPositions"][0]["positionSeconds"] == 1320


def test_retried_workout_log_is_stored_once(visitor, content):
    log = build_workout_log(content.create_class().id)
    visitor.post("/workout-logs", json=log)
    visitor.post("/workout-logs", json=log)
    assert len(visitor.get_snapshot()["workoutLogs"]) == 1


def test_workout_log_of_an_unknown_class_is_refused(visitor):
    response = visitor.post("/workout-logs", json=build_workout_log(999_999))
    assert response.json()["message"].startswith("classId: ")


def test_snapshot_includes_the_classes_that_it_refers_to(visitor, content):
    favourite, _ = content.create_classes(2)
    visitor.put(f"/favourites/{favourite.id}")
    assert [item["id"] for item in visitor.get_snapshot()["classes"]] == [favourite.id]


def test_removed_favourite_leaves_the_snapshot(visitor, content):
    path = f"/favourites/{content.create_class().id}"
    visitor.put(path).raise_for_status()
    visitor.delete(path)
    assert visitor.get_snapshot()["favourites"] == []


def test_favourite_beyond_the_limit_is_refused_and_not_stored(visitor, content, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVOURITES", 1)
    first, second = content.create_classes(2)
    visitor.put(f"/favourites/{first.id}")
    assert visitor.put(f"/favourites/{second.id}").status_code == 409
    assert len(visitor.get_snapshot()["favourites"]) == 1


def test_snapshot_omits_another_accounts_data(visitor, member):
    save_water(member, 500, LATER).raise_for_status()
    assert visitor.get_snapshot()["hydration"] == []
