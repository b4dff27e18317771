from datetime import UTC, datetime, timedelta

import pytest

from tests.admin.support import COACH_FIELDS, WORKOUT_FIELDS, build_rows

TOMORROW = datetime.now(UTC) + timedelta(days=1)
NEXT_WEEK = TOMORROW + timedelta(days=6)


def list_ids(account, path):
    return [item["id"] for item in account.get(path).json()["items"]]


def test_draft_is_hidden_from_members(editor, member):
    coach_id = editor.create_item("coaches", **COACH_FIELDS)
    assert member.get(f"/coaches/{coach_id}").status_code == 404


def test_scheduled_class_is_hidden_before_its_time(editor, member, content):
    item = content.create_class(status="draft")
    fields = {"status": "scheduled", "published_at": TOMORROW.isoformat()}
    editor.edit_item("classes", item.id, **fields).raise_for_status()
    assert list_ids(member, "/classes") == []


def test_scheduled_class_is_listed_after_its_time(member, content):
    item = content.create_class(status="scheduled")
    assert list_ids(member, "/classes") == [item.id]


@pytest.mark.parametrize("status", ["published", "scheduled"])
def test_editing_a_released_class_keeps_its_publication_time(editor, content, database, status):
    item = content.create_class(status=status)
    expected_time = item.published_at
    editor.edit_item("classes", item.id, title="Renamed").raise_for_status()
    database.refresh(item)
    assert item.published_at == expected_time


@pytest.mark.parametrize("time", ["", "soon", "2020-01-01T00:00:00Z"])
def test_schedule_needs_a_future_time(editor, content, time):
    item = content.create_class(status="draft")
    response = editor.edit_item("classes", item.id, status="scheduled", published_at=time)
    assert "Choose a date and time" in response.text


def test_retired_class_is_not_listed(editor, member, content):
    editor.edit_item("classes", content.create_class().id, status="retired")
    assert list_ids(member, "/classes") == []


def test_retired_class_keeps_its_video_url(editor, member, content):
    item = content.create_class()
    editor.edit_item("classes", item.id, status="retired").raise_for_status()
    assert member.get(f"/classes/{item.id}").json()["videoUrl"]


def test_published_class_cannot_return_to_draft(editor, content):
    response = editor.edit_item("classes", content.create_class().id, status="draft")
    assert "Retire it instead" in response.text


def test_draft_cannot_be_retired(editor, content):
    response = editor.edit_item(
        "classes", content.create_class(status="draft").id, status="retired"
    )
    assert "Only published content" in response.text


def test_class_needs_a_video(editor, draft_class):
    response = editor.edit_item("classes", draft_class.id, status="published")
    assert "once its video is ready" in response.text


@pytest.mark.parametrize(("minutes", "status_code"), [(14, 400), (15, 200), (60, 200), (61, 400)])
def test_class_must_last_15_to_60_minutes(editor, content, minutes, status_code):
    item = content.create_class(status="draft", duration_min=minutes)
    assert editor.edit_item("classes", item.id, status="published").status_code == status_code


def test_chapter_must_start_within_the_video(editor, content):
    response = editor.edit_item("classes", content.create_class().id, chapters="31:00 Stretch")
    assert "“Stretch” starts after" in response.text


def test_coach_needs_a_portrait(editor):
    response = editor.submit_new_item("coaches", **COACH_FIELDS, status="published")
    assert "Add a portrait" in response.text


def test_class_needs_a_published_coach(editor, content):
    coach = content.create_coach(display_name="Inés", status="draft")
    response = editor.edit_item("classes", content.create_class().id, coach_id=coach.id)
    assert "“Inés” must be published" in response.text


def test_class_can_keep_its_retired_coach(editor, content):
    item = content.create_class(coach_id=content.create_coach(status="retired").id)
    assert editor.edit_item("classes", item.id, title="Renamed").status_code == 200


def test_retired_class_cannot_join_a_published_program(editor, content):
    program = content.create_program([[content.create_class().id]])
    rows = build_rows("sessions", [{"class_id": content.create_class(status="retired").id}])
    assert "has been retired" in editor.edit_item("programs", program.id, **rows).text


@pytest.mark.parametrize(("program_time", "status_code"), [(TOMORROW, 400), (NEXT_WEEK, 200)])
def test_program_cannot_go_live_before_its_classes(editor, content, program_time, status_code):
    item = content.create_class(status="scheduled", published_at=NEXT_WEEK)
    program = content.create_program([[item.id]], status="draft")
    fields = {"status": "scheduled", "published_at": program_time.isoformat()}
    assert editor.edit_item("programs", program.id, **fields).status_code == status_code


@pytest.mark.parametrize("fields", [{"status": "draft"}, {"published_at": NEXT_WEEK.isoformat()}])
def test_class_cannot_be_postponed_past_its_program(editor, content, fields):
    item = content.create_class(status="scheduled", published_at=TOMORROW)
    content.create_program([[item.id]], status="scheduled", published_at=TOMORROW)
    assert "no later than “Yoga Basics”" in editor.edit_item("classes", item.id, **fields).text


def test_program_needs_sessions(editor):
    response = editor.submit_new_item("programs", **WORKOUT_FIELDS, status="published")
    assert "Add at least one session" in response.text


def test_refused_change_stores_nothing(editor, draft_class, database):
    editor.edit_item("classes", draft_class.id, title="Renamed", status="published")
    database.refresh(draft_class)
    assert (draft_class.title, draft_class.status) == ("Morning Flow", "draft")
