from datetime import date


def test_list_needs_an_entitlement(visitor):
    assert visitor.get("/meal-plans").status_code == 403


def test_detail_needs_an_entitlement(visitor, content):
    assert visitor.get(f"/meal-plans/{content.create_meal_plan().id}").status_code == 403


def test_published_weeks_are_listed_latest_first(member, content):
    content.create_meal_plan(week_start=date(2027, 1, 11))
    content.create_meal_plan(week_start=date(2027, 1, 18))
    content.create_meal_plan(week_start=date(2027, 1, 25), status="draft")
    items = member.get("/meal-plans").json()["items"]
    assert [item["weekStart"] for item in items] == ["2027-01-18", "2027-01-11"]


def test_days_are_dated_from_the_week_start(member, content):
    plan = content.create_meal_plan(week_start=date(2027, 1, 11))
    assert member.get(f"/meal-plans/{plan.id}").json()["days"][2]["date"] == "2027-01-13"


def test_meals_are_in_slot_order(member, content):
    recipe = content.create_recipe()
    plan = content.create_meal_plan([(2, slot, recipe) for slot in ("dinner", "snack", "lunch")])
    day = member.get(f"/meal-plans/{plan.id}").json()["days"][2]
    assert [meal["slot"] for meal in day["meals"]] == ["lunch", "snack", "dinner"]


def test_detail_has_each_full_recipe_once(member, content, rice):
    recipe = content.create_recipe([(rice, 200, "g")])
    plan = content.create_meal_plan([(0, "lunch", recipe), (1, "lunch", recipe)])
    assert member.get(f"/meal-plans/{plan.id}").json()["recipes"] == [
        member.get(f"/recipes/{recipe.id}").json()
    ]


def test_meal_with_a_draft_recipe_is_omitted(member, content):
    plan = content.create_meal_plan([(0, "lunch", content.create_recipe(status="draft"))])
    detail = member.get(f"/meal-plans/{plan.id}").json()
    assert (detail["days"][0]["meals"], detail["recipes"]) == ([], [])


def test_draft_plan_is_not_found(member, content):
    plan = content.create_meal_plan(status="draft")
    assert member.get(f"/meal-plans/{plan.id}").json()["code"] == "meal_plan_not_found"
