from datetime import date

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritma.core.database import Base
from ritma.core.publishing import PublishableModel
from ritma.nutrition.enums import Aisle, MealSlot, Unit


class IngredientModel(Base):
    __tablename__ = "ingredients"
    __table_args__ = (
        CheckConstraint(
            "kcal BETWEEN 0 AND 900 AND protein_g BETWEEN 0 AND 100"
            " AND carbs_g BETWEEN 0 AND 100 AND fat_g BETWEEN 0 AND 100",
            name="nutrients",
        ),
        CheckConstraint("grams_per_piece > 0 AND grams_per_ml > 0", name="weights"),
        CheckConstraint("NOT is_vegan OR (is_vegetarian AND is_dairy_free)", name="vegan"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(80), unique=True)
    # None for a mass noun such as "Flour".
    plural_name: Mapped[str | None] = mapped_column(String(80))
    aisle: Mapped[Aisle]
    # Nutrients per 100 g.
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    # None if the ingredient cannot be counted, or cannot be measured by volume.
    grams_per_piece: Mapped[float | None]
    grams_per_ml: Mapped[float | None]
    is_vegetarian: Mapped[bool] = mapped_column(default=False)
    is_vegan: Mapped[bool] = mapped_column(default=False)
    is_gluten_free: Mapped[bool] = mapped_column(default=False)
    is_dairy_free: Mapped[bool] = mapped_column(default=False)

    def __str__(self) -> str:
        return self.name


class RecipeModel(PublishableModel):
    __tablename__ = "recipes"
    __table_args__ = (
        CheckConstraint("servings BETWEEN 1 AND 12", name="servings"),
        CheckConstraint("duration_min BETWEEN 1 AND 1440", name="duration_min"),
        CheckConstraint(
            "status = 'draft' OR image_key IS NOT NULL", name="released_recipe_has_image"
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    title: Mapped[str] = mapped_column(String(120))
    servings: Mapped[int]
    duration_min: Mapped[int]
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    image_key: Mapped[str | None] = mapped_column(String(64))
    # `refresh_recipes` derives the remaining columns. Nutrients are per serving.
    kcal: Mapped[int] = mapped_column(default=0)
    protein_g: Mapped[int] = mapped_column(default=0)
    carbs_g: Mapped[int] = mapped_column(default=0)
    fat_g: Mapped[int] = mapped_column(default=0)
    diet_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    search_text: Mapped[str] = mapped_column(Text, server_default="", deferred=True)

    ingredients: Mapped[list["RecipeIngredientModel"]] = relationship(
        back_populates="recipe",
        cascade="all, delete-orphan",
        order_by="(RecipeIngredientModel.position, RecipeIngredientModel.id)",
    )

    def __str__(self) -> str:
        return self.title


class RecipeIngredientModel(Base):
    __tablename__ = "recipe_ingredients"
    __table_args__ = (CheckConstraint("qty > 0 AND qty <= 10000", name="qty"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    recipe_id: Mapped[int] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), index=True)
    position: Mapped[int] = mapped_column(default=0)
    ingredient_id: Mapped[int] = mapped_column(ForeignKey("ingredients.id"), index=True)
    # The quantity for all of the recipe's servings.
    qty: Mapped[float]
    unit: Mapped[Unit]

    recipe: Mapped[RecipeModel] = relationship(back_populates="ingredients")
    ingredient: Mapped[IngredientModel] = relationship()


class MealPlanModel(PublishableModel):
    __tablename__ = "meal_plans"
    __table_args__ = (
        CheckConstraint("EXTRACT(ISODOW FROM week_start) = 1", name="week_starts_on_monday"),
    )

    week_start: Mapped[date] = mapped_column(unique=True)

    meals: Mapped[list["MealModel"]] = relationship(
        back_populates="meal_plan",
        cascade="all, delete-orphan",
        order_by="(MealModel.day_index, MealModel.id)",
    )

    def __str__(self) -> str:
        return f"Week of {self.week_start}"


class MealModel(Base):
    __tablename__ = "meals"
    __table_args__ = (
        # Deferred, so that one flush can replace the meals of a plan.
        UniqueConstraint(
            "meal_plan_id", "day_index", "slot", deferrable=True, initially="DEFERRED"
        ),
        CheckConstraint("day_index BETWEEN 0 AND 6", name="day_index"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    meal_plan_id: Mapped[int] = mapped_column(ForeignKey("meal_plans.id", ondelete="CASCADE"))
    # Days after the plan's `week_start`, so 0 is Monday.
    day_index: Mapped[int]
    slot: Mapped[MealSlot]
    recipe_id: Mapped[int] = mapped_column(ForeignKey("recipes.id"), index=True)

    meal_plan: Mapped[MealPlanModel] = relationship(back_populates="meals")
    recipe: Mapped[RecipeModel] = relationship()


class ArticleModel(PublishableModel):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint(
            "status = 'draft' OR image_key IS NOT NULL", name="released_article_has_image"
        ),
    )

    title: Mapped[str] = mapped_column(String(120))
    topic: Mapped[str] = mapped_column(String(40))
    author_role: Mapped[str] = mapped_column(String(80))
    # Markdown.
    body: Mapped[str] = mapped_column(Text)
    image_key: Mapped[str | None] = mapped_column(String(64))
