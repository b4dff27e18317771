from sqladmin import ModelValidationError
from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import BooleanField, Form

from ritma.admin.fields import (
    create_number_field,
    create_select_field,
    create_text_field,
    list_choices,
)
from ritma.admin.references import load_parents
from ritma.admin.views.base import ContentView, FormValues
from ritma.admin.views.recipes import refresh_derived_values
from ritma.nutrition.enums import Aisle
from ritma.nutrition.models import IngredientModel


class IngredientForm(Form):
    name = create_text_field("Name", max_length=80)
    plural_name = create_text_field(
        "Plural", max_length=80, is_required=False, description="Leave empty for flour or milk."
    )
    aisle = create_select_field("Aisle", list_choices(Aisle))
    kcal = create_number_field("Energy (kcal)", minimum=0, maximum=900)
    protein_g = create_number_field("Protein (g)", minimum=0, maximum=100)
    carbs_g = create_number_field("Carbs (g)", minimum=0, maximum=100)
    fat_g = create_number_field("Fat (g)", minimum=0, maximum=100)
    grams_per_piece = create_number_field(
        "Grams per piece",
        minimum=0.01,
        maximum=10_000,
        is_required=False,
        description="Lets recipes count it, as in 2 eggs.",
    )
    grams_per_ml = create_number_field(
        "Grams per ml",
        minimum=0.01,
        maximum=5,
        is_required=False,
        description="Lets recipes use ml, spoons and cups. Water is 1.",
    )
    is_vegetarian = BooleanField("Vegetarian")
    is_vegan = BooleanField("Vegan")
    is_gluten_free = BooleanField("Gluten-free")
    is_dairy_free = BooleanField("Dairy-free")


class IngredientView(ContentView[IngredientModel], model=IngredientModel):
    name = "Ingredient"
    icon = "ti ti-carrot"
    form = IngredientForm
    create_template = edit_template = "forms/ingredient.html"
    column_list = ("aisle", "kcal", "protein_g")
    column_default_sort = "name"

    async def write_values(
        self, database: AsyncSession, item: IngredientModel, values: FormValues
    ) -> None:
        has_same_name = func.lower(IngredientModel.name) == func.lower(values["name"])
        if await self.has_other_item(database, item, has_same_name):
            raise ModelValidationError(name="There is already an ingredient with this name.")
        values["plural_name"] = values["plural_name"] or None
        if values["is_vegan"]:
            values |= {"is_vegetarian": True, "is_dairy_free": True}
        await super().write_values(database, item, values)
        recipes = await load_parents(database, item)
        await refresh_derived_values(database, [recipe.id for recipe in recipes])
