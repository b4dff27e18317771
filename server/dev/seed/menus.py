from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from random import Random

from ritma.nutrition.enums import MealSlot

# Breakfasts, lunches and snacks repeat within a week, which keeps the shopping list short.
DISHES_PER_WEEK = {MealSlot.BREAKFAST: 3, MealSlot.LUNCH: 4, MealSlot.SNACK: 2, MealSlot.DINNER: 7}
DAILY_KCAL_RANGE = range(1650, 2101)
MIN_DAILY_PROTEIN_G = 75
MAX_ATTEMPTS = 10_000


@dataclass(frozen=True)
class MenuCandidate:
    recipe_id: int
    dish_title: str
    slot: MealSlot
    kcal: int
    protein_g: int


def is_balanced(meals: list[MenuCandidate]) -> bool:
    return (
        sum(meal.kcal for meal in meals) in DAILY_KCAL_RANGE
        and sum(meal.protein_g for meal in meals) >= MIN_DAILY_PROTEIN_G
    )


def choose_dishes(
    candidates: Sequence[MenuCandidate], slot: MealSlot, random: Random
) -> list[MenuCandidate]:
    """Return the week's recipes for `slot`, with at most one variation of each dish."""
    recipes = [candidate for candidate in candidates if candidate.slot == slot]
    random.shuffle(recipes)
    recipes_by_dish = {recipe.dish_title: recipe for recipe in recipes}
    return list(recipes_by_dish.values())[: DISHES_PER_WEEK[slot]]


def build_menu(candidates: Sequence[MenuCandidate], week_start: date) -> list[list[MenuCandidate]]:
    """Return the meals of seven balanced days. The result is deterministic for `week_start`."""
    random = Random(week_start.toordinal())
    for _ in range(MAX_ATTEMPTS):
        rotations = [choose_dishes(candidates, slot, random) for slot in MealSlot]
        days = [[recipes[index % len(recipes)] for recipes in rotations] for index in range(7)]
        if all(map(is_balanced, days)):
            return days
    raise ValueError(f"No balanced menu for week_start={week_start} in {MAX_ATTEMPTS} attempts.")
