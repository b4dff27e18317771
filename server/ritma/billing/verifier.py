from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from ritma.core.errors import BadRequestError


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


@dataclass(frozen=True, kw_only=True)
class VerifiedSubscription:
    store_subscription_id: str
    status: EntitlementStatus
    term: Term
    expires_at: datetime
    will_renew: bool


class InvalidReceiptError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("receipt_invalid", "The store couldn’t confirm that purchase.")


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str, *, user_id: UUID) -> VerifiedSubscription:
        """Return the subscription that `receipt` proves, or raise `InvalidReceiptError`."""
        ...
