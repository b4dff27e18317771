from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Term(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    SEMIANNUAL = "semiannual"


class EntitlementStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    NONE = "none"


TERMS_BY_PRODUCT_ID = {
    "app.ritma.monthly": Term.MONTHLY,
    "app.ritma.quarterly": Term.QUARTERLY,
    "app.ritma.semiannual": Term.SEMIANNUAL,
}


@dataclass(frozen=True, kw_only=True)
class VerifiedSubscription:
    """A store's report on a subscription. Reports sort by `purchased_at`, then `reported_at`."""

    store_subscription_id: str
    status: EntitlementStatus
    term: Term
    expires_at: datetime
    will_renew: bool
    purchased_at: datetime
    reported_at: datetime
    # The user id that the app passed to the store with the purchase.
    purchaser_id: UUID | None
    is_revoked: bool = False
    replaced_subscription_id: str | None = None
    # Set while the store awaits confirmation that access was granted.
    acknowledge_purchase: Callable[[], Awaitable[None]] | None = None


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str, *, user_id: UUID) -> VerifiedSubscription:
        """Return the subscription that `receipt` proves, or raise `InvalidReceiptError`."""
        ...


class NotificationVerifier(Protocol):
    async def verify_notification(
        self, payload: str, *, bearer_token: str | None
    ) -> VerifiedSubscription | None:
        """Return the notification's subscription, if any, or raise `InvalidNotificationError`."""
        ...
