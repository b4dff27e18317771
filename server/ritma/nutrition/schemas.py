import datetime

from pydantic import Field

from ritma.core.pagination import PageQuery
from ritma.core.schemas import Schema
from ritma.nutrition.enums import Aisle, DietTag, MealSlot, Unit
from ritma.search.service import SearchQuery


class RecipePageQuery(PageQuery):
    q: SearchQuery = ""
    diet_tag: list[DietTag] = Field(default_factory=list, description="Tags combine with AND.")


class RecipePreview(Schema):
    """The part of a recipe that needs no entitlement."""

    id: int
    title: str
    cover_url: str
    thumbnail_url: str


class RecipeSummary(RecipePreview):
    """Nutrients are per serving."""

    diet_tags: list[DietTag]
    duration_min: int
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int


class RecipeIngredient(Schema):
    ingredient_id: int
    name: str
    plural_name: str | None
    qty: float
    unit: Unit
    aisle: Aisle


class Recipe(RecipeSummary):
    servings: int
    ingredients: list[RecipeIngredient]
    steps: list[str]


class RecipePage(Schema):
    items: list[RecipeSummary | RecipePreview]
    next_cursor: str | None
    total_count: int


class MealPlanSummary(Schema):
    id: int
    week_start: datetime.date = Field(description="A Monday.")


class MealPlanPage(Schema):
    items: list[MealPlanSummary]
    next_cursor: str | None


class Meal(Schema):
    slot: MealSlot
    recipe_id: int


class MealPlanDay(Schema):
    date: datetime.date
    meals: list[Meal]


class MealPlan(MealPlanSummary):
    days: list[MealPlanDay]
    recipes: list[Recipe] = Field(description="Every recipe that `days` refers to.")


class ArticleSummary(Schema):
    id: int
    title: str
    topic: str
    author_role: str
    reading_min: int
    published_at: datetime.datetime
    cover_url: str
    thumbnail_url: str


class ArticlePage(Schema):
    items: list[ArticleSummary]
    next_cursor: str | None


class Article(ArticleSummary):
    body: str = Field(description="Markdown.")
