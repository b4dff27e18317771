import pytest

from ritma.nutrition.derivation import UnsupportedUnitError


def test_nutrients_are_per_serving(content, rice, chicken):
    recipe = content.create_recipe([(rice, 200, "g"), (chicken, 400, "g")], servings=2)
    assert (recipe.kcal, recipe.protein_g, recipe.carbs_g, recipe.fat_g) == (570, 56, 78, 3)


@pytest.mark.parametrize(
    ("unit", "expected_grams"),
    [("kg", 1000), ("l", 2000), ("ml", 2), ("tsp", 10), ("tbsp", 30), ("cup", 500), ("piece", 60)],
)
def test_units_convert_to_grams(content, unit, expected_grams):
    ingredient = content.create_ingredient("Paste", kcal=100, grams_per_ml=2, grams_per_piece=60)
    assert content.create_recipe([(ingredient, 1, unit)], servings=1).kcal == expected_grams


@pytest.mark.parametrize("unit", ["piece", "tbsp"])
def test_unit_without_a_weight_is_refused(content, rice, unit):
    with pytest.raises(UnsupportedUnitError, match=f"Rice cannot be measured in the unit '{unit}'"):
        content.create_recipe([(rice, 1, unit)])


def test_one_gram_of_wheat_removes_the_gluten_free_tag(content, rice, wheat):
    recipe = content.create_recipe([(rice, 200, "g"), (wheat, 1, "g")])
    assert recipe.diet_tags == ["vegan", "vegetarian", "dairyFree"]


def test_chicken_dish_is_high_protein_and_not_vegetarian(content, chicken):
    recipe = content.create_recipe([(chicken, 300, "g")])
    assert recipe.diet_tags == ["highProtein", "glutenFree", "dairyFree"]


def test_small_serving_is_not_high_protein(content, chicken):
    assert "highProtein" not in content.create_recipe([(chicken, 40, "g")]).diet_tags


def test_recipe_without_ingredients_has_no_tags(content):
    assert content.create_recipe().diet_tags == []


def test_refresh_follows_a_changed_ingredient(content, rice):
    recipe = content.create_recipe([(rice, 200, "g")])
    rice.is_gluten_free = False
    assert "glutenFree" not in content.refresh_recipe(recipe).diet_tags
