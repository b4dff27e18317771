from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.billing.models import SubscriptionModel
from ritma.billing.schemas import ENTITLED_STATUSES, Entitlement
from ritma.billing.verifier import EntitlementStatus

NO_ENTITLEMENT = Entitlement(
    status=EntitlementStatus.NONE, term=None, expires_at=None, will_renew=False, store=None
)

IS_CURRENT = and_(
    SubscriptionModel.status.in_(ENTITLED_STATUSES), SubscriptionModel.expires_at > func.now()
)
SELECT_EFFECTIVE_SUBSCRIPTION = (
    select(SubscriptionModel, IS_CURRENT)
    .where(SubscriptionModel.user_id == bindparam("user_id"))
    .order_by(IS_CURRENT.desc(), SubscriptionModel.expires_at.desc())
    .limit(1)
)


async def load_entitlement(database: AsyncSession, user_id: UUID) -> Entitlement:
    """Derive the entitlement from the subscription that expires last, preferring a current one."""
    result = await database.execute(SELECT_EFFECTIVE_SUBSCRIPTION, {"user_id": user_id})
    row = result.first()
    if row is None:
        return NO_ENTITLEMENT
    subscription, grants_access = row
    entitlement = Entitlement.model_validate(subscription)
    if not grants_access:
        entitlement.status = EntitlementStatus.EXPIRED
    return entitlement
