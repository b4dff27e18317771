"""Search-as-you-type selection of coaches, classes, recipes and ingredients."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import Any, Literal

from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from wtforms import Field, FieldList, FormField

from ritma.admin.content import Content, get_item_name, parse_id
from ritma.admin.fields import format_choice
from ritma.admin.search import SEARCH_TEXTS, build_match_condition
from ritma.catalogue.models import ClassModel, CoachModel
from ritma.core.publishing import PublicationStatus, PublishableModel
from ritma.core.schemas import Schema
from ritma.nutrition.models import IngredientModel, RecipeModel
from ritma.search.service import normalize_query

LookupKind = Literal["coaches", "classes", "recipes", "ingredients"]

MAX_OPTIONS = 30
# Each kind's model, and the name column that ranks its matches.
LOOKUP_SOURCES: dict[LookupKind, tuple[type[Content], SQLColumnExpression[str]]] = {
    "coaches": (CoachModel, CoachModel.display_name),
    "classes": (ClassModel, ClassModel.title),
    "recipes": (RecipeModel, RecipeModel.title),
    "ingredients": (IngredientModel, IngredientModel.name),
}


class Option(Schema):
    id: int
    text: str


class LookupField(Field):
    """The id of one row of `kind`."""

    def __init__(self, label: str, *, kind: LookupKind, **options: Any) -> None:  # noqa: ANN401 (the options of Field)
        super().__init__(label, **options)
        self.kind = kind

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = parse_id(valuelist[0]) if valuelist else None


def build_option(item: Content) -> Option:
    details = [get_item_name(item)]
    if isinstance(item, ClassModel):
        details += [str(item.coach), f"{item.duration_min} min", format_choice(item.level)]
    if isinstance(item, PublishableModel) and item.effective_status != PublicationStatus.PUBLISHED:
        details.append(format_choice(item.effective_status))
    return Option(id=item.id, text=" · ".join(details))


def select_options(model: type[Content]) -> Select[Any]:
    statement = select(model)
    return statement.options(joinedload(ClassModel.coach)) if model is ClassModel else statement


async def search_options(database: AsyncSession, kind: LookupKind, query: str) -> list[Option]:
    """Return the closest matches that are not retired, or the newest rows for an empty `query`."""
    model, name_column = LOOKUP_SOURCES[kind]
    statement = (
        select_options(model)
        .where(build_match_condition(SEARCH_TEXTS[model], query))
        .order_by(func.similarity(name_column, normalize_query(query)).desc(), model.id.desc())
        .limit(MAX_OPTIONS)
    )
    if issubclass(model, PublishableModel):
        statement = statement.where(model.status != PublicationStatus.RETIRED)
    return [build_option(item) for item in await database.scalars(statement)]


def find_lookup_fields(fields: Iterable[Field]) -> Iterator[LookupField]:
    for field in fields:
        if isinstance(field, LookupField):
            yield field
        elif isinstance(field, FieldList | FormField):
            yield from find_lookup_fields(field)


async def load_selected_labels(
    database: AsyncSession, form: Iterable[Field]
) -> dict[tuple[LookupKind, int], str]:
    """Return the label of each row that is selected in `form`, by kind and id."""
    ids_by_kind = defaultdict(set)
    for field in find_lookup_fields(form):
        if field.data is not None:
            ids_by_kind[field.kind].add(field.data)
    labels = {}
    for kind, ids in ids_by_kind.items():
        model, _ = LOOKUP_SOURCES[kind]
        for item in await database.scalars(select_options(model).where(model.id.in_(ids))):
            labels[kind, item.id] = build_option(item).text
    return labels
