from tests.factories import build_workout_log


def test_unused_draft_is_deleted(editor, draft_class):
    editor.delete_item("classes", draft_class.id)
    assert not editor.has_item("classes", draft_class.id)


def test_deleting_a_program_keeps_its_classes(editor, content):
    item = content.create_class()
    program = content.create_program([[item.id]], status="retired")
    assert "Deleted “Yoga Basics”" in editor.delete_item("programs", program.id).text
    assert editor.has_item("classes", item.id)


def test_published_class_is_not_deleted(editor, content):
    assert "Retire it first" in editor.delete_item("classes", content.create_class().id).text


def test_coach_with_classes_is_not_deleted(editor, content):
    coach = content.create_coach(status="retired")
    content.create_class(coach_id=coach.id)
    assert "used by “Morning Flow”" in editor.delete_item("coaches", coach.id).text


def test_ingredient_in_a_recipe_is_not_deleted(editor, rice, recipe):
    assert f"used by “{recipe.title}”" in editor.delete_item("ingredients", rice.id).text


def test_class_in_a_members_history_is_not_deleted(editor, member, content):
    item = content.create_class(status="retired")
    member.post("/workout-logs", json=build_workout_log(item.id)).raise_for_status()
    assert "history use it" in editor.delete_item("classes", item.id).text
    assert editor.has_item("classes", item.id)
