from uuid import uuid4

import pytest

from ritma.shopping.schemas import MAX_SHOPPING_ITEMS
from tests.support import run_concurrently


def build_manual_item(item_id, **overrides):
    return {
        "id": item_id,
        "mealPlanId": None,
        "weekStart": None,
        "recipeIds": [],
        "ingredientId": None,
        "name": item_id,
        "pluralName": None,
        "qty": None,
        "unit": None,
        "aisle": "other",
    } | overrides


def build_menu_item(item_id, qty=100):
    return build_manual_item(
        item_id, mealPlanId=1, weekStart="2027-01-11", ingredientId=1, qty=qty, unit="g"
    )


def build_write(**fields):
    return {"operationId": str(uuid4())} | fields


def save_items(account, *items):
    return account.post("/shopping-items", json=build_write(items=items))


def replace_menu(account, *items):
    return account.put("/shopping-items/menu", json=build_write(items=items))


def check_item(account, item_id, checked=True):
    return account.patch("/shopping-items", json=build_write(ids=[item_id], checked=checked))


def delete_item(account, item_id):
    return account.post("/shopping-items/delete", json=build_write(ids=[item_id]))


def get_values(account, field):
    return {item["id"]: item[field] for item in account.get_snapshot()["shoppingItems"]}


@pytest.fixture
def phone(sign_in):
    return sign_in("hannah@example.com")


@pytest.fixture
def tablet(sign_in):
    return sign_in("hannah@example.com")


def test_check_and_deletion_reach_another_device(phone, tablet):
    replace_menu(phone, build_menu_item("milk"), build_menu_item("rice"))
    check_item(phone, "milk")
    delete_item(phone, "rice")
    assert get_values(tablet, "checked") == {"milk": True}


def test_second_menu_write_overwrites_quantities(phone, tablet):
    replace_menu(phone, build_menu_item("rice", qty=300))
    replace_menu(tablet, build_menu_item("rice", qty=450))
    assert get_values(phone, "qty") == {"rice": 450}


def test_second_menu_write_keeps_checks_and_manual_items(phone, tablet):
    replace_menu(phone, build_menu_item("milk"))
    check_item(phone, "milk")
    save_items(phone, build_manual_item("soap"))
    replace_menu(tablet, build_menu_item("milk"))
    assert get_values(phone, "checked") == {"milk": True, "soap": False}


def test_new_menu_removes_the_previous_menu(phone):
    replace_menu(phone, build_menu_item("milk"))
    replace_menu(phone, build_menu_item("rice"))
    assert get_values(phone, "checked") == {"rice": False}


def test_check_does_not_restore_a_deleted_item(phone, tablet):
    save_items(phone, build_manual_item("soap"))
    delete_item(tablet, "soap")
    assert check_item(phone, "soap").status_code == 204
    assert get_values(phone, "checked") == {}


def test_retried_addition_does_not_restore_a_deleted_item(phone, tablet):
    body = build_write(items=[build_manual_item("soap")])
    phone.post("/shopping-items", json=body).raise_for_status()
    delete_item(tablet, "soap")
    phone.post("/shopping-items", json=body).raise_for_status()
    assert get_values(phone, "checked") == {}


def test_retried_check_does_not_undo_a_later_change(phone, tablet):
    save_items(phone, build_manual_item("soap"))
    body = build_write(ids=["soap"], checked=True)
    phone.patch("/shopping-items", json=body).raise_for_status()
    check_item(tablet, "soap", checked=False)
    phone.patch("/shopping-items", json=body).raise_for_status()
    assert get_values(phone, "checked") == {"soap": False}


def test_another_account_cannot_change_her_items(phone, visitor):
    replace_menu(phone, build_menu_item("milk"))
    check_item(visitor, "milk")
    delete_item(visitor, "milk")
    replace_menu(visitor, build_menu_item("rice"))
    assert get_values(phone, "checked") == {"milk": False}


@pytest.mark.parametrize("name", ["2 x jalapeños 🌶", "<b>soap</b>", "50% off'; --"])
def test_manual_item_is_stored_as_typed(phone, name):
    save_items(phone, build_manual_item("item", name=name))
    assert get_values(phone, "name") == {"item": name}


@pytest.mark.parametrize("name", ["", " \x00 ", "x" * 81])
def test_invalid_name_refuses_the_whole_batch(phone, name):
    response = save_items(phone, build_manual_item("soap"), build_manual_item("item", name=name))
    assert response.json()["message"].startswith("items.1.name: ")
    assert get_values(phone, "name") == {}


def test_quantity_without_a_unit_is_refused(phone):
    assert "qty and unit" in save_items(phone, build_manual_item("rice", qty=1)).json()["message"]


def test_repeated_id_in_a_batch_is_one_item(phone):
    replace_menu(phone, build_menu_item("rice", qty=1), build_menu_item("rice", qty=2))
    assert get_values(phone, "qty") == {"rice": 2}


def test_concurrent_additions_cannot_exceed_the_limit(phone):
    save_items(phone, *(build_manual_item(str(index)) for index in range(MAX_SHOPPING_ITEMS - 1)))
    responses = run_concurrently(
        lambda index: save_items(phone, build_manual_item(f"extra-{index}")), 3
    )
    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert len(get_values(phone, "name")) == MAX_SHOPPING_ITEMS
