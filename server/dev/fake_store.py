from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.billing.errors import InvalidReceiptError
from ritma.billing.models import SubscriptionModel
from ritma.billing.subscriptions import claim_subscription
from ritma.billing.verifier import (
    EntitlementStatus,
    Store,
    Term,
    VerifiedSubscription,
)

DAYS_BY_TERM = {Term.MONTHLY: 30, Term.QUARTERLY: 91, Term.SEMIANNUAL: 182}
DAYS_BY_STATUS = {
    EntitlementStatus.TRIAL: 7,
    EntitlementStatus.GRACE: 3,
    EntitlementStatus.EXPIRED: -10,
}


def create_fake_subscription(
    user_id: UUID, status: EntitlementStatus, term: Term
) -> VerifiedSubscription:
    remaining_days = DAYS_BY_STATUS.get(status, DAYS_BY_TERM[term])
    now = datetime.now(UTC)
    return VerifiedSubscription(
        store_subscription_id=f"fake-{user_id}",
        status=status,
        term=term,
        expires_at=now + timedelta(days=remaining_days),
        will_renew=status is not EntitlementStatus.EXPIRED,
        purchased_at=now,
        reported_at=now,
        purchaser_id=user_id,
    )


class FakePurchaseVerifier:
    """Accepts receipts of the form `fake:<status>:<term>`."""

    async def verify_receipt(self, receipt: str, *, user_id: UUID) -> VerifiedSubscription:
        try:
            status, term = receipt.removeprefix("fake:").split(":")
            return create_fake_subscription(user_id, EntitlementStatus(status), Term(term))
        except ValueError:
            raise InvalidReceiptError from None


async def set_entitlement_status(
    database: AsyncSession, user_id: UUID, status: EntitlementStatus
) -> None:
    await database.execute(delete(SubscriptionModel).where(SubscriptionModel.user_id == user_id))
    if status is not EntitlementStatus.NONE:
        subscription = create_fake_subscription(user_id, status, Term.QUARTERLY)
        await claim_subscription(
            database, user_id=user_id, store=Store.APPLE, subscription=subscription
        )
