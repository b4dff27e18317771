"""Derives a recipe's nutrients, diet tags and search text from its ingredients."""

from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from ritma.nutrition.enums import DietTag, Unit
from ritma.nutrition.models import IngredientModel, RecipeIngredientModel, RecipeModel

GRAMS_PER_UNIT = {Unit.GRAM: 1, Unit.KILOGRAM: 1000}
MILLILITRES_PER_UNIT = {
    Unit.MILLILITRE: 1,
    Unit.LITRE: 1000,
    Unit.TEASPOON: 5,
    Unit.TABLESPOON: 15,
    Unit.CUP: 250,
}
KCAL_PER_PROTEIN_GRAM = 4
HIGH_PROTEIN_MIN_ENERGY_SHARE = 0.2
HIGH_PROTEIN_MIN_GRAMS = 15


class UnsupportedUnitError(ValueError):
    """The message is written for an editor."""

    def __init__(self, ingredient: IngredientModel, unit: Unit) -> None:
        missing_field = "grams per piece" if unit == Unit.PIECE else "grams per ml"
        super().__init__(
            f"{ingredient.name} cannot be measured in the unit '{unit}'. "
            f"Use g or kg, or set the ingredient's {missing_field}."
        )


def get_grams_per_unit(ingredient: IngredientModel, unit: Unit) -> float:
    if unit in GRAMS_PER_UNIT:
        return GRAMS_PER_UNIT[unit]
    if unit in MILLILITRES_PER_UNIT and ingredient.grams_per_ml is not None:
        return MILLILITRES_PER_UNIT[unit] * ingredient.grams_per_ml
    if unit == Unit.PIECE and ingredient.grams_per_piece is not None:
        return ingredient.grams_per_piece
    raise UnsupportedUnitError(ingredient, unit)


def update_nutrients(recipe: RecipeModel) -> None:
    kcal = protein_g = carbs_g = fat_g = 0.0
    for row in recipe.ingredients:
        factor = row.qty * get_grams_per_unit(row.ingredient, row.unit) / 100 / recipe.servings
        kcal += row.ingredient.kcal * factor
        protein_g += row.ingredient.protein_g * factor
        carbs_g += row.ingredient.carbs_g * factor
        fat_g += row.ingredient.fat_g * factor
    recipe.kcal = round(kcal)
    recipe.protein_g = round(protein_g)
    recipe.carbs_g = round(carbs_g)
    recipe.fat_g = round(fat_g)


def derive_diet_tags(recipe: RecipeModel) -> list[str]:
    ingredients = [row.ingredient for row in recipe.ingredients]
    if not ingredients:
        return []
    conditions = {
        DietTag.HIGH_PROTEIN: recipe.protein_g >= HIGH_PROTEIN_MIN_GRAMS
        and recipe.protein_g * KCAL_PER_PROTEIN_GRAM >= recipe.kcal * HIGH_PROTEIN_MIN_ENERGY_SHARE,
        DietTag.VEGAN: all(ingredient.is_vegan for ingredient in ingredients),
        DietTag.VEGETARIAN: all(ingredient.is_vegetarian for ingredient in ingredients),
        DietTag.GLUTEN_FREE: all(ingredient.is_gluten_free for ingredient in ingredients),
        DietTag.DAIRY_FREE: all(ingredient.is_dairy_free for ingredient in ingredients),
    }
    return [tag.value for tag, applies in conditions.items() if applies]


def build_search_text(recipe: RecipeModel) -> str:
    terms: list[str | None] = [recipe.title]
    for row in recipe.ingredients:
        terms += [row.ingredient.name, row.ingredient.plural_name]
    return " ".join(filter(None, [*terms, *recipe.diet_tags]))


async def refresh_recipes(database: AsyncSession, recipe_ids: Collection[int]) -> None:
    """Flush pending changes, then recompute the derived columns of `recipe_ids`.

    Call it in the transaction that changes a recipe, its ingredient rows or an ingredient that it
    uses. Unknown ids are ignored.

    Raises `UnsupportedUnitError`, a `ValueError`, if a row counts an ingredient that has no
    `grams_per_piece`, or measures by volume one that has no `grams_per_ml`. The caller must then
    roll back.
    """
    await database.flush()
    recipes = await database.scalars(
        select(RecipeModel)
        .where(RecipeModel.id.in_(recipe_ids))
        .order_by(RecipeModel.id)
        .with_for_update(key_share=True)
        .options(selectinload(RecipeModel.ingredients).joinedload(RecipeIngredientModel.ingredient))
        .execution_options(populate_existing=True)
    )
    for recipe in recipes:
        update_nutrients(recipe)
        recipe.diet_tags = derive_diet_tags(recipe)
        recipe.search_text = func.lower(func.unaccent(build_search_text(recipe)))
    await database.flush()
