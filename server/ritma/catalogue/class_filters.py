"""Class filters as constant conditions with named parameters, so that statements can be cached."""

from sqlalchemy import ColumnElement, Integer, Text, any_, bindparam, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from ritma.catalogue.models import ClassCountModel, ClassModel
from ritma.catalogue.schemas import ClassFilters, DurationBand
from ritma.search.service import build_search_conditions, load_spellings

TEXT_ARRAY = ARRAY(Text)
INTEGER_ARRAY = ARRAY(Integer)


def build_attribute_conditions(
    model: type[ClassModel] | type[ClassCountModel],
) -> dict[str, ColumnElement[bool]]:
    """Return the conditions on the columns that both models have, by parameter name."""
    return {
        "discipline": model.discipline_id == any_(bindparam("discipline", type_=TEXT_ARRAY)),
        "intensity": model.intensity == any_(bindparam("intensity", type_=INTEGER_ARRAY)),
        "level": model.level == any_(bindparam("level", type_=TEXT_ARRAY)),
        "place": model.place == any_(bindparam("place", type_=TEXT_ARRAY)),
        "durations": model.duration_min == any_(bindparam("durations", type_=INTEGER_ARRAY)),
        "min_duration": model.duration_min >= bindparam("min_duration"),
        "max_duration": model.duration_min <= bindparam("max_duration"),
        "equipment": model.equipment.overlap(bindparam("equipment")),
        "optional_equipment": (
            model.equipment.overlap(bindparam("optional_equipment")) | (model.equipment == [])
        ),
    }


IS_LISTED = ClassModel.is_listed()
# A condition applies when the parameter that is its key is present.
CONDITIONS = build_attribute_conditions(ClassModel) | {
    "coach_id": ClassModel.coach_id == bindparam("coach_id"),
    "published_after": ClassModel.published_at > bindparam("published_after"),
    "cursor_id": (
        tuple_(ClassModel.published_at, ClassModel.id)
        < tuple_(bindparam("cursor_published_at"), bindparam("cursor_id"))
    ),
}


def list_durations(bands: list[DurationBand]) -> list[int]:
    durations: list[int] = []
    for band in set(bands):
        min_duration, max_duration = map(int, band.split("-"))
        durations.extend(range(min_duration, max_duration + 1))
    return durations


def build_parameters(filters: ClassFilters) -> dict[str, object]:
    """Return the parameters of the `CONDITIONS` that `filters` selects."""
    parameters = {
        name: value for name, value in filters if name in CONDITIONS and value not in (None, [])
    }
    if filters.duration_band:
        parameters["durations"] = list_durations(filters.duration_band)
    if "none" in filters.equipment:
        del parameters["equipment"]
        parameters["optional_equipment"] = [item for item in filters.equipment if item != "none"]
    return parameters


async def build_conditions(
    connection: AsyncConnection, parameters: dict[str, object], search_query: str
) -> list[ColumnElement[bool]]:
    spellings = await load_spellings(connection, ClassModel.search_text, search_query)
    return [
        IS_LISTED,
        *(CONDITIONS[name] for name in parameters if name in CONDITIONS),
        *build_search_conditions(ClassModel.search_text, spellings),
    ]
