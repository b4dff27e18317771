import json

import pytest
from jose import jwt
from jose.utils import base64url_encode
from sqlalchemy import update

from ritma.identity.models import NonceModel
from tests.identity.support import FORGED_KEY, PAST_TIME, PROVIDER_KEY
from tests.support import Account, run_concurrently

pytestmark = pytest.mark.parametrize("provider", ["apple", "google"])


def assert_token_refused(response):
    assert (response.status_code, response.json()["code"]) == (400, "id_token_invalid")


def test_valid_token_starts_a_session_on_the_named_device(client, request_sign_in, provider):
    account = Account(client, request_sign_in(provider, {"deviceName": "Pixel 9"}).json())
    assert account.get("/devices").json()["items"][0]["name"] == "Pixel 9"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"signing_key": FORGED_KEY}, id="forged"),
        pytest.param({"exp": PAST_TIME}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"iss": None}, id="no issuer"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"nonce": "ritma.another"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
def test_invalid_token_is_refused(request_sign_in, provider, overrides):
    assert_token_refused(request_sign_in(provider, **overrides))


@pytest.mark.parametrize("id_token", ["fake:hannah@example.com", "a.b.c", "e30.e30.", "ñ.ñ.ñ"])
def test_malformed_token_is_refused(request_sign_in, provider, id_token):
    assert_token_refused(request_sign_in(provider, {"idToken": id_token}))


def test_token_with_a_deeply_nested_header_is_refused(request_sign_in, provider):
    header = base64url_encode(b"[" * 5000).decode()
    assert_token_refused(request_sign_in(provider, {"idToken": f"{header}.e30."}))


def test_unsigned_token_is_refused(client, build_sign_in_body, provider):
    body = build_sign_in_body(provider)
    header = base64url_encode(json.dumps({"alg": "none", "kid": PROVIDER_KEY.key_id}).encode())
    body["idToken"] = f"{header.decode()}.{body['idToken'].split('.')[1]}."
    assert_token_refused(client.post(f"/auth/{provider}", json=body))


def test_token_signed_with_hmac_is_refused(client, build_sign_in_body, provider):
    body = build_sign_in_body(provider)
    claims = jwt.get_unverified_claims(body["idToken"])
    headers = {"kid": PROVIDER_KEY.key_id}
    body["idToken"] = jwt.encode(claims, PROVIDER_KEY.public_jwk["n"], "HS256", headers)
    assert_token_refused(client.post(f"/auth/{provider}", json=body))


def test_nonce_works_once(client, build_sign_in_body, provider):
    body = build_sign_in_body(provider)
    responses = run_concurrently(lambda _: client.post(f"/auth/{provider}", json=body), 4)
    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_nonce_check_cannot_be_skipped_by_omitting_the_nonce(request_sign_in, provider):
    assert request_sign_in(provider, {"nonce": None}).is_client_error


def test_expired_nonce_is_refused(client, database, build_sign_in_body, provider):
    body = build_sign_in_body(provider)
    database.execute(update(NonceModel).values(expires_at=PAST_TIME))
    assert_token_refused(client.post(f"/auth/{provider}", json=body))


def test_provider_outage_is_reported(request_sign_in, provider_server, provider):
    provider_server.set_response("/keys", status=500)
    response = request_sign_in(provider)
    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
