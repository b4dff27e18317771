from datetime import UTC, datetime

import pytest

PREVIEW_FIELDS = {"id", "title", "coverUrl", "thumbnailUrl"}
UNRELEASED_OVERRIDES = [{"status": "draft"}, {"published_at": datetime(2099, 1, 1, tzinfo=UTC)}]


def list_titles(account, **parameters):
    return [item["title"] for item in account.get("/recipes", params=parameters).json()["items"]]


def test_member_gets_the_full_recipe(member, content, rice):
    recipe = member.get(f"/recipes/{content.create_recipe([(rice, 200, 'g')]).id}").json()
    assert (recipe["kcal"], recipe["steps"]) == (350, ["Simmer for 12 minutes."])
    assert [(row["name"], row["qty"], row["unit"]) for row in recipe["ingredients"]] == [
        ("Rice", 200, "g")
    ]


def test_member_list_has_nutrients(member, content, rice):
    content.create_recipe([(rice, 200, "g")])
    assert member.get("/recipes").json()["items"][0]["kcal"] == 350


def test_visitor_list_has_titles_and_images_only(visitor, content):
    content.create_recipe()
    assert set(visitor.get("/recipes").json()["items"][0]) == PREVIEW_FIELDS


def test_visitor_recipe_has_a_title_and_images_only(visitor, content):
    assert set(visitor.get(f"/recipes/{content.create_recipe().id}").json()) == PREVIEW_FIELDS


@pytest.mark.parametrize("query", ["acai", "  AÇAÍ ", "smothie", "rice", "gluten-free bowl"])
def test_search_covers_title_ingredients_and_tags(member, content, rice, wheat, query):
    content.create_recipe([(rice, 1, "g")], title="Açaí Smoothie Bowl")
    content.create_recipe([(wheat, 1, "g")], title="Pancakes")
    assert list_titles(member, q=query) == ["Açaí Smoothie Bowl"]


def test_title_matches_precede_ingredient_matches(member, content, rice):
    content.create_recipe([(rice, 1, "g")], title="Rice Pudding")
    content.create_recipe([(rice, 1, "g")], title="Curry")
    assert list_titles(member, q="rice") == ["Rice Pudding", "Curry"]


def test_search_for_an_unknown_word_is_empty(member, content):
    content.create_recipe(title="Pancakes")
    assert list_titles(member, q="pancakes zzzz") == []


def test_diet_tags_combine_with_and(member, content, rice, wheat, chicken):
    for ingredient in (rice, wheat, chicken):
        content.create_recipe([(ingredient, 100, "g")], title=ingredient.name)
    assert list_titles(member, dietTag=["vegan", "glutenFree"]) == ["Rice"]


def test_every_image_appears_before_any_repeats(member, content):
    content.create_recipe(title="Soup", image_key="soup")
    content.create_recipe(title="Vegan Porridge", image_key="porridge")
    content.create_recipe(title="Porridge", image_key="porridge")
    assert list_titles(member) == ["Porridge", "Soup", "Vegan Porridge"]


def test_total_count_covers_all_pages(member, content):
    for _ in range(3):
        content.create_recipe()
    assert member.get("/recipes", params={"limit": 2}).json()["totalCount"] == 3


def test_cursor_continues_after_the_previous_page(member, content):
    for title in ("Third", "Second", "First"):
        content.create_recipe(title=title)
    page = member.get("/recipes", params={"limit": 2}).json()
    assert list_titles(member, cursor=page["nextCursor"]) == ["Third"]


@pytest.mark.parametrize("overrides", UNRELEASED_OVERRIDES)
def test_unreleased_recipe_is_not_listed(member, content, overrides):
    content.create_recipe(**overrides)
    assert list_titles(member) == []


@pytest.mark.parametrize("overrides", UNRELEASED_OVERRIDES)
def test_unreleased_recipe_is_not_found(member, content, overrides):
    recipe = content.create_recipe(**overrides)
    assert member.get(f"/recipes/{recipe.id}").json()["code"] == "recipe_not_found"
