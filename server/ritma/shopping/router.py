from fastapi import APIRouter

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.dependencies import Database
from ritma.shopping.schemas import ShoppingCheckUpdate, ShoppingItemBatch, ShoppingItemSelection
from ritma.shopping.service import (
    claim_operation,
    delete_items,
    replace_menu_items,
    set_items_checked,
    upsert_items,
)

router = APIRouter(prefix="/shopping-items", tags=["member"])


@router.post("", status_code=204)
async def save_shopping_items(
    body: ShoppingItemBatch, principal: CurrentPrincipal, database: Database
) -> None:
    """Add items, or overwrite those with the same id. Checks are kept."""
    if await claim_operation(database, principal.user_id, body.operation_id):
        await upsert_items(database, principal.user_id, body.items)


@router.put("/menu", status_code=204)
async def replace_menu_shopping_items(
    body: ShoppingItemBatch, principal: CurrentPrincipal, database: Database
) -> None:
    """Save the items, and delete every other item that has a `mealPlanId`."""
    if await claim_operation(database, principal.user_id, body.operation_id):
        await replace_menu_items(database, principal.user_id, body.items)


@router.patch("", status_code=204)
async def check_shopping_items(
    body: ShoppingCheckUpdate, principal: CurrentPrincipal, database: Database
) -> None:
    if await claim_operation(database, principal.user_id, body.operation_id):
        await set_items_checked(database, principal.user_id, body.ids, checked=body.checked)


@router.post("/delete", status_code=204)
async def delete_shopping_items(
    body: ShoppingItemSelection, principal: CurrentPrincipal, database: Database
) -> None:
    if await claim_operation(database, principal.user_id, body.operation_id):
        await delete_items(database, principal.user_id, body.ids)
