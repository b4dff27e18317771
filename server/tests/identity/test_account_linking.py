import pytest

from tests.support import Account, run_concurrently

NON_AUTHORITATIVE_CASES = [
    ("google", {"email": "hannah@example.com", "email_verified": True}),
    ("google", {"email": "hannah@example.com", "email_verified": False, "hd": "example.com"}),
    ("google", {"email": "hannah@notgmail.com", "email_verified": True}),
    ("apple", {"email": "hannah@example.com", "email_verified": "false"}),
]


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "Hannah@gmail.com", "email_verified": True}),
        ("google", {"email": "hannah@example.com", "email_verified": True, "hd": "example.com"}),
        ("apple", {"email": "hannah@example.com", "email_verified": True}),
        ("apple", {"email": "hannah@example.com", "email_verified": "true"}),
    ],
)
def test_authoritative_email_joins_the_existing_account(sign_in, request_sign_in, provider, claims):
    existing = sign_in(claims["email"])
    assert request_sign_in(provider, **claims).json()["userId"] == existing.user_id


@pytest.mark.parametrize(("provider", "claims"), NON_AUTHORITATIVE_CASES)
def test_other_email_does_not_join_the_existing_account(sign_in, request_sign_in, provider, claims):
    existing = sign_in(claims["email"])
    assert request_sign_in(provider, **claims).json()["userId"] != existing.user_id


@pytest.mark.parametrize(("provider", "claims"), NON_AUTHORITATIVE_CASES)
def test_other_email_is_not_reachable_by_a_later_link(sign_in, request_sign_in, provider, claims):
    user_id = request_sign_in(provider, **claims).json()["userId"]
    assert sign_in(claims["email"]).user_id != user_id


def test_subject_keeps_its_account_when_the_email_changes(request_sign_in):
    first = request_sign_in("google", email="hannah@gmail.com", email_verified=True)
    second = request_sign_in("google", email="h.reid@gmail.com", email_verified=True)
    assert first.json()["userId"] == second.json()["userId"]


def test_equal_subjects_of_two_providers_are_different_accounts(request_sign_in):
    assert request_sign_in("apple").json()["userId"] != request_sign_in("google").json()["userId"]


def test_concurrent_first_sign_ins_create_one_account(request_sign_in):
    user_ids = run_concurrently(lambda _: request_sign_in("apple").json()["userId"], 6)
    assert len(set(user_ids)) == 1


@pytest.mark.parametrize("nonce_claim", [None, "generated-by-the-ios-sdk"])
def test_google_sign_in_works_without_a_server_nonce(request_sign_in, nonce_claim):
    assert request_sign_in("google", {"nonce": None}, nonce=nonce_claim).status_code == 200


def test_google_token_may_name_any_configured_client(request_sign_in):
    assert request_sign_in("google", aud="ios-client", at_hash="abc").status_code == 200


def test_long_google_name_is_truncated(client, request_sign_in):
    account = Account(client, request_sign_in("google", name="H" * 100).json())
    assert account.get_snapshot()["profile"]["displayName"] == "H" * 60


def test_apple_name_comes_from_the_request(client, request_sign_in):
    account = Account(client, request_sign_in("apple", {"displayName": "Hannah Reid"}).json())
    assert account.get_snapshot()["profile"]["displayName"] == "Hannah Reid"


def test_linking_keeps_the_existing_name(sign_in, request_sign_in):
    account = sign_in("hannah@gmail.com")
    account.patch("/profile", json={"displayName": "Han"})
    request_sign_in("google", email="hannah@gmail.com", email_verified=True, name="Hannah Reid")
    assert account.get_snapshot()["profile"]["displayName"] == "Han"
