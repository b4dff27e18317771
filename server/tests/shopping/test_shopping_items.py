import pytest

from ritma.shopping.schemas import MAX_SHOPPING_ITEMS
from tests.factories import build_shopping_item, build_shopping_write
from tests.support import run_concurrently


def build_menu_item(item_id, qty=100):
    return build_shopping_item(
        item_id, mealPlanId=1, weekStart="2027-01-11", ingredientId=1, qty=qty, unit="g"
    )


def save_items(account, *items):
    return account.post("/shopping-items", json=build_shopping_write(items=items))


def replace_menu(account, *items):
    return account.put("/shopping-items/menu", json=build_shopping_write(items=items))


def check_item(account, item_id, checked=True):
    return account.patch(
        "/shopping-items", json=build_shopping_write(ids=[item_id], checked=checked)
    )


def delete_item(account, item_id):
    return account.post("/shopping-items/delete", json=build_shopping_write(ids=[item_id]))


def get_values_by_id(account, field):
    return {item["id"]: item[field] for item in account.get_snapshot()["shoppingItems"]}


def test_check_reaches_another_device(phone, tablet):
    replace_menu(phone, build_menu_item("milk"), build_menu_item("rice"))
    check_item(phone, "milk")
    assert get_values_by_id(tablet, "checked") == {"milk": True, "rice": False}


def test_deletion_reaches_another_device(phone, tablet):
    replace_menu(phone, build_menu_item("milk"), build_menu_item("rice"))
    delete_item(phone, "rice")
    assert get_values_by_id(tablet, "checked") == {"milk": False}


def test_second_menu_write_overwrites_quantities(phone, tablet):
    replace_menu(phone, build_menu_item("rice", qty=300))
    replace_menu(tablet, build_menu_item("rice", qty=450))
    assert get_values_by_id(phone, "qty") == {"rice": 450}


def test_second_menu_write_keeps_checks_and_manual_items(phone, tablet):
    replace_menu(phone, build_menu_item("milk"))
    check_item(phone, "milk")
    save_items(phone, build_shopping_item("soap"))
    replace_menu(tablet, build_menu_item("milk"))
    assert get_values_by_id(phone, "checked") == {"milk": True, "soap": False}


def test_new_menu_removes_the_previous_menu(phone):
    replace_menu(phone, build_menu_item("milk"))
    replace_menu(phone, build_menu_item("rice"))
    assert get_values_by_id(phone, "checked") == {"rice": False}


def test_check_does_not_restore_a_deleted_item(phone, tablet):
    save_items(phone, build_shopping_item("soap"))
    delete_item(tablet, "soap")
    assert check_item(phone, "soap").status_code == 204
    assert get_values_by_id(phone, "checked") == {}


def test_retried_addition_does_not_restore_a_deleted_item(phone, tablet):
    body = build_shopping_write(items=[build_shopping_item("soap")])
    phone.post("/shopping-items", json=body).raise_for_status()
    delete_item(tablet, "soap")
    phone.post("/shopping-items", json=body).raise_for_status()
    assert get_values_by_id(phone, "checked") == {}


def test_retried_check_does_not_undo_a_later_change(phone, tablet):
    save_items(phone, build_shopping_item("soap"))
    body = build_shopping_write(ids=["soap"], checked=True)
    phone.patch("/shopping-items", json=body).raise_for_status()
    check_item(tablet, "soap", checked=False)
    phone.patch("/shopping-items", json=body).raise_for_status()
    assert get_values_by_id(phone, "checked") == {"soap": False}


@pytest.mark.parametrize("name", ["2 x jalapeños 🌶", "<b>soap</b>", "50% off'; --"])
def test_manual_item_is_stored_as_typed(phone, name):
    save_items(phone, build_shopping_item("item", name=name))
    assert get_values_by_id(phone, "name") == {"item": name}


@pytest.mark.parametrize("name", ["", " \x00 ", "x" * 81])
def test_invalid_name_refuses_the_whole_batch(phone, name):
    response = save_items(
        phone, build_shopping_item("soap"), build_shopping_item("item", name=name)
    )
    assert response.json()["message"].startswith("items.1.name: ")
    assert get_values_by_id(phone, "name") == {}


def test_quantity_without_a_unit_is_refused(phone):
    assert "qty and unit" in save_items(phone, build_shopping_item("rice", qty=1)).json()["message"]


def test_repeated_id_in_a_batch_is_one_item(phone):
    replace_menu(phone, build_menu_item("rice", qty=1), build_menu_item("rice", qty=2))
    assert get_values_by_id(phone, "qty") == {"rice": 2}


def test_concurrent_additions_cannot_exceed_the_limit(phone):
    save_items(phone, *(build_shopping_item(str(index)) for index in range(MAX_SHOPPING_ITEMS - 1)))
    responses = run_concurrently(
        lambda index: save_items(phone, build_shopping_item(f"extra-{index}")), 3
    )
    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert len(get_values_by_id(phone, "name")) == MAX_SHOPPING_ITEMS
