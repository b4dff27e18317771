"""Listing, saving and deleting, for every kind of content."""

from enum import StrEnum
from typing import Any, ClassVar, Generic, TypeVar, cast

from sqladmin import Flash, ModelValidationError, ModelView, expose
from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from ritma.admin.content import Content, get_item_name, join_names, parse_id
from ritma.admin.fields import format_choice
from ritma.admin.references import load_parents
from ritma.admin.search import SEARCH_TEXTS, build_match_condition
from ritma.admin.transactions import begin_transaction

Item = TypeVar("Item", bound=Content)
FormValues = dict[str, Any]

COLUMN_HEADINGS = {
    "discipline_id": "Discipline",
    "duration_min": "Minutes",
    "protein_g": "Protein (g)",
}


def format_cell(value: object) -> str:
    """Return the text of a list page's cell. A list value holds enum values."""
    if isinstance(value, list):
        return ", ".join(map(format_choice, value))
    if isinstance(value, StrEnum):
        return format_choice(value)
    return f"{value:g}" if isinstance(value, float) else str(value)


class ContentView(ModelView, Generic[Item]):
    model: ClassVar[type[Content]]
    # The name of the relationship whose rows the form edits.
    child_collection: ClassVar[str | None] = None

    list_template = "list.html"
    page_size = 25
    can_export = False
    can_view_details = False
    # `delete_item` replaces SQLAdmin's route, which cannot carry a CSRF field.
    can_delete = False

    def get_column_heading(self, column: str) -> str:
        return COLUMN_HEADINGS.get(column, column.replace("_", " ").capitalize())

    def select_item(self, pk: str) -> Select[Any]:
        statement = select(self.model).where(self.model.id == parse_id(pk))
        if self.child_collection is None:
            return statement
        return statement.options(selectinload(getattr(self.model, self.child_collection)))

    def form_edit_query(self, request: Request) -> Select[Any]:
        return self.select_item(request.path_params["pk"])

    # SQLAdmin's edit route also runs this query, whose default raises for a malformed id.
    details_query = form_edit_query

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(build_match_condition(SEARCH_TEXTS[self.model], term))

    async def get_form_data_for_edit(self, obj: Item) -> FormValues:
        form_class = await self.scaffold_form()
        return {field.name: getattr(obj, field.name, None) for field in form_class()}

    async def insert_model(self, request: Request, data: FormValues) -> Item:
        return await self.save_form(request, None, data)

    async def update_model(self, request: Request, pk: str, data: FormValues) -> Item:
        return await self.save_form(request, pk, data)

    async def lock_item(self, database: AsyncSession, pk: str) -> Item:
        item: Item | None = await database.scalar(
            self.select_item(pk).with_for_update(key_share=True)
        )
        if item is None:
            raise ModelValidationError("This has already been deleted.")
        return item

    async def has_other_item(
        self, database: AsyncSession, item: Item, condition: ColumnElement[bool]
    ) -> bool:
        other_item = exists().where(condition, self.model.id != item.id)
        return bool(await database.scalar(select(other_item)))

    async def save_form(self, request: Request, pk: str | None, values: FormValues) -> Item:
        try:
            async with begin_transaction(request) as database:
                item = (
                    cast(Item, self.model()) if pk is None else await self.lock_item(database, pk)
                )
                await self.save_item(database, item, values)
        except IntegrityError as error:
            raise ModelValidationError(
                "Something that this refers to was changed or deleted just now. "
                "Check the form and save again."
            ) from error
        Flash.success(request, f"Saved “{get_item_name(item)}”.")
        return item

    async def save_item(self, database: AsyncSession, item: Item, values: FormValues) -> None:
        """Store `values` in `item`. Raising `ModelValidationError` rolls the change back."""
        await self.write_values(database, item, values)

    async def write_values(self, database: AsyncSession, item: Item, values: FormValues) -> None:
        for name, value in values.items():
            setattr(item, name, value)
        database.add(item)
        await database.flush()

    async def prepare_deletion(self, database: AsyncSession, item: Item) -> None:
        """Raise `ModelValidationError` if `item` must not be deleted."""
        if parents := await load_parents(database, item):
            raise ModelValidationError(
                f"This can’t be deleted: it’s used by {join_names(parents)}."
            )

    @expose("/delete/{pk}", methods=["POST"])
    async def delete_item(self, request: Request) -> Response:
        pk = request.path_params["pk"]
        next_url = request.url_for("admin:edit", identity=self.identity, pk=pk)
        try:
            async with begin_transaction(request) as database:
                item = await self.lock_item(database, pk)
                await self.prepare_deletion(database, item)
                await database.delete(item)
        except ModelValidationError as error:
            Flash.error(request, str(error))
        except IntegrityError:
            Flash.error(
                request, "This can’t be deleted: members’ plans, favourites or history use it."
            )
        else:
            Flash.success(request, f"Deleted “{get_item_name(item)}”.")
            next_url = request.url_for("admin:list", identity=self.identity)
        return RedirectResponse(next_url, status_code=303)
