from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from ritma.core.errors import NotFoundError
from ritma.core.pagination import PageQuery, fetch_offset_page
from ritma.nutrition.enums import MealSlot
from ritma.nutrition.models import MealPlanModel
from ritma.nutrition.recipes import load_recipes
from ritma.nutrition.schemas import Meal, MealPlan, MealPlanDay, MealPlanPage


async def load_meal_plan_page(database: AsyncSession, query: PageQuery) -> MealPlanPage:
    statement = (
        select(MealPlanModel.id, MealPlanModel.week_start)
        .where(MealPlanModel.is_listed())
        .order_by(MealPlanModel.week_start.desc())
    )
    return MealPlanPage.model_validate(await fetch_offset_page(database, statement, query))


async def load_meal_plan(database: AsyncSession, *, base_url: str, meal_plan_id: int) -> MealPlan:
    """Return all seven days, without the meals whose recipe is not released."""
    plan = await database.scalar(
        select(MealPlanModel)
        .where(MealPlanModel.id == meal_plan_id, MealPlanModel.is_released())
        .options(selectinload(MealPlanModel.meals))
    )
    if plan is None:
        raise NotFoundError("meal_plan_not_found", "That menu is no longer available.")
    recipes = await load_recipes(
        database, base_url=base_url, recipe_ids={meal.recipe_id for meal in plan.meals}
    )
    released_ids = {recipe.id for recipe in recipes}
    meals = [meal for meal in plan.meals if meal.recipe_id in released_ids]
    meals.sort(key=lambda meal: list(MealSlot).index(meal.slot))
    days = [
        MealPlanDay(
            date=plan.week_start + timedelta(days=day_index),
            meals=[Meal.model_validate(meal) for meal in meals if meal.day_index == day_index],
        )
        for day_index in range(7)
    ]
    return MealPlan(id=plan.id, week_start=plan.week_start, days=days, recipes=recipes)
