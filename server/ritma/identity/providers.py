"""Creates the clients for the identity providers that the environment configures."""

import httpx2

from ritma.identity.apple import (
    APPLE_AUTH_URL,
    APPLE_KEY_SET_URL,
    AppleIdentityVerifier,
    AppleTokenClient,
)
from ritma.identity.google import GOOGLE_KEY_SET_URL, GoogleIdentityVerifier
from ritma.identity.key_set import RemoteKeySet
from ritma.identity.settings import AppleSignInSettings, AppleTeamSettings, GoogleSignInSettings
from ritma.identity.verifier import IdentityVerifier, Provider
from ritma.settings import Settings


def create_identity_verifiers(
    settings: Settings, http_client: httpx2.AsyncClient
) -> dict[Provider, IdentityVerifier]:
    verifiers: dict[Provider, IdentityVerifier] = {}
    if google_settings := GoogleSignInSettings.load_if_configured():
        verifiers[Provider.GOOGLE] = GoogleIdentityVerifier(
            key_set=RemoteKeySet(http_client, GOOGLE_KEY_SET_URL),
            client_ids=google_settings.google_client_ids,
        )
    if AppleSignInSettings.load_if_configured():
        verifiers[Provider.APPLE] = AppleIdentityVerifier(
            key_set=RemoteKeySet(http_client, APPLE_KEY_SET_URL), bundle_id=settings.app_identifier
        )
    return verifiers


def create_apple_token_client(
    settings: Settings, http_client: httpx2.AsyncClient
) -> AppleTokenClient | None:
    apple_settings = AppleSignInSettings.load_if_configured()
    if apple_settings is None:
        return None
    return AppleTokenClient(
        http_client=http_client,
        auth_url=APPLE_AUTH_URL,
        bundle_id=settings.app_identifier,
        team_id=AppleTeamSettings.load_or_exit().apple_team_id,
        key_id=apple_settings.apple_sign_in_key_id,
        private_key=apple_settings.apple_sign_in_private_key,
    )
