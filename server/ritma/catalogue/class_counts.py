from functools import cache

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from ritma.catalogue.class_filters import (
    CONDITIONS,
    build_attribute_conditions,
    build_conditions,
    build_parameters,
)
from ritma.catalogue.models import ClassCountModel, ClassModel
from ritma.catalogue.schemas import ClassFilters

SUMMARY_CONDITIONS = build_attribute_conditions(ClassCountModel)


@cache
def select_summary_count(*parameter_names: str) -> Select[int]:
    """Return a statement that sums `ClassCountModel` rows instead of reading each class."""
    stored_count = select(func.coalesce(func.sum(ClassCountModel.class_count), 0)).where(
        *(SUMMARY_CONDITIONS[name] for name in parameter_names)
    )
    # No write marks the moment when a scheduled class is released, so it is always in the sum.
    upcoming_count = select(func.count()).where(
        ClassModel.is_upcoming(), *(CONDITIONS[name] for name in parameter_names)
    )
    return select(stored_count.scalar_subquery() - upcoming_count.scalar_subquery())


async def count_matching_classes(connection: AsyncConnection, filters: ClassFilters) -> int:
    parameters = build_parameters(filters)
    if not filters.q and all(name in SUMMARY_CONDITIONS for name in parameters):
        statement = select_summary_count(*parameters)
    else:
        conditions = await build_conditions(connection, parameters, filters.q)
        statement = select(func.count()).where(*conditions)
    return (await connection.scalars(statement, parameters)).one()
