from collections import defaultdict
from collections.abc import Collection
from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.errors import NotFoundError
from ritma.core.pagination import fetch_offset_page
from ritma.core.rows import RowSelect
from ritma.media.images import select_image_url
from ritma.nutrition.models import IngredientModel, RecipeIngredientModel, RecipeModel
from ritma.nutrition.schemas import (
    Recipe,
    RecipeIngredient,
    RecipePage,
    RecipePageQuery,
    RecipePreview,
)
from ritma.search.service import build_search_conditions, load_spellings


def select_previews(base_url: str) -> RowSelect:
    return select(
        RecipeModel.id,
        RecipeModel.title,
        select_image_url(base_url, RecipeModel.image_key, "large").label("cover_url"),
        select_image_url(base_url, RecipeModel.image_key, "small").label("thumbnail_url"),
    )


def select_summaries(base_url: str) -> RowSelect:
    return select_previews(base_url).add_columns(
        RecipeModel.diet_tags,
        RecipeModel.duration_min,
        RecipeModel.kcal,
        RecipeModel.protein_g,
        RecipeModel.carbs_g,
        RecipeModel.fat_g,
    )


def build_sort_keys(spellings: list[list[str]]) -> list[ColumnElement[Any]]:
    """Sort title matches first, then every dish before the variations that share its image."""
    newest_first = (RecipeModel.published_at.desc(), RecipeModel.id.desc())
    image_rank = func.row_number().over(partition_by=RecipeModel.image_key, order_by=newest_first)
    if not spellings:
        return [image_rank, *newest_first]
    title = func.lower(func.unaccent(RecipeModel.title))
    matches_title = case((and_(*build_search_conditions(title, spellings)), 1), else_=0)
    return [matches_title.desc(), image_rank, *newest_first]


async def search_recipes(
    database: AsyncSession, *, base_url: str, query: RecipePageQuery, is_entitled: bool
) -> RecipePage:
    spellings = await load_spellings(database, RecipeModel.search_text, query.q)
    conditions = [
        RecipeModel.is_listed(),
        RecipeModel.diet_tags.contains(query.diet_tag),
        *build_search_conditions(RecipeModel.search_text, spellings),
    ]
    statement = select_summaries(base_url) if is_entitled else select_previews(base_url)
    page = await fetch_offset_page(
        database, statement.where(*conditions).order_by(*build_sort_keys(spellings)), query
    )
    total_count = await database.scalar(select(func.count()).where(*conditions))
    return RecipePage.model_validate(page | {"total_count": total_count})


async def load_ingredients(
    database: AsyncSession, recipe_ids: Collection[int]
) -> defaultdict[int, list[RecipeIngredient]]:
    """Return the ingredient rows by recipe id."""
    rows = await database.execute(
        select(
            RecipeIngredientModel.recipe_id,
            RecipeIngredientModel.ingredient_id,
            RecipeIngredientModel.qty,
            RecipeIngredientModel.unit,
            IngredientModel.name,
            IngredientModel.plural_name,
            IngredientModel.aisle,
        )
        .join(RecipeIngredientModel.ingredient)
        .where(RecipeIngredientModel.recipe_id.in_(recipe_ids))
        .order_by(RecipeIngredientModel.position, RecipeIngredientModel.id)
    )
    ingredients = defaultdict(list)
    for row in rows:
        ingredients[row.recipe_id].append(RecipeIngredient.model_validate(row._asdict()))
    return ingredients


async def load_recipes(
    database: AsyncSession, *, base_url: str, recipe_ids: Collection[int]
) -> list[Recipe]:
    """Return the released recipes among `recipe_ids`."""
    ingredients = await load_ingredients(database, recipe_ids)
    rows = await database.execute(
        select_summaries(base_url)
        .add_columns(RecipeModel.servings, RecipeModel.steps)
        .where(RecipeModel.id.in_(recipe_ids), RecipeModel.is_released())
        .order_by(RecipeModel.id)
    )
    return [Recipe(**row._asdict(), ingredients=ingredients[row.id]) for row in rows]


async def load_recipe(
    database: AsyncSession, *, base_url: str, recipe_id: int, is_entitled: bool
) -> Recipe | RecipePreview:
    recipes = await load_recipes(database, base_url=base_url, recipe_ids=[recipe_id])
    if not recipes:
        raise NotFoundError("recipe_not_found", "That recipe is no longer available.")
    return recipes[0] if is_entitled else RecipePreview.model_validate(recipes[0].model_dump())
