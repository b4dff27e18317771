from datetime import date, timedelta

import pytest
from sqlalchemy import select

from dev.seed.content import store_artwork
from dev.seed.nutrition import seed_nutrition
from ritma.nutrition.enums import DietTag
from ritma.nutrition.models import MealPlanModel, RecipeModel
from tests.nutrition.support import run_in_transaction

TODAY = date(2026, 1, 14)


@pytest.fixture(autouse=True)
def sample_nutrition(settings, database):
    run_in_transaction(settings, seed_nutrition, store_artwork(settings.media_directory), TODAY)


def test_second_seeding_adds_only_the_missing_weeks(settings, database):
    next_week = TODAY + timedelta(weeks=1)
    run_in_transaction(settings, seed_nutrition, store_artwork(settings.media_directory), next_week)
    assert sorted(database.scalars(select(MealPlanModel.week_start))) == [
        date(2026, 1, 5) + timedelta(weeks=offset) for offset in range(9)
    ]


def test_every_menu_day_is_balanced(database):
    for plan in database.scalars(select(MealPlanModel)):
        for day_index in range(7):
            recipes = [meal.recipe for meal in plan.meals if meal.day_index == day_index]
            assert 1650 <= sum(recipe.kcal for recipe in recipes) <= 2100
            assert sum(recipe.protein_g for recipe in recipes) >= 75


def test_every_serving_has_a_plausible_energy(database):
    assert all(150 <= kcal <= 750 for kcal in database.scalars(select(RecipeModel.kcal)))


def test_diet_claims_in_titles_match_the_derived_tags(database):
    tags_by_claim = {"Vegan": "vegan", "Gluten-Free": "glutenFree", "Dairy-Free": "dairyFree"}
    for recipe in database.scalars(select(RecipeModel)):
        claimed_tags = {tag for claim, tag in tags_by_claim.items() if claim in recipe.title}
        assert claimed_tags <= set(recipe.diet_tags), recipe.title


def test_no_first_page_repeats_an_image(visitor):
    page_sizes = {f"/recipes?dietTag={tag}": 24 for tag in DietTag}
    for path, page_size in (page_sizes | {"/recipes": 24, "/articles": 12}).items():
        assert len({item["coverUrl"] for item in visitor.get(path).json()["items"]}) == page_size
