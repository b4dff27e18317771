import pytest
from jose.utils import base64url_encode

from tests.billing.mock_app_store import (
    INTERMEDIATE,
    LEAF,
    ROOT,
    CertifiedKey,
    build_transaction,
    create_intermediate,
    create_leaf,
    get_epoch_ms,
    submit_transaction,
)
from tests.billing.support import format_day, get_entitlement, get_error, submit_receipt

INVALID_RECEIPT = (400, "receipt_invalid")
OWNED_BY_OTHER_ACCOUNT = (409, "purchase_owned_by_other_account")
FORGED_LEAF = create_leaf(create_intermediate(CertifiedKey("Root", is_ca=True)))


@pytest.mark.parametrize("term", ["monthly", "quarterly", "semiannual"])
def test_signed_transaction_grants_the_entitlement(visitor, term):
    assert submit_transaction(visitor, productId=f"app.ritma.{term}").json() == {
        "status": "active",
        "term": term,
        "expiresAt": format_day(29),
        "willRenew": True,
        "store": "apple",
    }


def test_free_trial_has_the_trial_status(visitor):
    response = submit_transaction(visitor, offerType=1, offerDiscountType="FREE_TRIAL")
    assert response.json()["status"] == "trial"


def test_expired_transaction_grants_no_access(visitor):
    assert submit_transaction(visitor, purchase_day=-31).json()["status"] == "expired"


def test_revoked_transaction_grants_no_access(visitor):
    assert submit_transaction(visitor, revocationDate=get_epoch_ms(0)).json()["status"] == "expired"


@pytest.mark.parametrize(
    ("signer", "chain"),
    [
        pytest.param(FORGED_LEAF, None, id="another root"),
        pytest.param(FORGED_LEAF, LEAF.chain, id="another signing key"),
        pytest.param(FORGED_LEAF, FORGED_LEAF.chain[:1] + INTERMEDIATE.chain, id="forged leaf"),
        pytest.param(FORGED_LEAF, FORGED_LEAF.chain[:2] + ROOT.chain, id="forged intermediate"),
        pytest.param(LEAF, LEAF.chain[:2], id="short chain"),
        pytest.param(create_leaf(INTERMEDIATE, oid=None), None, id="no leaf extension"),
        pytest.param(create_leaf(INTERMEDIATE, expiry_day=-2), None, id="expired leaf"),
        pytest.param(create_leaf(create_intermediate(ROOT, oid=None)), None, id="no CA extension"),
        pytest.param(create_leaf(create_intermediate(ROOT, is_ca=False)), None, id="not a CA"),
    ],
)
def test_untrusted_signature_is_refused(visitor, signer, chain):
    receipt = signer.sign_payload(build_transaction(), chain)
    assert get_error(submit_receipt(visitor, receipt)) == INVALID_RECEIPT


def test_certificate_that_expired_after_signing_is_accepted(visitor):
    receipt = create_leaf(INTERMEDIATE, expiry_day=-2).sign_payload(build_transaction(-3))
    assert submit_receipt(visitor, receipt).json()["status"] == "active"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.another"},
        {"environment": "Xcode"},
        {"productId": "app.ritma.lifetime"},
        {"expiresDate": None},
    ],
)
def test_transaction_for_another_app_or_product_is_refused(visitor, overrides):
    assert get_error(submit_transaction(visitor, **overrides)) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["fake:active:monthly", "a.b.c", "e30.e30.", "\x00"])
def test_malformed_receipt_is_refused(visitor, receipt):
    assert get_error(submit_receipt(visitor, receipt)) == INVALID_RECEIPT


def test_receipt_with_a_deeply_nested_header_is_refused(visitor):
    header = base64url_encode(b"[" * 20_000).decode()
    assert get_error(submit_receipt(visitor, f"{header}.e30.")) == INVALID_RECEIPT


@pytest.mark.parametrize(("accepts_sandbox", "expected_status"), [(True, 200), (False, 400)])
def test_sandbox_transaction_follows_the_setting(visitor, accepts_sandbox, expected_status):
    assert submit_transaction(visitor, environment="Sandbox").status_code == expected_status


def test_purchase_belongs_to_the_account_that_it_names(visitor, sign_in):
    response = submit_transaction(sign_in("other@example.com"), appAccountToken=visitor.user_id)
    assert get_error(response) == OWNED_BY_OTHER_ACCOUNT


def test_purchase_that_names_no_account_belongs_to_the_first_claimant(visitor, sign_in):
    submit_transaction(visitor)
    assert get_error(submit_transaction(sign_in("other@example.com"))) == OWNED_BY_OTHER_ACCOUNT


def test_resubscription_from_a_second_account_belongs_to_that_account(visitor, sign_in):
    submit_transaction(visitor, purchase_day=-90, appAccountToken=visitor.user_id)
    second = sign_in("second@example.com")
    assert submit_transaction(second, appAccountToken=second.user_id).json()["status"] == "active"


def test_purchase_of_a_deleted_account_can_be_restored(visitor, sign_in):
    submit_transaction(visitor, appAccountToken=visitor.user_id)
    visitor.delete("/account")
    response = submit_transaction(sign_in("new@example.com"), appAccountToken=visitor.user_id)
    assert response.json()["status"] == "active"


def test_old_receipt_does_not_undo_a_renewal(visitor):
    submit_transaction(visitor, purchase_day=-1)
    submit_transaction(visitor, purchase_day=-31, signedDate=get_epoch_ms(0))
    assert get_entitlement(visitor)["expiresAt"] == format_day(29)
