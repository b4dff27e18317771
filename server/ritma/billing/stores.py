"""Creates the verifiers for the stores that the environment configures."""

import httpx2

from ritma.billing.app_store.signatures import APPLE_ROOT_FINGERPRINT
from ritma.billing.app_store.verifier import AppStoreVerifier
from ritma.billing.google_play.client import GOOGLE_PLAY_API_URL, GOOGLE_TOKEN_URL, GooglePlayClient
from ritma.billing.google_play.verifier import GooglePlayVerifier
from ritma.billing.settings import AppStoreSettings, GooglePlaySettings
from ritma.billing.verifier import Store
from ritma.billing.webhooks import GOOGLE_PLAY_WEBHOOK_PATH
from ritma.identity.google import GOOGLE_ISSUERS, GOOGLE_KEY_SET_URL
from ritma.identity.id_tokens import IdTokenDecoder
from ritma.identity.key_set import RemoteKeySet
from ritma.settings import Settings

StoreVerifiers = dict[Store, AppStoreVerifier | GooglePlayVerifier]


def create_store_verifiers(settings: Settings, http_client: httpx2.AsyncClient) -> StoreVerifiers:
    verifiers: StoreVerifiers = {}
    if app_store_settings := AppStoreSettings.load_if_configured():
        verifiers[Store.APPLE] = AppStoreVerifier(
            root_fingerprint=APPLE_ROOT_FINGERPRINT,
            bundle_id=settings.app_identifier,
            app_id=app_store_settings.app_store_app_id,
            accepts_sandbox=app_store_settings.app_store_accept_sandbox,
        )
    if play_settings := GooglePlaySettings.load_if_configured():
        verifiers[Store.GOOGLE] = GooglePlayVerifier(
            client=GooglePlayClient(
                http_client=http_client,
                api_url=GOOGLE_PLAY_API_URL,
                token_url=GOOGLE_TOKEN_URL,
                package_name=settings.app_identifier,
                client_email=play_settings.google_play_client_email,
                private_key=play_settings.google_play_private_key,
            ),
            push_token_decoder=IdTokenDecoder(
                key_set=RemoteKeySet(http_client, GOOGLE_KEY_SET_URL),
                issuers=GOOGLE_ISSUERS,
                audiences=[settings.public_url + GOOGLE_PLAY_WEBHOOK_PATH],
            ),
            push_email=play_settings.google_play_push_email,
        )
    return verifiers
