from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ritma.core.schemas import CLEAN_TEXT, ContentId, LocalDate, Schema
from ritma.nutrition.enums import Aisle, Unit

MAX_SHOPPING_ITEMS = 500

ItemId = Annotated[str, Field(pattern=r"^[A-Za-z0-9:-]{1,64}$")]
ItemName = Annotated[str, Field(min_length=1, max_length=80), CLEAN_TEXT]


class ShoppingItemContent(Schema):
    """Ids of menu and recipe items are deterministic, so two devices create the same items."""

    id: ItemId
    meal_plan_id: ContentId | None
    week_start: LocalDate | None
    recipe_ids: list[ContentId] = Field(max_length=28)
    ingredient_id: ContentId | None = Field(description="Null for a manual item.")
    name: ItemName
    plural_name: ItemName | None
    qty: Annotated[float, Field(gt=0, le=10_000_000)] | None
    unit: Unit | None
    aisle: Aisle

    @model_validator(mode="after")
    def validate_quantity(self) -> Self:
        if (self.qty is None) != (self.unit is None):
            raise ValueError("qty and unit must both be set or both be null")
        return self


class ShoppingItem(ShoppingItemContent):
    checked: bool


class ShoppingWrite(Schema):
    operation_id: UUID = Field(
        description="A write with an id that was already applied is ignored."
    )


class ShoppingItemBatch(ShoppingWrite):
    items: list[ShoppingItemContent] = Field(min_length=1, max_length=MAX_SHOPPING_ITEMS)


class ShoppingItemSelection(ShoppingWrite):
    ids: list[ItemId] = Field(max_length=MAX_SHOPPING_ITEMS, description="Unknown ids are ignored.")


class ShoppingCheckUpdate(ShoppingItemSelection):
    checked: bool
