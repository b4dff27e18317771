from collections.abc import Mapping
from typing import Any, ClassVar, TypeVar

from sqladmin import ModelValidationError
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from ritma.admin.publication import change_status, find_reference_problems
from ritma.admin.references import load_parents, lock_parts
from ritma.admin.views.base import ContentView, FormValues
from ritma.core.publishing import PublicationStatus, PublishableModel
from ritma.dependencies import get_settings
from ritma.media.images import get_image_path

Item = TypeVar("Item", bound=PublishableModel)


class PublishableView(ContentView[Item]):
    model: ClassVar[type[PublishableModel]]
    # Attributes that only a draft can leave empty, each with the message that asks for it.
    publication_requirements: ClassVar[Mapping[str, str]] = {}

    column_default_sort: ClassVar = [("published_at", True), ("id", True)]

    def list_query(self, request: Request) -> Select[Any]:
        statement = select(self.model)
        status = request.query_params.get("status", "")
        if status not in list(PublicationStatus):
            return statement
        return statement.where(self.model.has_effective_status(PublicationStatus(status)))

    def find_publication_problems(self, item: Item) -> list[str]:
        requirements = self.publication_requirements.items()
        return [message for name, message in requirements if not getattr(item, name)]

    async def get_form_data_for_edit(self, obj: Item) -> FormValues:
        return await super().get_form_data_for_edit(obj) | {"status": obj.effective_status}

    async def save_form(self, request: Request, pk: str | None, values: FormValues) -> Item:
        if image_key := values.pop("new_image_key", None):
            settings = await get_settings(request)
            if not get_image_path(settings.media_directory, image_key, "small").exists():
                raise ModelValidationError(new_image_key="Choose the picture again.")
            values["image_key"] = image_key
        return await super().save_form(request, pk, values)

    async def save_item(self, database: AsyncSession, item: Item, values: FormValues) -> None:
        status, scheduled_time = values.pop("status"), values.pop("published_at")
        was_draft = item.status in (None, PublicationStatus.DRAFT)
        existing_parts = [] if was_draft else await lock_parts(database, item)
        await self.write_values(database, item, values)
        parts = await lock_parts(database, item)
        parents = await load_parents(database, item)

        change_status(item, status, scheduled_time)
        problems = [] if status == PublicationStatus.DRAFT else self.find_publication_problems(item)
        problems += find_reference_problems(
            item, parts=parts, existing_parts=existing_parts, parents=parents
        )
        if problems:
            raise ModelValidationError(*problems)

    async def prepare_deletion(self, database: AsyncSession, item: Item) -> None:
        if item.effective_status == PublicationStatus.PUBLISHED:
            raise ModelValidationError("Published content can’t be deleted. Retire it first.")
        await super().prepare_deletion(database, item)
