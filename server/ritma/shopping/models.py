from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, Integer, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.database import Base, ExpiringModel
from ritma.nutrition.enums import Aisle, Unit


class ShoppingItemModel(Base):
    """One ingredient of a menu or a recipe in one unit, or one typed entry.

    Content is copied and has no foreign keys, so an editor's change never alters a list.
    """

    __tablename__ = "shopping_items"
    __table_args__ = (CheckConstraint("(qty IS NULL) = (unit IS NULL)", name="quantity"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(String(64), primary_key=True)
    meal_plan_id: Mapped[int | None]
    week_start: Mapped[date | None]
    recipe_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    ingredient_id: Mapped[int | None]
    name: Mapped[str] = mapped_column(String(80))
    plural_name: Mapped[str | None] = mapped_column(String(80))
    qty: Mapped[float | None]
    unit: Mapped[Unit | None]
    aisle: Mapped[Aisle]
    checked: Mapped[bool] = mapped_column(default=False)


class ShoppingOperationModel(ExpiringModel):
    """The id of an applied write. A retry must not undo another device's later change."""

    __tablename__ = "shopping_operations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
