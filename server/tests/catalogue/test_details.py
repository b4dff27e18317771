def test_retired_class_still_opens(member, content):
    retired = content.create_class(status="retired")
    assert member.get(f"/classes/{retired.id}").status_code == 200


def test_draft_class_is_not_found(member, content):
    draft = content.create_class(status="draft")
    assert member.get(f"/classes/{draft.id}").status_code == 404


def test_coach_list_omits_drafts(visitor, content):
    content.create_coach(display_name="Published")
    content.create_coach(display_name="Draft", status="draft")
    items = visitor.get("/coaches").json()["items"]
    assert [coach["displayName"] for coach in items] == ["Published"]


def test_program_counts_its_weeks_and_sessions(visitor, content):
    class_id = content.create_class().id
    content.create_program([[class_id, class_id], [class_id]])
    [program] = visitor.get("/programs").json()["items"]
    assert (program["weeks"], program["sessionCount"]) == (2, 3)


def test_program_lists_its_sessions_in_order(visitor, content):
    first, second = content.create_classes(2)
    program = content.create_program([[second.id], [first.id]])
    sessions = visitor.get(f"/programs/{program.id}").json()["sessions"]
    assert [session["classId"] for session in sessions] == [second.id, first.id]
