"""Which content (the parent) is built from which other content (its parts)."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.admin.content import Content
from ritma.catalogue.models import ClassModel, CoachModel, ProgramModel, ProgramSessionModel
from ritma.core.publishing import PublishableModel
from ritma.nutrition.models import (
    IngredientModel,
    MealModel,
    MealPlanModel,
    RecipeIngredientModel,
    RecipeModel,
)


@dataclass(frozen=True)
class Reference:
    parent_model: type[PublishableModel]
    parent_id: SQLColumnExpression[int]
    part_model: type[Content]
    part_id: SQLColumnExpression[int]


REFERENCES = (
    Reference(ClassModel, ClassModel.id, CoachModel, ClassModel.coach_id),
    Reference(
        ProgramModel, ProgramSessionModel.program_id, ClassModel, ProgramSessionModel.class_id
    ),
    Reference(MealPlanModel, MealModel.meal_plan_id, RecipeModel, MealModel.recipe_id),
    Reference(
        RecipeModel,
        RecipeIngredientModel.recipe_id,
        IngredientModel,
        RecipeIngredientModel.ingredient_id,
    ),
)
REFERENCES_BY_PARENT = {reference.parent_model: reference for reference in REFERENCES}
REFERENCES_BY_PART = {reference.part_model: reference for reference in REFERENCES}


async def load_parents(database: AsyncSession, part: Content) -> Sequence[PublishableModel]:
    reference = REFERENCES_BY_PART.get(type(part))
    if reference is None:
        return []
    model = reference.parent_model
    parent_ids = select(reference.parent_id).where(reference.part_id == part.id).correlate(None)
    parents = await database.scalars(
        select(model).where(model.id.in_(parent_ids)).order_by(model.id)
    )
    return parents.all()


async def lock_parts(database: AsyncSession, parent: PublishableModel) -> list[PublishableModel]:
    """Return the stored publishable parts of `parent`, locked against a status change."""
    reference = REFERENCES_BY_PARENT.get(type(parent))
    if reference is None or not issubclass(model := reference.part_model, PublishableModel):
        return []
    part_ids = select(reference.part_id).where(reference.parent_id == parent.id)
    statement = select(model).where(model.id.in_(part_ids)).order_by(model.id)
    return list(await database.scalars(statement.with_for_update(read=True)))
