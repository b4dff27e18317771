from contextlib import suppress

from fastapi import APIRouter

from ritma.accounts.dependencies import DetachedPrincipal
from ritma.billing import webhooks
from ritma.billing.dependencies import CurrentEntitlement
from ritma.billing.entitlements import load_entitlement
from ritma.billing.errors import StoreNotConfiguredError, StoreUnavailableError
from ritma.billing.schemas import Entitlement, Purchase
from ritma.billing.subscriptions import claim_subscription
from ritma.dependencies import AppServices, SessionFactory

router = APIRouter(tags=["billing"])
router.include_router(webhooks.router)


@router.get("/entitlement")
async def get_entitlement(entitlement: CurrentEntitlement) -> Entitlement:
    return entitlement


@router.post("/billing/purchases")
async def submit_purchase(
    body: Purchase,
    principal: DetachedPrincipal,
    session_factory: SessionFactory,
    services: AppServices,
) -> Entitlement:
    """`receipt` is an App Store signed transaction or a Google Play purchase token."""
    verifier = services.purchase_verifiers.get(body.store)
    if verifier is None:
        raise StoreNotConfiguredError
    subscription = await verifier.verify_receipt(body.receipt, user_id=principal.user_id)
    async with session_factory.begin() as database:
        await claim_subscription(
            database, user_id=principal.user_id, store=body.store, subscription=subscription
        )
        entitlement = await load_entitlement(database, principal.user_id)
    if subscription.acknowledge_purchase is not None:
        # The webhook also acknowledges, and the store redelivers to it until that succeeds.
        with suppress(StoreUnavailableError):
            await subscription.acknowledge_purchase()
    return entitlement
