import pytest

from tests.billing.mock_google_play import (
    ACKNOWLEDGE_PATH,
    PURCHASE_TOKEN,
    UNACKNOWLEDGED,
    build_owner_fields,
    submit_token,
)
from tests.billing.support import format_day, get_entitlement, get_error
from tests.identity.support import FORGED_KEY, PAST_TIME
from tests.support import run_concurrently


def test_failed_acknowledgement_makes_the_store_redeliver(visitor, google_play, play_server):
    google_play.set_purchase(**UNACKNOWLEDGED, **build_owner_fields(visitor))
    play_server.set_response(ACKNOWLEDGE_PATH, status=500)
    assert google_play.push_notification().status_code == 503


def test_unclaimed_purchase_is_not_acknowledged(google_play, play_server):
    google_play.set_purchase(**UNACKNOWLEDGED)
    google_play.push_notification().raise_for_status()
    assert play_server.get_requests(ACKNOWLEDGE_PATH) == []


def test_notification_grants_a_purchase_that_the_app_never_submitted(visitor, google_play):
    google_play.set_purchase(**build_owner_fields(visitor))
    google_play.push_notification()
    assert get_entitlement(visitor)["status"] == "active"


def test_resubscription_in_the_play_store_belongs_to_the_previous_owner(visitor, google_play):
    identifiers = {"obfuscatedExternalAccountId": visitor.user_id}
    google_play.set_purchase(
        outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers}
    )
    google_play.push_notification()
    assert get_entitlement(visitor)["status"] == "active"


def test_duplicate_renewal_notifications_extend_the_entitlement_once(visitor, google_play):
    google_play.set_purchase()
    submit_token(visitor)
    google_play.set_purchase(item={"expiryTime": format_day(59)})
    run_concurrently(lambda _: google_play.push_notification().raise_for_status(), 3)
    assert get_entitlement(visitor)["expiresAt"] == format_day(59)


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_revocation_ends_access(visitor, google_play, kind):
    google_play.set_purchase()
    submit_token(visitor)
    google_play.set_purchase("EXPIRED")
    google_play.push_notification(kind=kind)
    assert get_entitlement(visitor)["status"] == "expired"


def test_replacement_supersedes_its_linked_token(visitor, google_play):
    google_play.set_purchase(
        item={"productId": "app.ritma.quarterly", "expiryTime": format_day(80)}
    )
    submit_token(visitor)
    google_play.set_purchase(token="token-2", linkedPurchaseToken=PURCHASE_TOKEN)
    google_play.push_notification(token="token-2")
    assert get_entitlement(visitor)["term"] == "monthly"


def test_pending_replacement_keeps_its_linked_token(visitor, google_play):
    google_play.set_purchase()
    submit_token(visitor)
    google_play.set_purchase("PENDING", token="token-2", linkedPurchaseToken=PURCHASE_TOKEN)
    google_play.push_notification(token="token-2").raise_for_status()
    assert get_entitlement(visitor)["status"] == "active"


@pytest.mark.parametrize("notification", [{"kind": "testNotification"}, {"token": "unknown"}])
def test_notification_without_a_subscription_is_acknowledged(google_play, notification):
    assert google_play.push_notification(**notification).status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"signing_key": FORGED_KEY},
        {"exp": PAST_TIME},
        {"aud": "https://another.example"},
        {"email": "another@ritma.example"},
        {"email_verified": False},
    ],
)
def test_push_with_an_invalid_token_is_refused(google_play, overrides):
    assert get_error(google_play.push_notification(**overrides)) == (401, "notification_invalid")


def test_push_without_a_token_is_refused(client):
    response = client.post("/billing/webhooks/google", json={"message": {"data": "e30="}})
    assert get_error(response) == (401, "notification_invalid")
