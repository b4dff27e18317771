"""The fields that Ritma reads from the App Store's payloads. Dates are epoch milliseconds."""

from enum import IntEnum
from uuid import UUID

from pydantic import AwareDatetime

from ritma.core.schemas import Schema


class StoreStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class SignedPayload(Schema):
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None
    app_account_token: UUID | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(Schema):
    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    # Not a `StoreStatus`, so that a value that Apple adds does not fail validation.
    status: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData | None = None
