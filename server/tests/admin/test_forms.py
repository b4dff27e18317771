import pytest

from ritma.admin.back_office import VIEWS_BY_PATH
from tests.admin.support import COACH_FIELDS, WORKOUT_FIELDS, FormParser, build_rows


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_empty_form_marks_its_fields(editor, kind):
    assert "Check the marked fields" in editor.submit_new_item(kind).text


@pytest.mark.parametrize("item_id", ["1", "abc", "99999999999"])
def test_unknown_item_is_not_found(client, editor, item_id):
    assert client.get(f"/admin/classes/edit/{item_id}").status_code == 404


def test_markup_in_a_title_is_escaped(client, editor, content):
    form_page = editor.edit_item("classes", content.create_class().id, title='"><b>Bold</b>').text
    assert "<b>" not in form_page + client.get("/admin/classes/list").text


def test_refused_form_keeps_everything_that_was_entered(editor, rice):
    fields = {
        "title": "Bowl",
        "servings": "two",
        "steps": "Boil.",
        "new_image_key": editor.upload_image(),
    }
    fields |= build_rows("ingredients", [{"ingredient_id": str(rice.id), "qty": "½", "unit": "kg"}])
    values = FormParser(editor.submit_new_item("recipes", **fields).text).values
    assert {name: values[name][0] for name in fields} == fields


def test_image_must_have_been_uploaded(editor):
    response = editor.submit_new_item("coaches", **COACH_FIELDS, new_image_key="unknown")
    assert "Choose the picture again" in response.text


def test_image_upload_names_the_accepted_formats(editor):
    response = editor.call_api("POST", "/images", content=b"%PDF-1.7")
    assert "JPEG, PNG or WebP" in response.json()["message"]


def test_oversized_image_is_refused(editor):
    response = editor.call_api("POST", "/images", content=bytes(25_000_001))
    assert response.json()["message"] == "That file is over 25 MB."


def test_chapters_can_be_cleared(editor, content, database):
    item = content.create_class(chapters=[{"title": "Start", "start_seconds": 0}])
    editor.edit_item("classes", item.id, chapters="")
    database.refresh(item)
    assert item.chapters == []


def test_equipment_can_be_cleared(editor, content, database):
    item = content.create_class(equipment=["mat"])
    editor.edit_item("classes", item.id, equipment=[])
    database.refresh(item)
    assert item.equipment == []


def test_program_sessions_follow_the_order_of_the_rows(editor, member, content):
    first_id, second_id = (item.id for item in content.create_classes(2))
    program = content.create_program([[first_id, second_id]])
    rows = [
        {"week": 1, "class_id": second_id},
        {"week": 2, "class_id": second_id},
        {"week": 1, "class_id": first_id},
    ]
    editor.edit_item("programs", program.id, **build_rows("sessions", rows))
    assert member.get(f"/programs/{program.id}").json()["sessions"] == [
        {"week": 1, "order": 1, "classId": second_id},
        {"week": 1, "order": 2, "classId": first_id},
        {"week": 2, "order": 1, "classId": second_id},
    ]


@pytest.mark.parametrize(
    ("weeks", "message"), [([1] * 8, "more than 7 sessions"), ([1, 3], "Week 2 has no sessions")]
)
def test_each_program_week_has_one_to_seven_sessions(editor, content, weeks, message):
    class_id = content.create_class().id
    rows = build_rows("sessions", [{"week": week, "class_id": class_id} for week in weeks])
    response = editor.submit_new_item("programs", **WORKOUT_FIELDS, **rows, status="published")
    assert message in response.text
