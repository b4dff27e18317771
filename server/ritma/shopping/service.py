from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.users import lock_user
from ritma.core.errors import ConflictError
from ritma.shopping.models import ShoppingItemModel, ShoppingOperationModel
from ritma.shopping.schemas import MAX_SHOPPING_ITEMS, ShoppingItemContent

OPERATION_RETENTION = timedelta(days=30)


async def claim_operation(database: AsyncSession, user_id: UUID, operation_id: UUID) -> bool:
    """Lock the user and record `operation_id`. Return False if it was already applied."""
    await lock_user(database, user_id)
    inserted_id = await database.scalar(
        insert(ShoppingOperationModel)
        .values(user_id=user_id, id=operation_id, expires_at=func.now() + OPERATION_RETENTION)
        .on_conflict_do_nothing()
        .returning(ShoppingOperationModel.id)
    )
    return inserted_id is not None


async def upsert_items(
    database: AsyncSession, user_id: UUID, items: list[ShoppingItemContent]
) -> None:
    """Insert `items` unchecked. An existing item takes the new content and keeps `checked`."""
    rows_by_id = {item.id: item.model_dump() | {"user_id": user_id} for item in items}
    statement = insert(ShoppingItemModel).execution_options(render_nulls=True)
    await database.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "id"],
            set_={name: statement.excluded[name] for name in ShoppingItemContent.model_fields},
        ),
        list(rows_by_id.values()),
    )
    counts = await database.scalars(
        select(func.count()).where(ShoppingItemModel.user_id == user_id)
    )
    if counts.one() > MAX_SHOPPING_ITEMS:
        raise ConflictError(
            "shopping_list_full", "Your shopping list is full. Remove some items to add more."
        )


async def replace_menu_items(
    database: AsyncSession, user_id: UUID, items: list[ShoppingItemContent]
) -> None:
    await database.execute(
        delete(ShoppingItemModel).where(
            ShoppingItemModel.user_id == user_id,
            ShoppingItemModel.meal_plan_id.is_not(None),
            ShoppingItemModel.id.not_in([item.id for item in items]),
        )
    )
    await upsert_items(database, user_id, items)


async def set_items_checked(
    database: AsyncSession, user_id: UUID, item_ids: list[str], *, checked: bool
) -> None:
    await database.execute(
        update(ShoppingItemModel)
        .where(ShoppingItemModel.user_id == user_id, ShoppingItemModel.id.in_(item_ids))
        .values(checked=checked)
    )


async def delete_items(database: AsyncSession, user_id: UUID, item_ids: list[str]) -> None:
    await database.execute(
        delete(ShoppingItemModel).where(
            ShoppingItemModel.user_id == user_id, ShoppingItemModel.id.in_(item_ids)
        )
    )
