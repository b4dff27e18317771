import re
from datetime import date

import pytest

from ritma.admin.back_office import VIEWS_BY_PATH

ITEM_LINK_PATTERN = re.compile(r'<a class="item-link".*?([^>]*)</a>', re.DOTALL)


def list_names(client, kind, **params):
    page = client.get(f"/admin/{kind}/list", params=params).raise_for_status().text
    return [name.strip() for name in ITEM_LINK_PATTERN.findall(page)]


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_empty_list_offers_to_add_an_item(client, editor, kind):
    assert "Add the first one" in client.get(f"/admin/{kind}/list").text


@pytest.mark.parametrize("kind", VIEWS_BY_PATH)
def test_search_accepts_punctuation(client, editor, kind):
    assert "Show all" in client.get(f"/admin/{kind}/list", params={"search": "100% '\x00"}).text


def test_search_ignores_case_accents_and_word_order(client, editor, content):
    content.create_coach(display_name="Inés Molina")
    content.create_coach(display_name="Priya Nair")
    assert list_names(client, "coaches", search=" MOLINA ines") == ["Inés Molina"]


def test_class_list_is_searchable_by_duration(client, editor, content):
    content.create_class(title="Short Flow", duration_min=20)
    content.create_class(title="Long Flow", duration_min=45)
    assert list_names(client, "classes", search="yoga 20 min") == ["Short Flow"]


def test_program_list_is_searchable_by_level(client, editor, content):
    content.create_program([], title="Basics", level="beginner")
    content.create_program([], title="Inversions", level="advanced")
    assert list_names(client, "programs", search="advanced") == ["Inversions"]


def test_due_scheduled_class_is_listed_as_published(client, editor, content):
    item = content.create_class(status="scheduled")
    assert list_names(client, "classes", status="published") == [item.title]


def test_meal_plans_are_sorted_by_descending_week(client, editor, content):
    later_plan = content.create_meal_plan(week_start=date(2027, 1, 18))
    earlier_plan = content.create_meal_plan(week_start=date(2027, 1, 11))
    assert list_names(client, "meal-plans") == [str(later_plan), str(earlier_plan)]


def test_lookup_omits_retired_content(editor, content):
    item = content.create_class()
    content.create_class(status="retired")
    assert editor.call_api("GET", "/options/classes?q=flow+30+min").json() == [
        {"id": item.id, "text": "Morning Flow · Amara Okafor · 30 min · Intermediate"}
    ]


def test_lookup_ranks_a_title_match_above_an_ingredient_match(editor, content, rice):
    content.create_recipe([(rice, 200, "g")], title="Fried Rice")
    content.create_recipe([(rice, 200, "g")], title="Paella")
    options = editor.call_api("GET", "/options/recipes?q=rice").json()
    assert [option["text"] for option in options] == ["Fried Rice", "Paella"]
