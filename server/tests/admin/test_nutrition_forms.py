import pytest

from tests.admin.support import FormParser, build_rows

INGREDIENT_FIELDS = {"aisle": "grains", "kcal": 350, "protein_g": 0, "carbs_g": 78, "fat_g": "0,5"}


def build_required_meals(recipe):
    return build_rows("days", [dict.fromkeys(("breakfast", "lunch", "dinner"), recipe.id)] * 7)


def test_new_recipe_gets_its_nutrients_from_its_ingredients(editor, member, rice):
    recipe_id = editor.create_item(
        "recipes",
        title="Rice Bowl",
        servings=5,
        duration_min=20,
        steps="Simmer.",
        new_image_key=editor.upload_image(),
        status="published",
        **build_rows("ingredients", [{"ingredient_id": rice.id, "qty": "1/2", "unit": "kg"}]),
    )
    assert member.get(f"/recipes/{recipe_id}").json()["kcal"] == 350


def test_changing_an_ingredient_updates_its_recipes(editor, member, rice, recipe):
    editor.edit_item("ingredients", rice.id, kcal="100")
    assert member.get(f"/recipes/{recipe.id}").json()["kcal"] == 100


def test_unit_without_a_known_weight_is_explained(editor, recipe):
    response = editor.edit_item(
        "recipes", recipe.id, **build_rows("ingredients", [{"unit": "cup"}])
    )
    assert "Rice cannot be measured" in response.text


def test_ingredient_names_are_unique_ignoring_case(editor, rice):
    response = editor.submit_new_item("ingredients", name=" RICE ", **INGREDIENT_FIELDS)
    assert "already an ingredient" in response.text


def test_vegan_ingredient_is_also_vegetarian_and_dairy_free(editor):
    response = editor.submit_new_item("ingredients", name="Oats", is_vegan="y", **INGREDIENT_FIELDS)
    assert {"is_vegetarian", "is_dairy_free"} <= FormParser(response.text).values.keys()


def test_a_weeks_meals_are_saved_from_one_form(editor, member, recipe):
    days = build_required_meals(recipe)
    plan_id = editor.create_item("meal-plans", week_start="2027-01-11", **days)
    editor.edit_item("meal-plans", plan_id, status="published", **{"days-6-snack": recipe.id})
    stored_days = member.get(f"/meal-plans/{plan_id}").json()["days"]
    assert [len(day["meals"]) for day in stored_days] == [3, 3, 3, 3, 3, 3, 4]


def test_meal_plan_names_its_missing_meals(editor, recipe):
    days = build_required_meals(recipe)
    fields = days | {"days-2-lunch": "", "week_start": "2027-01-11", "status": "published"}
    response = editor.submit_new_item("meal-plans", **fields)
    assert "Add lunch before publishing: Wednesday." in response.text


@pytest.mark.parametrize(
    ("week_start", "message"),
    [("2027-01-20", "starts on 18 January"), ("2027-01-11", "already has a meal plan")],
)
def test_meal_plan_needs_an_unused_monday(editor, content, week_start, message):
    content.create_meal_plan()
    assert message in editor.submit_new_item("meal-plans", week_start=week_start).text


def test_article_keeps_its_markdown(editor, member, content):
    article = content.create_article()
    editor.edit_item("articles", article.id, body="## Water\r\n\r\n- Sip\r\n  - often")
    assert member.get(f"/articles/{article.id}").json()["body"] == "## Water\n\n- Sip\n  - often"
