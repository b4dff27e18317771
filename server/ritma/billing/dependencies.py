from typing import Annotated

from fastapi import Depends

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.accounts.sessions import Principal
from ritma.billing.entitlements import load_entitlement
from ritma.billing.schemas import Entitlement
from ritma.core.errors import ForbiddenError
from ritma.dependencies import Database


async def get_current_entitlement(principal: CurrentPrincipal, database: Database) -> Entitlement:
    return await load_entitlement(database, principal.user_id)


CurrentEntitlement = Annotated[Entitlement, Depends(get_current_entitlement)]


async def require_entitlement(
    principal: CurrentPrincipal, entitlement: CurrentEntitlement
) -> Principal:
    if not entitlement.grants_access:
        raise ForbiddenError("subscription_required", "You need a Ritma membership for this.")
    return principal


EntitledPrincipal = Annotated[Principal, Depends(require_entitlement)]
