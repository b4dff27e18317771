import pytest
from jose import jwt

from tests.billing.mock_google_play import (
    ACKNOWLEDGE_PATH,
    PURCHASE_TOKEN,
    SERVICE_ACCOUNT_KEY,
    UNACKNOWLEDGED,
    build_owner_fields,
    submit_token,
)
from tests.billing.support import format_day, get_error
from tests.support import run_concurrently


@pytest.mark.parametrize(
    ("state", "item", "expected_status"),
    [
        ("ACTIVE", {}, "active"),
        ("ACTIVE", {"offerPhase": {"freeTrial": {}}}, "trial"),
        ("ACTIVE", {"expiryTime": format_day(-1)}, "expired"),
        ("CANCELED", {}, "active"),
        ("IN_GRACE_PERIOD", {}, "grace"),
        ("ON_HOLD", {}, "expired"),
        ("PAUSED", {}, "expired"),
        ("EXPIRED", {}, "expired"),
    ],
)
def test_entitlement_follows_the_store(visitor, google_play, state, item, expected_status):
    google_play.set_purchase(state, item=item)
    assert submit_token(visitor).json()["status"] == expected_status


def test_cancelled_subscription_will_not_renew(visitor, google_play):
    google_play.set_purchase("CANCELED", item={"autoRenewingPlan": {}})
    assert submit_token(visitor).json()["willRenew"] is False


@pytest.mark.parametrize(
    ("purchase", "expected_error"),
    [
        ({"state": "PENDING", "startTime": None}, (409, "purchase_pending")),
        ({"state": "PENDING_PURCHASE_CANCELED"}, (400, "receipt_invalid")),
        ({"item": {"productId": "app.another.monthly"}}, (400, "receipt_invalid")),
        ({"status": 400}, (400, "receipt_invalid")),
        ({"status": 410}, (400, "receipt_invalid")),
        ({"status": 403}, (503, "store_unavailable")),
        ({"status": 500}, (503, "store_unavailable")),
    ],
)
def test_unconfirmed_purchase_is_refused(visitor, google_play, purchase, expected_error):
    google_play.set_purchase(**purchase)
    assert get_error(submit_token(visitor)) == expected_error


@pytest.mark.parametrize("token", ["..", "a/../token-1", "token-1?x", "token-1#x", "\x00"])
def test_malformed_token_is_refused_without_a_request(visitor, play_server, token):
    assert get_error(submit_token(visitor, token)) == (400, "receipt_invalid")
    assert play_server.requests == []


def test_lookup_authenticates_as_the_service_account(visitor, play_server):
    submit_token(visitor)
    token_request, lookup_request = play_server.requests
    claims = jwt.decode(
        token_request.form["assertion"],
        SERVICE_ACCOUNT_KEY.public_jwk,
        ["RS256"],
        audience=f"{play_server.url}/token",
        issuer="billing@ritma.example",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    assert lookup_request.authorization == "Bearer access-1"


@pytest.mark.parametrize(("status", "expected_count"), [(200, 1), (401, 2)])
def test_access_token_is_reused_until_it_is_rejected(
    visitor, google_play, play_server, status, expected_count
):
    google_play.set_purchase(status=status)
    submit_token(visitor)
    submit_token(visitor)
    assert len(play_server.get_requests("/token")) == expected_count


def test_no_database_connection_is_held_during_store_calls(visitor, google_play, play_server):
    pool = visitor.client.app.state.session_factory().bind.pool
    connection_counts = []
    play_server.on_request = lambda: connection_counts.append(pool.checkedout())
    google_play.set_purchase(**UNACKNOWLEDGED)
    submit_token(visitor)
    assert connection_counts == [0, 0, 0]


def test_concurrent_claims_give_the_purchase_to_one_account(sign_in, google_play):
    accounts = [sign_in(f"user{index}@example.com") for index in range(3)]
    google_play.set_purchase()
    statuses = run_concurrently(lambda index: submit_token(accounts[index]).status_code, 3)
    assert sorted(statuses) == [200, 409, 409]


def test_purchase_belongs_to_the_account_that_it_names(visitor, sign_in, google_play):
    google_play.set_purchase(**build_owner_fields(visitor))
    response = submit_token(sign_in("other@example.com"))
    assert get_error(response) == (409, "purchase_owned_by_other_account")


@pytest.mark.parametrize(("fields", "expected_count"), [(UNACKNOWLEDGED, 1), ({}, 0)])
def test_only_a_new_purchase_is_acknowledged(
    visitor, google_play, play_server, fields, expected_count
):
    google_play.set_purchase(**fields)
    submit_token(visitor)
    assert len(play_server.get_requests(ACKNOWLEDGE_PATH)) == expected_count


def test_failed_acknowledgement_does_not_fail_the_purchase(visitor, google_play, play_server):
    google_play.set_purchase(**UNACKNOWLEDGED)
    play_server.set_response(ACKNOWLEDGE_PATH, status=500)
    assert submit_token(visitor).json()["status"] == "active"


def test_replaced_token_grants_nothing_to_a_second_account(visitor, sign_in, google_play):
    google_play.set_purchase()
    google_play.set_purchase(token="token-2", linkedPurchaseToken=PURCHASE_TOKEN)
    submit_token(visitor, "token-2")
    assert submit_token(sign_in("other@example.com")).json()["status"] == "expired"
