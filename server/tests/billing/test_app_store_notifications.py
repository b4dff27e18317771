from itertools import permutations

import pytest

from tests.billing.mock_app_store import (
    INTERMEDIATE,
    LEAF,
    build_transaction,
    create_leaf,
    get_epoch_ms,
    submit_transaction,
)
from tests.billing.support import format_day, get_entitlement, get_error

UNTRUSTED_LEAF = create_leaf(INTERMEDIATE, oid=None)


def build_notification(notification_type, transaction, *, signed_day=0, renewal=None, **data):
    renewal_info = {"signedDate": get_epoch_ms(signed_day), "autoRenewStatus": 1} | (renewal or {})
    default_data = {
        "bundleId": "app.ritma",
        "environment": "Production",
        "appAppleId": 1234,
        "status": 1,
        "signedTransactionInfo": LEAF.sign_payload(transaction),
        "signedRenewalInfo": LEAF.sign_payload(renewal_info),
    }
    return {
        "notificationType": notification_type,
        "signedDate": get_epoch_ms(signed_day),
        "data": default_data | data,
    }


def build_refund(purchase_day, *, signed_day=0):
    transaction = build_transaction(purchase_day, revocationDate=get_epoch_ms(signed_day))
    return build_notification("REFUND", transaction, signed_day=signed_day, status=5)


def build_renewal_failure(*, status):
    renewal = {"gracePeriodExpiresDate": get_epoch_ms(15)}
    return build_notification(
        "DID_FAIL_TO_RENEW", build_transaction(-31), signed_day=-1, renewal=renewal, status=status
    )


def send_notification(client, notification, signer=LEAF):
    body = {"signedPayload": signer.sign_payload(notification)}
    return client.post("/billing/webhooks/apple", json=body)


def test_notification_grants_a_purchase_that_the_app_never_submitted(client, visitor):
    transaction = build_transaction(appAccountToken=visitor.user_id)
    send_notification(client, build_notification("SUBSCRIBED", transaction))
    assert get_entitlement(visitor)["status"] == "active"


def test_renewal_extends_the_entitlement(client, visitor):
    submit_transaction(visitor, purchase_day=-30)
    send_notification(client, build_notification("DID_RENEW", build_transaction(0)))
    assert get_entitlement(visitor)["expiresAt"] == format_day(30)


def test_turning_renewal_off_keeps_access(client, visitor):
    submit_transaction(visitor)
    notification = build_notification(
        "DID_CHANGE_RENEWAL_STATUS", build_transaction(), renewal={"autoRenewStatus": 0}
    )
    send_notification(client, notification)
    entitlement = get_entitlement(visitor)
    assert (entitlement["status"], entitlement["willRenew"]) == ("active", False)


def test_grace_period_extends_access(client, visitor):
    submit_transaction(visitor, purchase_day=-31)
    send_notification(client, build_renewal_failure(status=4))
    entitlement = get_entitlement(visitor)
    assert (entitlement["status"], entitlement["expiresAt"]) == ("grace", format_day(15))


def test_billing_retry_without_grace_grants_no_access(client, visitor):
    submit_transaction(visitor, purchase_day=-31)
    send_notification(client, build_renewal_failure(status=3)).raise_for_status()
    assert get_entitlement(visitor)["status"] == "expired"


def test_expiry_notification_ends_access(client, visitor):
    submit_transaction(visitor)
    send_notification(client, build_notification("EXPIRED", build_transaction(), status=2))
    assert get_entitlement(visitor)["status"] == "expired"


def test_newly_signed_receipt_does_not_end_the_grace_period(client, visitor):
    send_notification(client, build_renewal_failure(status=4))
    response = submit_transaction(visitor, purchase_day=-31, signedDate=get_epoch_ms(0))
    assert response.json()["status"] == "grace"


def test_refund_ends_access(client, visitor):
    submit_transaction(visitor, purchase_day=-5)
    send_notification(client, build_refund(-5))
    assert get_entitlement(visitor)["status"] == "expired"


def test_refund_of_an_earlier_period_keeps_the_current_one(client, visitor):
    submit_transaction(visitor, purchase_day=-5)
    send_notification(client, build_refund(-35)).raise_for_status()
    assert get_entitlement(visitor)["status"] == "active"


def test_reversed_refund_restores_access(client, visitor):
    submit_transaction(visitor, purchase_day=-5)
    send_notification(client, build_refund(-5, signed_day=-2)).raise_for_status()
    send_notification(client, build_notification("REFUND_REVERSED", build_transaction(-5)))
    assert get_entitlement(visitor)["status"] == "active"


def test_old_receipt_does_not_undo_a_refund(client, visitor):
    send_notification(client, build_refund(-5))
    assert submit_transaction(visitor, purchase_day=-5).json()["status"] == "expired"


def test_deleting_the_account_does_not_undo_a_refund(client, visitor, sign_in):
    submit_transaction(visitor, purchase_day=-5)
    send_notification(client, build_refund(-5))
    visitor.delete("/account")
    response = submit_transaction(sign_in("new@example.com"), purchase_day=-5)
    assert response.json()["status"] == "expired"


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_order_and_duplicates_do_not_change_the_result(client, visitor, order):
    first = build_transaction(-35, appAccountToken=visitor.user_id)
    notifications = [
        build_notification("SUBSCRIBED", first, signed_day=-35),
        build_notification("DID_RENEW", build_transaction(-5), signed_day=-5),
        build_refund(-5, signed_day=-2),
    ]
    for index in order * 2:
        send_notification(client, notifications[index]).raise_for_status()
    entitlement = get_entitlement(visitor)
    assert (entitlement["status"], entitlement["expiresAt"]) == ("expired", format_day(-2))


def test_notification_without_a_transaction_is_acknowledged(client):
    notification = build_notification("TEST", {}, signedTransactionInfo=None)
    assert send_notification(client, notification).status_code == 204


def test_forged_notification_is_refused(client):
    response = send_notification(client, build_refund(-5), UNTRUSTED_LEAF)
    assert get_error(response) == (401, "notification_invalid")


@pytest.mark.parametrize(
    "data",
    [
        {"bundleId": "app.another"},
        {"appAppleId": 9999},
        {"environment": "LocalTesting"},
        {"signedTransactionInfo": UNTRUSTED_LEAF.sign_payload(build_transaction())},
        {
            "signedRenewalInfo": UNTRUSTED_LEAF.sign_payload(
                {"signedDate": get_epoch_ms(0), "autoRenewStatus": 1}
            )
        },
    ],
)
def test_notification_with_foreign_or_forged_data_is_refused(client, data):
    notification = build_notification("DID_RENEW", build_transaction(), **data)
    assert get_error(send_notification(client, notification)) == (401, "notification_invalid")
