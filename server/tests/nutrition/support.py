import asyncio
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.database import create_api_engine
from ritma.nutrition.derivation import refresh_recipes
from ritma.nutrition.models import (
    ArticleModel,
    IngredientModel,
    MealModel,
    MealPlanModel,
    RecipeIngredientModel,
    RecipeModel,
)
from tests.factories import PUBLISHED, ContentFactory


def run_in_transaction(settings, function, *arguments):
    """Await `function(database, *arguments)` with an async session, and commit."""

    async def run_function():
        engine = create_api_engine(settings)
        try:
            async with AsyncSession(engine) as database, database.begin():
                await function(database, *arguments)
        finally:
            await engine.dispose()

    asyncio.run(run_function())


class NutritionFactory(ContentFactory):
    def __init__(self, database, settings):
        super().__init__(database)
        self.settings = settings

    def create_ingredient(self, name, **overrides):
        defaults = {
            "aisle": "grains",
            "kcal": 350,
            "protein_g": 8,
            "carbs_g": 78,
            "fat_g": 1,
            "is_vegetarian": True,
            "is_vegan": True,
            "is_gluten_free": True,
            "is_dairy_free": True,
        }
        return self.save_row(IngredientModel(name=name, **defaults | overrides))

    def create_recipe(self, rows=(), **overrides):
        """`rows` are (ingredient, qty, unit) tuples."""
        defaults = {
            "title": "Plain Bowl",
            "servings": 2,
            "duration_min": 20,
            "steps": ["Simmer for 12 minutes."],
            "image_key": "bowl",
            "ingredients": [
                RecipeIngredientModel(position=position, ingredient=ingredient, qty=qty, unit=unit)
                for position, (ingredient, qty, unit) in enumerate(rows)
            ],
        }
        return self.refresh_recipe(self.save_row(RecipeModel(**PUBLISHED | defaults | overrides)))

    def refresh_recipe(self, recipe):
        self.database.commit()
        run_in_transaction(self.settings, refresh_recipes, [recipe.id])
        self.database.refresh(recipe)
        return recipe

    def create_meal_plan(self, meals=(), **overrides):
        """`meals` are (day_index, slot, recipe) tuples."""
        defaults = {
            "week_start": date(2027, 1, 11),
            "meals": [
                MealModel(day_index=day_index, slot=slot, recipe_id=recipe.id)
                for day_index, slot, recipe in meals
            ],
        }
        return self.save_row(MealPlanModel(**PUBLISHED | defaults | overrides))

    def create_article(self, **overrides):
        defaults = {
            "title": "Drink more water",
            "topic": "Hydration",
            "author_role": "Nutritionist",
            "body": "Keep a bottle in sight.",
            "image_key": "jug",
        }
        return self.save_row(ArticleModel(**PUBLISHED | defaults | overrides))
