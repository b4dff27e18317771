from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import insert

from ritma.wellbeing.models import HydrationEntryModel

EARLIER = "2026-01-11T08:00:00Z"
LATER = "2026-01-11T09:00:00Z"


def save_hydration(account, amount_ml, updated_at):
    body = {"amountMl": amount_ml, "updatedAt": updated_at}
    return account.put("/hydration/2026-01-11", json=body)


def test_later_hydration_write_wins_when_it_arrives_first(visitor):
    save_hydration(visitor, 750, LATER)
    assert save_hydration(visitor, 500, EARLIER).json()["amountMl"] == 750


def test_future_timestamp_does_not_block_later_writes(visitor):
    save_hydration(visitor, 250, "2099-01-01T00:00:00Z")
    assert save_hydration(visitor, 500, datetime.now(UTC).isoformat()).json()["amountMl"] == 500


def test_hydration_above_6000_ml_is_refused(visitor):
    assert save_hydration(visitor, 6250, LATER).json()["message"].startswith("amountMl: ")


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


def test_snapshot_has_the_latest_90_daily_entries_newest_first(visitor, database):
    dates = [date(2026, 1, 11) - timedelta(days=offset) for offset in range(91)]
    entry = {"user_id": visitor.user_id, "amount_ml": 250, "updated_at": LATER}
    database.execute(insert(HydrationEntryModel), [entry | {"date": day} for day in sorted(dates)])
    expected = [day.isoformat() for day in dates[:90]]
    assert [entry["date"] for entry in visitor.get_snapshot()["hydration"]] == expected
