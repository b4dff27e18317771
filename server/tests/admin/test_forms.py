import pytest

from ritma.admin.back_office import VIEWS_BY_PATH
from tests.admin.support import COACH_FIELDS, WORKOUT_FIELDS, FormParser, build_rows

INGREDIENT_FIELDS = {"aisle": "grains", "kcal": 350, "protein_g": 0, "carbs_g": 78, "fat_g": "0,5"}


@pytest.fixture
def rice(content):
    return content.create_ingredient("Rice")


@pytest.fixture
def recipe(content, rice):
    return content.create_recipe([(rice, 200, "g")])


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_empty_list_offers_to_add_an_item(client, editor, kind):
    assert "Add the first one" in client.get(f"/admin/{kind}/list").text


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_search_accepts_punctuation(client, editor, kind):
    assert "Show all" in client.get(f"/admin/{kind}/list", params={"search": "100% '\x00"}).text


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_empty_form_marks_its_fields(editor, kind):
    assert "Check the marked fields" in editor.submit_new_item(kind).text


@pytest.mark.parametrize("item_id", ["1", "abc", "99999999999"])
def test_unknown_item_is_not_found(client, editor, item_id):
    assert client.get(f"/admin/classes/edit/{item_id}").status_code == 404


def test_search_ignores_case_accents_and_word_order(client, editor, content):
    content.create_coach(display_name="Inés Molina")
    content.create_coach(display_name="Priya Nair")
    page = client.get("/admin/coaches/list", params={"search": " MOLINA ines"}).text
    assert ("Inés Molina" in page, "Priya Nair" in page) == (True, False)


def test_lookup_omits_retired_content(editor, content):
    item = content.create_class()
    content.create_class(status="retired")
    assert editor.call_api("GET", "/options/classes?q=flow+30+min").json() == [
        {"id": item.id, "text": "Morning Flow · Amara Okafor · 30 min · Intermediate"}
    ]


def test_markup_in_a_title_stays_text(client, editor, content):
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


def test_chapters_and_equipment_can_be_cleared(editor, content, database):
    item = content.create_class(
        equipment=["mat"], chapters=[{"title": "Start", "start_seconds": 0}]
    )
    editor.edit_item("classes", item.id, chapters="", equipment=[])
    database.refresh(item)
    assert (item.chapters, item.equipment) == ([], [])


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


def test_ingredient_names_are_unique_in_any_case(editor, rice):
    response = editor.submit_new_item("ingredients", name=" RICE ", **INGREDIENT_FIELDS)
    assert "already an ingredient" in response.text


def test_vegan_ingredient_is_also_vegetarian_and_dairy_free(editor):
    response = editor.submit_new_item("ingredients", name="Oats", is_vegan="y", **INGREDIENT_FIELDS)
    assert {"is_vegetarian", "is_dairy_free"} <= FormParser(response.text).values.keys()


def test_a_weeks_meals_are_saved_from_one_form(editor, member, recipe):
    days = build_rows("days", [dict.fromkeys(("breakfast", "lunch", "dinner"), recipe.id)] * 7)
    plan_id = editor.create_item("meal-plans", week_start="2027-01-11", **days)
    editor.edit_item("meal-plans", plan_id, status="published", **{"days-6-snack": recipe.id})
    stored_days = member.get(f"/meal-plans/{plan_id}").json()["days"]
    assert [len(day["meals"]) for day in stored_days] == [3, 3, 3, 3, 3, 3, 4]


def test_meal_plan_names_its_missing_meals(editor, recipe):
    days = build_rows("days", [dict.fromkeys(("breakfast", "lunch", "dinner"), recipe.id)] * 7)
    fields = days | {"days-2-lunch": "", "week_start": "2027-01-11", "status": "published"}
    assert (
        "Add lunch before publishing: Wednesday."
        in editor.submit_new_item("meal-plans", **fields).text
    )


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
