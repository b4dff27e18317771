from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from ritma.identity.apple import AppleIdentityVerifier, AppleTokenClient
from ritma.identity.google import GoogleIdentityVerifier
from ritma.identity.key_set import RemoteKeySet
from ritma.identity.verifier import Provider
from tests.identity.support import PROVIDER_KEY, run_mock_server, serialize_private_key

DEFAULT_CLAIMS = {
    "apple": {"iss": "https://appleid.apple.com", "aud": "app.ritma"},
    "google": {"iss": "https://accounts.google.com", "aud": "web-client"},
}


@pytest.fixture
def provider_server():
    with run_mock_server() as server:
        server.set_response("/token", {"refresh_token": "refresh-1"})
        server.set_response("/revoke")
        yield server


@pytest.fixture
def apple_client_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def services(services, provider_server, apple_client_key):
    key_set = RemoteKeySet(provider_server.http_client, f"{provider_server.url}/keys")
    client_ids = ["web-client", "ios-client"]
    return replace(
        services,
        identity_verifiers={
            Provider.APPLE: AppleIdentityVerifier(key_set=key_set, bundle_id="app.ritma"),
            Provider.GOOGLE: GoogleIdentityVerifier(key_set=key_set, client_ids=client_ids),
        },
        apple_token_client=AppleTokenClient(
            http_client=provider_server.http_client,
            auth_url=provider_server.url,
            bundle_id="app.ritma",
            team_id="TEAM123456",
            key_id="KEY1234567",
            private_key=SecretStr(serialize_private_key(apple_client_key)),
        ),
    )


@pytest.fixture
def build_sign_in_body(client):
    """Return a function that builds a request body with a new nonce and a token for `claims`."""

    def build_body(provider, signing_key=PROVIDER_KEY, **claims):
        nonce = client.post("/auth/nonce").json()["nonce"]
        id_token = signing_key.sign_token(**DEFAULT_CLAIMS[provider] | {"nonce": nonce} | claims)
        return {"idToken": id_token, "nonce": nonce, "authorizationCode": "code-1"}

    return build_body


@pytest.fixture
def request_sign_in(client, build_sign_in_body):
    def send_request(provider, body_overrides=None, **claims):
        body = build_sign_in_body(provider, **claims) | (body_overrides or {})
        return client.post(f"/auth/{provider}", json=body)

    return send_request
