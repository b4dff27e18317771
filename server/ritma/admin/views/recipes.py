from typing import ClassVar

from sqladmin import ModelValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form, SelectField
from wtforms.widgets import TextArea

from ritma.admin.fields import (
    CHOICE_REQUIRED,
    ParsedField,
    RowListField,
    create_image_field,
    create_number_field,
    create_text_field,
)
from ritma.admin.forms import PublishableForm
from ritma.admin.lookups import LookupField
from ritma.admin.parsing import parse_lines
from ritma.admin.views.base import FormValues
from ritma.admin.views.publishable import PublishableView
from ritma.nutrition.derivation import UnsupportedUnitError, refresh_recipes
from ritma.nutrition.enums import Unit
from ritma.nutrition.models import RecipeIngredientModel, RecipeModel


class RecipeIngredientForm(Form):
    ingredient_id = LookupField("Ingredient", kind="ingredients", validators=[CHOICE_REQUIRED])
    qty = create_number_field("Quantity", minimum=0.01, maximum=10_000)
    unit = SelectField("Unit", choices=[(unit, unit.value) for unit in Unit], coerce=Unit)


class RecipeForm(PublishableForm):
    title = create_text_field("Title", max_length=120)
    servings = create_number_field("Servings", minimum=1, maximum=12, is_integer=True)
    duration_min = create_number_field("Minutes", minimum=1, maximum=1440, is_integer=True)
    ingredients = RowListField("Ingredients", row_form=RecipeIngredientForm)
    steps = ParsedField(
        "Steps",
        parse_text=parse_lines,
        format_value="\n".join,
        default=list,
        widget=TextArea(),
        render_kw={"rows": 8},
        description="One step a line. The app numbers them.",
    )
    new_image_key = create_image_field("Picture", "A 4:3 picture works best.")


async def refresh_derived_values(database: AsyncSession, recipe_ids: list[int]) -> None:
    try:
        await refresh_recipes(database, recipe_ids)
    except UnsupportedUnitError as error:
        raise ModelValidationError(str(error)) from None


class RecipeView(PublishableView[RecipeModel], model=RecipeModel):
    name = "Recipe"
    icon = "ti ti-salad"
    form = RecipeForm
    child_collection = "ingredients"
    create_template = edit_template = "forms/recipe.html"
    column_list = ("diet_tags", "duration_min", "kcal")
    publication_requirements: ClassVar = {
        "image_key": "Add a picture before publishing.",
        "ingredients": "Add the ingredients before publishing.",
        "steps": "Add the steps before publishing.",
    }

    async def write_values(
        self, database: AsyncSession, item: RecipeModel, values: FormValues
    ) -> None:
        ingredients = [
            RecipeIngredientModel(position=index, **row)
            for index, row in enumerate(values["ingredients"])
        ]
        await super().write_values(database, item, values | {"ingredients": ingredients})
        await refresh_derived_values(database, [item.id])
