"""Each sign-in calls its provider before its first query, so it waits without a connection."""

from dataclasses import replace

from fastapi import APIRouter

from ritma.accounts.schemas import SessionToken
from ritma.accounts.sessions import create_session
from ritma.dependencies import AppServices, AppSettings, ClientAddress, Database
from ritma.identity.errors import ProviderNotConfiguredError
from ritma.identity.nonces import consume_nonce, issue_nonce
from ritma.identity.schemas import AppleSignIn, GoogleSignIn, SignInNonce
from ritma.identity.service import get_or_create_identity
from ritma.identity.verifier import IdentityVerifier, Provider
from ritma.services import Services

router = APIRouter(prefix="/auth", tags=["accounts"])


def require_verifier(services: Services, provider: Provider) -> IdentityVerifier:
    verifier = services.identity_verifiers.get(provider)
    if verifier is None:
        raise ProviderNotConfiguredError
    return verifier


@router.post("/nonce")
async def create_sign_in_nonce(database: Database, client_address: ClientAddress) -> SignInNonce:
    """Issue a single-use nonce. Pass it unhashed to the provider, then to the sign-in route."""
    return SignInNonce(nonce=await issue_nonce(database, client_address=client_address))


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignIn, database: Database, settings: AppSettings, services: AppServices
) -> SessionToken:
    verifier = require_verifier(services, Provider.GOOGLE)
    verified = await verifier.verify_identity(body.id_token, nonce=body.nonce)
    if body.nonce is not None:
        await consume_nonce(database, body.nonce)
    identity = await get_or_create_identity(database, provider=Provider.GOOGLE, verified=verified)
    return create_session(
        database, settings, user_id=identity.user_id, device_name=body.device_name
    )


@router.post("/apple")
async def sign_in_with_apple(
    body: AppleSignIn, database: Database, settings: AppSettings, services: AppServices
) -> SessionToken:
    verifier = require_verifier(services, Provider.APPLE)
    verified = await verifier.verify_identity(body.id_token, nonce=body.nonce)
    refresh_token = None
    if body.authorization_code and services.apple_token_client is not None:
        refresh_token = await services.apple_token_client.exchange_code(body.authorization_code)

    await consume_nonce(database, body.nonce)
    verified = replace(verified, display_name=body.display_name)
    identity = await get_or_create_identity(database, provider=Provider.APPLE, verified=verified)
    identity.apple_refresh_token = refresh_token or identity.apple_refresh_token
    return create_session(
        database, settings, user_id=identity.user_id, device_name=body.device_name
    )
