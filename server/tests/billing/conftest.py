from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import SecretStr

from ritma.billing.app_store.verifier import AppStoreVerifier
from ritma.billing.google_play.client import GooglePlayClient
from ritma.billing.google_play.verifier import GooglePlayVerifier
from ritma.billing.verifier import Store
from ritma.identity.google import GOOGLE_ISSUERS
from ritma.identity.id_tokens import IdTokenDecoder
from ritma.identity.key_set import RemoteKeySet
from tests.billing.mock_app_store import ROOT
from tests.billing.mock_google_play import PUSH_CLAIMS, SERVICE_ACCOUNT_KEY, MockGooglePlay
from tests.identity.support import run_mock_server


@pytest.fixture
def play_server():
    with run_mock_server() as server:
        server.set_response("/token", {"access_token": "access-1", "expires_in": 3600})
        yield server


@pytest.fixture
def google_play(play_server, client):
    return MockGooglePlay(play_server, client)


@pytest.fixture
def accepts_sandbox():
    return True


@pytest.fixture
def services(services, play_server, accepts_sandbox):
    verifiers = {
        Store.APPLE: AppStoreVerifier(
            root_fingerprint=ROOT.certificate.fingerprint(SHA256()).hex(),
            bundle_id="app.ritma",
            app_id=1234,
            accepts_sandbox=accepts_sandbox,
        ),
        Store.GOOGLE: GooglePlayVerifier(
            client=GooglePlayClient(
                http_client=play_server.http_client,
                api_url=play_server.url,
                token_url=f"{play_server.url}/token",
                package_name="app.ritma",
                client_email="billing@ritma.example",
                private_key=SecretStr(SERVICE_ACCOUNT_KEY.pem),
            ),
            push_token_decoder=IdTokenDecoder(
                key_set=RemoteKeySet(play_server.http_client, f"{play_server.url}/keys"),
                issuers=GOOGLE_ISSUERS,
                audiences=[PUSH_CLAIMS["aud"]],
            ),
            push_email=PUSH_CLAIMS["email"],
        ),
    }
    return replace(services, purchase_verifiers=verifiers, notification_verifiers=verifiers)
