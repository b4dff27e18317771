from datetime import UTC, datetime

import pytest
from alembic import command
from sqlalchemy import delete, func, update

from dev.database import create_alembic_config
from ritma.catalogue.models import ClassModel

FUTURE_TIME = datetime(2099, 1, 1, tzinfo=UTC)


def get_count(account, **parameters):
    return account.get("/classes/count", params=parameters).raise_for_status().json()["count"]


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "draft"},
        {"status": "retired"},
        {"status": "draft", "published_at": FUTURE_TIME},
        {"status": "retired", "published_at": FUTURE_TIME},
        {"status": "scheduled", "published_at": FUTURE_TIME},
        {"status": "scheduled", "published_at": FUTURE_TIME, "discipline_id": "hiit"},
    ],
)
def test_unlisted_class_does_not_change_the_count(visitor, content, fields):
    content.create_classes(2)
    content.create_class(**fields)
    assert get_count(visitor, discipline="yoga") == 2


@pytest.mark.parametrize(
    ("old_status", "new_status", "expected"),
    [("draft", "published", 2), ("published", "retired", 0), ("scheduled", "published", 2)],
)
def test_count_follows_a_status_change(
    visitor, content, database, old_status, new_status, expected
):
    content.create_classes(2, status=old_status)
    database.execute(update(ClassModel).values(status=new_status))
    assert get_count(visitor) == expected


def test_scheduled_class_is_counted_from_its_publication_time(visitor, content, database):
    content.create_class(status="scheduled", published_at=FUTURE_TIME)
    database.execute(update(ClassModel).values(published_at=func.now()))
    assert get_count(visitor) == 1


def test_edited_class_is_counted_under_its_new_attributes_only(visitor, content, database):
    content.create_class(equipment=["mat"])
    database.execute(update(ClassModel).values(equipment=["band"]))
    assert [get_count(visitor, equipment=item) for item in ("mat", "band")] == [0, 1]


def test_deleted_class_is_not_counted(visitor, content, database):
    deleted, _ = content.create_classes(2)
    database.execute(delete(ClassModel).where(ClassModel.id == deleted.id))
    assert get_count(visitor) == 1


def test_count_filters_by_coach(visitor, content):
    coach_id = content.create_coach().id
    content.create_class()
    content.create_class(coach_id=coach_id)
    assert get_count(visitor, coachId=coach_id) == 1


def test_migration_counts_the_existing_classes(visitor, content, settings):
    content.create_classes(2)
    content.create_class(status="draft")
    config = create_alembic_config(settings.database_url)
    command.downgrade(config, "0005")
    command.upgrade(config, "head")
    assert get_count(visitor) == 2
