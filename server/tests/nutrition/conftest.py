import pytest

from tests.nutrition.support import NutritionFactory


@pytest.fixture
def content(database, settings):
    return NutritionFactory(database, settings)


@pytest.fixture
def rice(content):
    return content.create_ingredient("Rice")


@pytest.fixture
def wheat(content):
    return content.create_ingredient("Wheat", is_gluten_free=False)


@pytest.fixture
def chicken(content):
    return content.create_ingredient(
        "Chicken", kcal=110, protein_g=24, carbs_g=0, is_vegetarian=False, is_vegan=False
    )
