from fastapi import APIRouter

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.billing.dependencies import CurrentEntitlement
from ritma.billing.entitlements import load_entitlement, save_subscription
from ritma.billing.schemas import Entitlement, Purchase
from ritma.core.errors import ServiceUnavailableError
from ritma.dependencies import AppServices, Database

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
async def get_entitlement(entitlement: CurrentEntitlement) -> Entitlement:
    return entitlement


@router.post("/billing/purchases")
async def submit_purchase(
    body: Purchase, principal: CurrentPrincipal, database: Database, services: AppServices
) -> Entitlement:
    verifier = services.purchase_verifiers.get(body.store)
    if verifier is None:
        raise ServiceUnavailableError
    subscription = await verifier.verify_receipt(body.receipt, user_id=principal.user_id)
    await save_subscription(
        database, user_id=principal.user_id, store=body.store, subscription=subscription
    )
    return await load_entitlement(database, principal.user_id)
