import pytest

from tests.factories import build_workout_log, request_plan
from tests.security.support import SHOPPING_ITEM, populate_account, send_shopping_write

MEMBER_DATA_PATHS = ["/sync", "/plans/current", "/workout-logs", "/entitlement", "/devices"]


def read_member_data(account):
    return {path: account.get(path).json() for path in MEMBER_DATA_PATHS}


@pytest.fixture
def owner(sign_in, class_id):
    account = sign_in("owner@example.com")
    populate_account(account, class_id=class_id)
    return account


@pytest.fixture
def owner_plan(owner):
    return owner.get("/plans/current").json()


def test_reads_include_nothing_of_another_account(visitor, member, class_id):
    expected = read_member_data(visitor)
    populate_account(member, class_id=class_id)
    assert read_member_data(visitor) == expected


def test_writes_with_equal_keys_do_not_change_another_account(owner, member, class_id):
    expected = read_member_data(owner)
    populate_account(member, class_id=class_id, value=2)
    assert read_member_data(owner) == expected


def test_favourite_of_another_account_cannot_be_removed(owner, member, class_id):
    member.delete(f"/favourites/{class_id}").raise_for_status()
    assert len(owner.get_snapshot()["favourites"]) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"ids": [SHOPPING_ITEM["id"]], "checked": True}),
        ("POST", "/delete", {"ids": [SHOPPING_ITEM["id"]]}),
        ("PUT", "/menu", {"items": [SHOPPING_ITEM | {"id": "item-2"}]}),
    ],
)
def test_shopping_list_of_another_account_cannot_be_changed(owner, member, method, path, body):
    expected = owner.get_snapshot()["shoppingItems"]
    send_shopping_write(member, method, path, **body).raise_for_status()
    assert owner.get_snapshot()["shoppingItems"] == expected


def test_plan_of_another_account_cannot_be_replaced(owner_plan, member):
    headers = {"If-Match": str(owner_plan["revision"])}
    response = member.put(f"/plans/{owner_plan['id']}", json=owner_plan, headers=headers)
    assert response.status_code == 404


def test_plan_of_another_account_cannot_be_read_by_reusing_its_id(owner_plan, member):
    assert request_plan(member, plan_id=owner_plan["id"]).status_code == 409


def test_session_of_another_account_cannot_be_completed(owner, owner_plan, member, class_id):
    request_plan(member).raise_for_status()
    workout_log = build_workout_log(class_id, sessionId=owner_plan["sessions"][0]["id"])
    member.post("/workout-logs", json=workout_log).raise_for_status()
    assert owner.get("/plans/current").json() == owner_plan
