from datetime import date, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import get_latest_publication_time, read_content_file
from dev.seed.ingredients import build_ingredients
from dev.seed.menus import MenuCandidate, build_menu
from dev.seed.recipes import build_sample_recipes
from ritma.core.publishing import PublicationStatus
from ritma.nutrition.derivation import refresh_recipes
from ritma.nutrition.models import (
    ArticleModel,
    IngredientModel,
    MealModel,
    MealPlanModel,
    RecipeIngredientModel,
    RecipeModel,
)

MENU_WEEK_OFFSETS = range(-1, 7)


async def seed_recipes(
    database: AsyncSession, image_keys: dict[str, str], latest_time: datetime
) -> None:
    ingredients = build_ingredients()
    recipes = [
        RecipeModel(
            title=sample.title,
            servings=sample.dish.servings,
            duration_min=sample.duration_min,
            steps=sample.steps,
            image_key=image_keys[sample.dish.image],
            status=PublicationStatus.PUBLISHED,
            published_at=latest_time - timedelta(days=index),
            ingredients=[
                RecipeIngredientModel(
                    position=position, ingredient=ingredients[row.key], qty=row.qty, unit=row.unit
                )
                for position, row in enumerate(sample.ingredients)
            ],
        )
        for index, sample in enumerate(build_sample_recipes())
    ]
    database.add_all(recipes)
    await database.flush()
    await refresh_recipes(database, [recipe.id for recipe in recipes])


def seed_articles(
    database: AsyncSession, image_keys: dict[str, str], latest_time: datetime
) -> None:
    database.add_all(
        ArticleModel(
            image_key=image_keys[fields.pop("image")],
            author_role="Nutritionist",
            status=PublicationStatus.PUBLISHED,
            published_at=latest_time - timedelta(weeks=index),
            **fields,
        )
        for index, fields in enumerate(read_content_file("nutrition/articles.yaml"))
    )


async def load_menu_candidates(database: AsyncSession) -> list[MenuCandidate]:
    dishes_by_title = {sample.title: sample.dish for sample in build_sample_recipes()}
    recipes = await database.scalars(
        select(RecipeModel).where(RecipeModel.is_listed()).order_by(RecipeModel.id)
    )
    return [
        MenuCandidate(recipe.id, dish.title, dish.slot, recipe.kcal, recipe.protein_g)
        for recipe in recipes
        if (dish := dishes_by_title.get(recipe.title))
    ]


async def seed_missing_menus(database: AsyncSession, today: date) -> None:
    monday = today - timedelta(days=today.weekday())
    week_starts = {monday + timedelta(weeks=offset) for offset in MENU_WEEK_OFFSETS}
    week_starts -= set(await database.scalars(select(MealPlanModel.week_start)))
    candidates = await load_menu_candidates(database)
    for week_start in sorted(week_starts):
        meals = [
            MealModel(day_index=day_index, slot=meal.slot, recipe_id=meal.recipe_id)
            for day_index, day in enumerate(build_menu(candidates, week_start))
            for meal in day
        ]
        database.add(
            MealPlanModel(week_start=week_start, status=PublicationStatus.PUBLISHED, meals=meals)
        )


async def seed_nutrition(database: AsyncSession, image_keys: dict[str, str], today: date) -> None:
    if not await database.scalar(select(func.count(IngredientModel.id))):
        latest_time = get_latest_publication_time(today)
        await seed_recipes(database, image_keys, latest_time)
        seed_articles(database, image_keys, latest_time)
    await seed_missing_menus(database, today)
