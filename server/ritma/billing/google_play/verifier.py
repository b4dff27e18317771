from base64 import b64decode
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from ritma.billing.errors import InvalidNotificationError, InvalidReceiptError, PurchasePendingError
from ritma.billing.google_play.client import GooglePlayClient
from ritma.billing.google_play.payloads import DeveloperNotification, LineItem, SubscriptionPurchase
from ritma.billing.verifier import TERMS_BY_PRODUCT_ID, EntitlementStatus, VerifiedSubscription
from ritma.identity.errors import InvalidIdTokenError
from ritma.identity.id_tokens import IdTokenDecoder

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
# Any other state means that the purchase was never completed.
STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": EntitlementStatus.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PAUSED": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": EntitlementStatus.EXPIRED,
}


@dataclass(frozen=True, kw_only=True)
class GooglePlayVerifier:
    """Reads the current state from Google Play for each purchase token and each notification."""

    client: GooglePlayClient
    push_token_decoder: IdTokenDecoder
    push_email: str

    async def verify_receipt(self, receipt: str, *, user_id: UUID) -> VerifiedSubscription:
        return await self.fetch_subscription(receipt)

    async def verify_notification(
        self, payload: str, *, bearer_token: str | None
    ) -> VerifiedSubscription | None:
        await self.authenticate_push(bearer_token or "")
        purchase_token = parse_purchase_token(payload, self.client.package_name)
        if purchase_token is None:
            return None
        try:
            return await self.fetch_subscription(purchase_token)
        except (InvalidReceiptError, PurchasePendingError):
            # There is nothing to store, and an error status would only cause redelivery.
            return None

    async def authenticate_push(self, bearer_token: str) -> None:
        try:
            claims = await self.push_token_decoder.decode_token(bearer_token)
        except InvalidIdTokenError as error:
            raise InvalidNotificationError from error
        if not claims.email_verified or claims.email != self.push_email:
            raise InvalidNotificationError

    async def fetch_subscription(self, purchase_token: str) -> VerifiedSubscription:
        # Read before the request, so that a slow response cannot overwrite a later request's.
        requested_at = datetime.now(UTC)
        purchase = await self.client.fetch_purchase(purchase_token)
        if purchase is None:
            raise InvalidReceiptError
        if purchase.subscription_state == PENDING_STATE:
            raise PurchasePendingError
        if purchase.subscription_state not in STATUSES_BY_STATE or purchase.start_time is None:
            raise InvalidReceiptError

        expires_at, item = select_latest_item(purchase)
        status = derive_status(purchase, item)
        needs_acknowledgement = (
            purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
            and status is not EntitlementStatus.EXPIRED
        )
        acknowledge = partial(self.client.acknowledge_purchase, item.product_id, purchase_token)
        return VerifiedSubscription(
            store_subscription_id=purchase_token,
            status=status,
            term=TERMS_BY_PRODUCT_ID[item.product_id],
            expires_at=expires_at,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            purchased_at=purchase.start_time,
            reported_at=requested_at,
            purchaser_id=parse_purchaser_id(purchase),
            replaced_subscription_id=purchase.linked_purchase_token,
            acknowledge_purchase=acknowledge if needs_acknowledgement else None,
        )


def parse_purchase_token(payload: str, package_name: str) -> str | None:
    """Return None unless `payload` is a notification about a purchase in `package_name`."""
    try:
        notification = DeveloperNotification.model_validate_json(b64decode(payload))
    except ValueError:
        return None
    purchase = notification.subscription_notification or notification.voided_purchase_notification
    if purchase is None or notification.package_name != package_name:
        return None
    return purchase.purchase_token


def select_latest_item(purchase: SubscriptionPurchase) -> tuple[datetime, LineItem]:
    """Return the latest expiry time among Ritma's products, and its line item."""
    items_by_expiry = {
        item.expiry_time: item
        for item in purchase.line_items
        if item.product_id in TERMS_BY_PRODUCT_ID and item.expiry_time is not None
    }
    if not items_by_expiry:
        raise InvalidReceiptError
    expires_at = max(items_by_expiry)
    return expires_at, items_by_expiry[expires_at]


def derive_status(purchase: SubscriptionPurchase, item: LineItem) -> EntitlementStatus:
    status = STATUSES_BY_STATE[purchase.subscription_state]
    if status is EntitlementStatus.ACTIVE and item.offer_phase.free_trial is not None:
        return EntitlementStatus.TRIAL
    return status


def parse_purchaser_id(purchase: SubscriptionPurchase) -> UUID | None:
    # A resubscription in the Play Store has only the identifiers of the expired purchase.
    expired_identifiers = purchase.out_of_app_purchase_context.expired_external_account_identifiers
    try:
        return UUID(
            purchase.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )
    except ValueError:
        return None
