import pytest

from tests.factories import build_workout_log


def log_workouts(account, class_id, dates):
    for date in dates:
        log = build_workout_log(class_id, date=date, completedAt=f"{date}T12:00:00Z")
        account.post("/workout-logs", json=log).raise_for_status()


def test_totals_are_grouped_by_coach(visitor, content):
    log_workouts(visitor, content.create_class().id, ["2027-01-04", "2027-01-05"])
    expected = {"coachId": content.default_coach.id, "classCount": 2, "minutes": 60}
    assert visitor.get_snapshot()["history"]["coaches"] == [expected]


@pytest.mark.parametrize(
    ("week_starts_on", "expected"),
    [
        (1, {"firstWeek": "2026-12-28", "lastWeek": "2027-01-04"}),
        (0, {"firstWeek": "2027-01-03", "lastWeek": "2027-01-03"}),
    ],
)
def test_latest_streak_follows_the_first_weekday(visitor, content, week_starts_on, expected):
    log_workouts(visitor, content.create_class().id, ["2026-12-15", "2027-01-03", "2027-01-04"])
    history = visitor.get(f"/sync?weekStartsOn={week_starts_on}").json()["history"]
    assert history["latestStreak"] == expected


def test_log_pages_run_from_newest_to_oldest(visitor, content):
    dates = ["2027-01-06", "2027-01-05", "2027-01-04"]
    log_workouts(visitor, content.create_class().id, reversed(dates))
    first = visitor.get("/workout-logs?limit=2").json()
    second = visitor.get("/workout-logs", params={"cursor": first["nextCursor"]}).json()
    assert [log["date"] for log in first["items"] + second["items"]] == dates


def test_account_without_workouts_has_no_streak(visitor):
    assert visitor.get_snapshot()["history"] == {"coaches": [], "latestStreak": None}
