import pytest
from jose import jwt

from tests.support import Account


@pytest.fixture
def account(client, request_sign_in):
    return Account(client, request_sign_in("apple").json())


@pytest.mark.usefixtures("account")
def test_sign_in_exchanges_the_authorization_code(provider_server):
    [request] = provider_server.get_requests("/token")
    expected = {"client_id": "app.ritma", "grant_type": "authorization_code", "code": "code-1"}
    assert request.form.items() >= expected.items()


@pytest.mark.usefixtures("account")
def test_client_secret_is_signed_with_the_team_key(provider_server, apple_client_key):
    secret = provider_server.get_requests("/token")[0].form["client_secret"]
    claims = jwt.decode(
        secret, apple_client_key.public_key(), ["ES256"], audience="https://appleid.apple.com"
    )
    assert (claims["iss"], claims["sub"]) == ("TEAM123456", "app.ritma")
    assert jwt.get_unverified_header(secret)["kid"] == "KEY1234567"


def test_sign_in_succeeds_when_the_exchange_fails(request_sign_in, provider_server):
    provider_server.set_response("/token", status=500)
    assert request_sign_in("apple").status_code == 200


def test_deletion_revokes_the_refresh_token(account, provider_server):
    account.delete("/account")
    [request] = provider_server.get_requests("/revoke")
    expected = {"client_id": "app.ritma", "token": "refresh-1", "token_type_hint": "refresh_token"}
    assert request.form.items() >= expected.items()


def test_failed_exchange_keeps_the_earlier_refresh_token(account, request_sign_in, provider_server):
    provider_server.set_response("/token", status=500)
    request_sign_in("apple")
    account.delete("/account")
    assert provider_server.get_requests("/revoke")[0].form["token"] == "refresh-1"


def test_deletion_succeeds_when_apple_is_down(account, provider_server):
    provider_server.set_response("/revoke", status=503)
    assert account.delete("/account").status_code == 204
    assert account.get("/sync").status_code == 401
