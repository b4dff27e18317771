from dataclasses import dataclass, replace
from datetime import UTC, datetime
from uuid import UUID

from ritma.billing.app_store.payloads import (
    Notification,
    NotificationData,
    RenewalInfo,
    StoreStatus,
    Transaction,
)
from ritma.billing.app_store.signatures import decode_signed_payload
from ritma.billing.errors import InvalidNotificationError, InvalidReceiptError
from ritma.billing.verifier import TERMS_BY_PRODUCT_ID, EntitlementStatus, VerifiedSubscription

PRODUCTION = "Production"
SANDBOX = "Sandbox"
UNENTITLED_STATUSES = (StoreStatus.EXPIRED, StoreStatus.BILLING_RETRY, StoreStatus.REVOKED)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    """Verifies signed transactions and version 2 notifications, without network access."""

    root_fingerprint: str
    bundle_id: str
    app_id: int
    accepts_sandbox: bool

    async def verify_receipt(self, receipt: str, *, user_id: UUID) -> VerifiedSubscription:
        subscription = self.decode_transaction(receipt)
        if subscription is None:
            raise InvalidReceiptError
        return subscription

    async def verify_notification(
        self, payload: str, *, bearer_token: str | None
    ) -> VerifiedSubscription | None:
        try:
            return self.decode_notification(payload)
        except InvalidReceiptError as error:
            raise InvalidNotificationError from error

    def decode_transaction(self, token: str) -> VerifiedSubscription | None:
        transaction = decode_signed_payload(token, Transaction, self.root_fingerprint)
        self.check_origin(transaction)
        return convert_transaction(transaction)

    def decode_notification(self, token: str) -> VerifiedSubscription | None:
        """Derive the state from the notification's content, which makes its type irrelevant."""
        notification = decode_signed_payload(token, Notification, self.root_fingerprint)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None
        self.check_origin(data)
        if data.environment == PRODUCTION and data.app_apple_id != self.app_id:
            raise InvalidNotificationError
        subscription = self.decode_transaction(data.signed_transaction_info)
        if subscription is None:
            return None
        if data.signed_renewal_info is not None and not subscription.is_revoked:
            renewal = decode_signed_payload(
                data.signed_renewal_info, RenewalInfo, self.root_fingerprint
            )
            subscription = apply_renewal_info(subscription, renewal, store_status=data.status)
        if data.status in UNENTITLED_STATUSES:
            subscription = replace(subscription, status=EntitlementStatus.EXPIRED)
        return replace(subscription, reported_at=notification.signed_date)

    def check_origin(self, payload: Transaction | NotificationData) -> None:
        environments = [PRODUCTION, SANDBOX] if self.accepts_sandbox else [PRODUCTION]
        if payload.bundle_id != self.bundle_id or payload.environment not in environments:
            raise InvalidReceiptError


def convert_transaction(transaction: Transaction) -> VerifiedSubscription | None:
    """Return None if `transaction` is not for one of Ritma's subscription products."""
    term = TERMS_BY_PRODUCT_ID.get(transaction.product_id)
    if term is None or transaction.expires_date is None:
        return None
    is_trial = transaction.offer_discount_type == "FREE_TRIAL"
    subscription = VerifiedSubscription(
        store_subscription_id=transaction.original_transaction_id,
        status=EntitlementStatus.TRIAL if is_trial else EntitlementStatus.ACTIVE,
        term=term,
        expires_at=transaction.expires_date,
        will_renew=True,
        purchased_at=transaction.purchase_date,
        # A transaction omits renewal and grace, so any notification about it must sort later.
        reported_at=UNIX_EPOCH,
        purchaser_id=transaction.app_account_token,
    )
    if transaction.revocation_date is None:
        return subscription
    return replace(
        subscription,
        status=EntitlementStatus.EXPIRED,
        expires_at=min(transaction.expires_date, transaction.revocation_date),
        will_renew=False,
        is_revoked=True,
        reported_at=transaction.signed_date,
    )


def apply_renewal_info(
    subscription: VerifiedSubscription, renewal: RenewalInfo, *, store_status: int | None
) -> VerifiedSubscription:
    subscription = replace(subscription, will_renew=renewal.auto_renew_status)
    if store_status != StoreStatus.GRACE_PERIOD or renewal.grace_period_expires_date is None:
        return subscription
    return replace(
        subscription, status=EntitlementStatus.GRACE, expires_at=renewal.grace_period_expires_date
    )
