"""The fields that Ritma reads from Google Play's subscriptions and notifications."""

from pydantic import AwareDatetime

from ritma.core.schemas import Schema


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class OfferPhase(Schema):
    free_trial: dict[str, object] | None = None


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: OfferPhase = OfferPhase()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str = ""


class OutOfAppPurchaseContext(Schema):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str = ""
    start_time: AwareDatetime | None = None
    line_items: tuple[LineItem, ...] = ()
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


class PurchaseReference(Schema):
    purchase_token: str


class DeveloperNotification(Schema):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None
