from calendar import MONDAY, day_name
from datetime import timedelta
from typing import Any, ClassVar

from sqladmin import ModelValidationError
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import DateField, FieldList, Form, FormField, ValidationError
from wtforms.validators import DataRequired

from ritma.admin.forms import PublishableForm
from ritma.admin.lookups import LookupField
from ritma.admin.search import SEARCH_TEXTS, build_match_condition
from ritma.admin.views.base import FormValues
from ritma.admin.views.publishable import PublishableView
from ritma.nutrition.enums import MealSlot
from ritma.nutrition.models import MealModel, MealPlanModel, RecipeModel

DAY_NAMES = tuple(day_name)
REQUIRED_SLOTS = (MealSlot.BREAKFAST, MealSlot.LUNCH, MealSlot.DINNER)
SUPPORTED_YEARS = range(2000, 2100)


class DayForm(Form):
    breakfast = LookupField("Breakfast", kind="recipes")
    lunch = LookupField("Lunch", kind="recipes")
    snack = LookupField("Snack", kind="recipes")
    dinner = LookupField("Dinner", kind="recipes")


class MealPlanForm(PublishableForm):
    week_start = DateField("Week starting Monday", validators=[DataRequired("Choose a date.")])
    days = FieldList(FormField(DayForm), min_entries=len(DAY_NAMES), max_entries=len(DAY_NAMES))

    def validate_week_start(self, field: DateField) -> None:
        if field.data is None or field.data.year not in SUPPORTED_YEARS:
            raise ValidationError("Check the year.")
        if field.data.weekday() != MONDAY:
            monday = field.data - timedelta(days=field.data.weekday())
            raise ValidationError(f"Choose a Monday. That week starts on {monday.day} {monday:%B}.")


class MealPlanView(PublishableView[MealPlanModel], model=MealPlanModel):
    name = "Meal plan"
    icon = "ti ti-calendar-week"
    form = MealPlanForm
    child_collection = "meals"
    create_template = edit_template = "forms/meal_plan.html"
    column_default_sort: ClassVar = [("week_start", True)]

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        matches_week = build_match_condition(SEARCH_TEXTS[MealPlanModel], term)
        has_recipe = MealModel.recipe.has(build_match_condition(RecipeModel.title, term))
        return stmt.where(matches_week | MealPlanModel.meals.any(has_recipe))

    async def get_form_data_for_edit(self, obj: MealPlanModel) -> FormValues:
        days: list[FormValues] = [{} for _ in DAY_NAMES]
        for meal in obj.meals:
            days[meal.day_index][meal.slot] = meal.recipe_id
        return await super().get_form_data_for_edit(obj) | {"days": days}

    async def write_values(
        self, database: AsyncSession, item: MealPlanModel, values: FormValues
    ) -> None:
        week_start = values["week_start"]
        if await self.has_other_item(database, item, MealPlanModel.week_start == week_start):
            raise ModelValidationError(week_start="That week already has a meal plan.")
        meals = [
            MealModel(day_index=day_index, slot=slot, recipe_id=day[slot])
            for day_index, day in enumerate(values["days"])
            for slot in MealSlot
            if day[slot] is not None
        ]
        await super().write_values(database, item, {"week_start": week_start, "meals": meals})

    def find_publication_problems(self, item: MealPlanModel) -> list[str]:
        filled_slots = {(meal.day_index, meal.slot) for meal in item.meals}
        problems = []
        for slot in REQUIRED_SLOTS:
            days = [
                name for index, name in enumerate(DAY_NAMES) if (index, slot) not in filled_slots
            ]
            if days:
                problems.append(f"Add {slot} before publishing: {', '.join(days)}.")
        return problems
