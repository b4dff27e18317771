from ritma.activity import service
from tests.factories import build_workout_log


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
