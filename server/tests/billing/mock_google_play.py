import json
from base64 import b64encode

from tests.billing.support import format_day, submit_receipt
from tests.identity.support import PROVIDER_KEY, SigningKey

SERVICE_ACCOUNT_KEY = SigningKey("service-account")
PURCHASES_PATH = "/applications/app.ritma/purchases"
PURCHASE_TOKEN = "token-1"
ACKNOWLEDGE_PATH = (
    f"{PURCHASES_PATH}/subscriptions/app.ritma.monthly/tokens/{PURCHASE_TOKEN}:acknowledge"
)
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}
PUSH_CLAIMS = {
    "iss": "https://accounts.google.com",
    "aud": "https://ritma.example/billing/webhooks/google",
    "email": "push@ritma.example",
    "email_verified": True,
}


class MockGooglePlay:
    def __init__(self, server, client):
        self.server = server
        self.client = client
        server.set_response(ACKNOWLEDGE_PATH)

    def set_purchase(
        self, state="ACTIVE", *, token=PURCHASE_TOKEN, item=None, status=200, **fields
    ):
        default_item = {
            "productId": "app.ritma.monthly",
            "expiryTime": format_day(29),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "startTime": format_day(-1),
            "lineItems": [default_item | (item or {})],
        }
        path = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
        self.server.set_response(path, purchase | fields, status=status)

    def push_notification(
        self,
        *,
        token=PURCHASE_TOKEN,
        kind="subscriptionNotification",
        signing_key=PROVIDER_KEY,
        **claims,
    ):
        notification = {"packageName": "app.ritma", kind: {"purchaseToken": token}}
        return self.client.post(
            "/billing/webhooks/google",
            json={"message": {"data": b64encode(json.dumps(notification).encode()).decode()}},
            headers={"Authorization": f"Bearer {signing_key.sign_token(**PUSH_CLAIMS | claims)}"},
        )


def submit_token(account, token=PURCHASE_TOKEN):
    return submit_receipt(account, token, store="google")


def build_owner_fields(account):
    return {"externalAccountIdentifiers": {"obfuscatedExternalAccountId": account.user_id}}
