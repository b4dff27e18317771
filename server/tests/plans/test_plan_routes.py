from uuid import uuid4

import pytest

from tests.factories import build_workout_log, request_plan
from tests.support import run_concurrently


@pytest.fixture(autouse=True)
def classes(content):
    return content.create_classes(8)


@pytest.fixture
def plan(member):
    return request_plan(member).raise_for_status().json()


def upload_plan(account, plan, **changes):
    headers = {"If-Match": str(plan["revision"])}
    return account.put(f"/plans/{plan['id']}", json=plan | changes, headers=headers)


def change_first_session(plan, **changes):
    first, *others = plan["sessions"]
    return [first | changes, *others]


def test_visitor_gets_24_pending_sessions_for_three_days(visitor):
    sessions = request_plan(visitor).json()["sessions"]
    assert [session["status"] for session in sessions] == ["pending"] * 24


def test_end_date_is_56_days_after_the_start(plan):
    assert plan["endDate"] == "2027-03-08"


def test_plan_needs_the_questionnaire(visitor):
    response = visitor.post("/plans", json={"id": str(uuid4()), "startDate": "2027-01-11"})
    assert response.json()["code"] == "questionnaire_required"


@pytest.mark.parametrize("answers", [{"level": "advanced"}, {"place": "gym"}])
def test_level_and_place_are_never_relaxed(member, answers):
    assert request_plan(member, **answers).json()["code"] == "not_enough_classes"


@pytest.mark.parametrize(("exact_match_count", "expected"), [(14, {30, 45}), (15, {30})])
def test_daily_plan_relaxes_the_duration_only_below_15_exact_matches(
    member, content, exact_match_count, expected
):
    content.create_classes(exact_match_count, discipline_id="hiit", duration_min=30)
    content.create_class(discipline_id="hiit", duration_min=45)
    request_plan(member, disciplines=["hiit"], trainingDays=list(range(7)))
    assert {item["durationMin"] for item in member.get_snapshot()["classes"]} == expected


def test_concurrent_retries_create_one_plan(member):
    plan_id = str(uuid4())
    plans = run_concurrently(lambda _: request_plan(member, plan_id=plan_id).json(), 4)
    assert plans == [member.get("/plans/current").json()] * 4


def test_new_plan_replaces_the_current_one(member, plan):
    new_plan = request_plan(member).json()
    assert member.get_snapshot()["plan"] == new_plan


def test_snapshot_keeps_the_uploaded_order_of_sessions_on_one_date(member, plan):
    sessions = [session | {"scheduledDate": "2027-01-12"} for session in reversed(plan["sessions"])]
    upload_plan(member, plan, sessions=sessions)
    assert member.get_snapshot()["plan"]["sessions"] == sessions


def test_update_adds_changes_and_removes_sessions(member, plan):
    first, second = plan["sessions"][:2]
    sessions = [first | {"scheduledDate": "2027-01-12"}, second | {"id": str(uuid4())}]
    upload_plan(member, plan, sessions=sessions)
    assert member.get("/plans/current").json()["sessions"] == sessions


def test_concurrent_updates_of_one_revision_succeed_once(member, plan):
    statuses = run_concurrently(lambda _: upload_plan(member, plan).status_code, 4)
    assert sorted(statuses) == [200, 412, 412, 412]


def test_update_needs_an_entitlement(member, plan):
    member.set_entitlement("expired")
    assert upload_plan(member, plan).status_code == 403


@pytest.mark.parametrize(
    "changes",
    [
        {"scheduledDate": "2027-01-10"},
        {"scheduledDate": "2027-03-09"},
        {"classId": 999_999},
        {"status": "done"},
        {"time": "6pm"},
    ],
)
def test_invalid_session_is_refused_and_changes_nothing(member, plan, changes):
    response = upload_plan(member, plan, sessions=change_first_session(plan, **changes))
    assert response.json()["message"].startswith("sessions")
    assert member.get("/plans/current").json() == plan


def test_duplicate_session_ids_are_refused(member, plan):
    assert upload_plan(member, plan, sessions=plan["sessions"] * 2).status_code == 422


def test_workout_log_completes_its_session_with_the_logged_class_and_date(member, plan, content):
    session = plan["sessions"][0]
    class_id = content.create_class().id
    log = build_workout_log(class_id, sessionId=session["id"], date="2027-01-12")
    member.post("/workout-logs", json=log)
    expected = session | {"status": "done", "classId": class_id, "scheduledDate": "2027-01-12"}
    assert member.get("/plans/current").json()["sessions"][0] == expected


def test_retried_workout_log_increments_the_revision_once(member, plan):
    session = plan["sessions"][0]
    log = build_workout_log(session["classId"], sessionId=session["id"])
    run_concurrently(lambda _: member.post("/workout-logs", json=log).raise_for_status(), 3)
    assert member.get("/plans/current").json()["revision"] == plan["revision"] + 1
