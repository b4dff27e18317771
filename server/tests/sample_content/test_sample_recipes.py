import pytest

from dev.seed.content import ART_DIRECTORY
from dev.seed.ingredients import build_ingredients
from dev.seed.recipes import (
    Dish,
    Mention,
    Variation,
    build_recipe,
    build_sample_recipes,
    read_dishes,
)

PORRIDGE = Dish(
    title="Porridge",
    slot="breakfast",
    image="porridge",
    servings=2,
    minutes=10,
    steps=["Simmer the {80 g oats, 400 ml milk}.", "Loosen with more {milk}."],
    variations=[],
)


@pytest.fixture(scope="module")
def recipes():
    return build_sample_recipes()


def test_swap_changes_both_steps_and_ingredients():
    variation = Variation(title="Vegan", swap={"milk": ["soya milk", "1 banana"]})
    recipe = build_recipe(PORRIDGE, variation)
    assert recipe.steps == ["Simmer the oats, soya milk and banana.", "Loosen with more soya milk."]
    assert recipe.ingredients[1:] == [
        Mention("soya milk", 400, "ml"),
        Mention("banana", 1, "piece"),
    ]


def test_there_are_over_200_distinct_titles(recipes):
    assert len({recipe.title for recipe in recipes}) == len(recipes) > 200


def test_ingredient_lists_are_unique(recipes):
    assert len({frozenset(recipe.ingredients) for recipe in recipes}) == len(recipes)


def test_every_image_has_one_dish():
    image_names = [path.stem for path in (ART_DIRECTORY / "recipes").glob("*.webp")]
    assert sorted(dish.image for dish in read_dishes()) == sorted(image_names)


def test_every_mentioned_ingredient_is_listed_once(recipes):
    for recipe in recipes:
        mentioned_keys = {mention.key for mention in recipe.mentions}
        assert sorted(row.key for row in recipe.ingredients) == sorted(mentioned_keys), recipe.title


def test_every_swap_names_an_ingredient_of_its_recipe():
    for dish in read_dishes():
        for variation in dish.variations:
            unswapped = build_recipe(dish, variation.model_copy(update={"swap": {}}))
            assert set(variation.swap) <= {row.key for row in unswapped.ingredients}, (
                variation.title
            )


def test_recipes_use_exactly_the_defined_ingredients(recipes):
    assert {row.key for recipe in recipes for row in recipe.ingredients} == set(build_ingredients())


def test_ingredient_energy_agrees_with_its_macronutrients():
    # The table omits fibre. The tolerance covers it, except in spices, which are up to half fibre.
    for item in [item for item in build_ingredients().values() if item.aisle != "spices"]:
        expected_kcal = 4 * item.protein_g + 4 * item.carbs_g + 9 * item.fat_g
        assert expected_kcal == pytest.approx(item.kcal, rel=0.35, abs=20), item.name
