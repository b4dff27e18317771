"""Requests go only to an app without providers, so that none can reach Apple or Google."""

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient

from ritma.main import create_production_app
from tests.identity.support import PROVIDER_KEY, serialize_private_key

PROVIDER_ENVIRONMENT = {
    "GOOGLE_CLIENT_IDS": "web-client, ios-client",
    "APPLE_TEAM_ID": "TEAM123456",
    "APPLE_SIGN_IN_KEY_ID": "KEY1234567",
    "APPLE_SIGN_IN_PRIVATE_KEY": serialize_private_key(ec.generate_private_key(ec.SECP256R1())),
    "APP_STORE_APP_ID": "1234",
    "GOOGLE_PLAY_CLIENT_EMAIL": "billing@ritma.example",
    "GOOGLE_PLAY_PRIVATE_KEY": PROVIDER_KEY.pem.replace("\n", "\\n"),
    "GOOGLE_PLAY_PUSH_EMAIL": "push@ritma.example",
}


def set_environment(monkeypatch, variables):
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, tmp_path, settings, engine):
    monkeypatch.chdir(tmp_path)
    for name in PROVIDER_ENVIRONMENT:
        monkeypatch.delenv(name, raising=False)
    variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://ritma.example",
        "BROKER_URL": "memory://",
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": "smtp.ritma.example",
        "MAIL_SENDER": "hello@ritma.example",
    }
    set_environment(monkeypatch, variables)


def test_production_app_has_no_dev_route():
    paths = [route.path for route in iter_route_contexts(create_production_app().routes)]
    assert "/sync" in paths
    assert [path for path in paths if path.split("/")[1] == "dev"] == []


@pytest.mark.parametrize(
    ("path", "body", "expected_code"),
    [
        ("/auth/google", {"idToken": "fake:a@example.com"}, "provider_not_configured"),
        ("/auth/apple", {"idToken": "fake:a@example.com", "nonce": "1"}, "provider_not_configured"),
        ("/billing/purchases", {"store": "apple", "receipt": "1"}, "store_not_configured"),
        ("/billing/purchases", {"store": "google", "receipt": "1"}, "store_not_configured"),
        ("/billing/webhooks/apple", {"signedPayload": "1"}, "webhook_not_configured"),
        ("/billing/webhooks/google", {"message": {"data": "1"}}, "webhook_not_configured"),
    ],
)
def test_unconfigured_provider_answers_with_a_clear_error(visitor, path, body, expected_code):
    with TestClient(create_production_app()) as production_client:
        visitor.client = production_client
        assert visitor.post(path, json=body).json()["code"] == expected_code


def test_complete_settings_enable_every_provider(monkeypatch):
    set_environment(monkeypatch, PROVIDER_ENVIRONMENT)
    services = create_production_app().state.services
    assert set(services.identity_verifiers) == {"apple", "google"}
    assert set(services.purchase_verifiers) == {"apple", "google"}
    assert set(services.notification_verifiers) == {"apple", "google"}
    assert services.apple_token_client is not None


def test_google_client_ids_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client, ios-client")
    verifier = create_production_app().state.services.identity_verifiers["google"]
    assert verifier.decoder.audiences == ["web-client", "ios-client"]


def test_team_id_for_universal_links_does_not_require_apple_sign_in(monkeypatch):
    monkeypatch.setenv("APPLE_TEAM_ID", "TEAM123456")
    assert create_production_app().state.services.identity_verifiers == {}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("GOOGLE_CLIENT_IDS", ","),
        ("APPLE_TEAM_ID", ""),
        ("APPLE_SIGN_IN_KEY_ID", ""),
        ("APPLE_SIGN_IN_PRIVATE_KEY", ""),
        ("APPLE_SIGN_IN_PRIVATE_KEY", "not a key"),
        pytest.param("APPLE_SIGN_IN_PRIVATE_KEY", PROVIDER_KEY.pem, id="RSA key for Apple"),
        ("APP_STORE_APP_ID", "app.ritma"),
        ("GOOGLE_PLAY_PRIVATE_KEY", "not a key"),
        ("GOOGLE_PLAY_PUSH_EMAIL", ""),
    ],
)
def test_half_configured_provider_exits_with_one_line(monkeypatch, name, value):
    set_environment(monkeypatch, PROVIDER_ENVIRONMENT | {name: value})
    with pytest.raises(SystemExit, match=rf"^Set .*{name}.*$"):
        create_production_app()
