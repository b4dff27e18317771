import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx2
from jose import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from ritma.identity.id_tokens import IdTokenDecoder
from ritma.identity.key_set import RemoteKeySet
from ritma.identity.nonces import check_nonce_claim
from ritma.identity.verifier import VerifiedIdentity

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_AUTH_URL = "https://appleid.apple.com/auth"
APPLE_KEY_SET_URL = "https://appleid.apple.com/auth/keys"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class AppleIdentityVerifier:
    def __init__(self, *, key_set: RemoteKeySet, bundle_id: str) -> None:
        self.decoder = IdTokenDecoder(
            key_set=key_set, issuers=[APPLE_ISSUER], audiences=[bundle_id]
        )

    async def verify_identity(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        claims = await self.decoder.decode_token(id_token)
        check_nonce_claim(claims.nonce, nonce=nonce)
        email = claims.email.lower() if claims.email and claims.email_verified else None
        return VerifiedIdentity(subject=claims.sub, authoritative_email=email)


class TokenResponse(BaseModel, hide_input_in_errors=True):
    refresh_token: str


@dataclass(frozen=True, kw_only=True)
class AppleTokenClient:
    http_client: httpx2.AsyncClient
    auth_url: str
    bundle_id: str
    team_id: str
    key_id: str
    private_key: SecretStr

    async def exchange_code(self, authorization_code: str) -> str | None:
        try:
            response = await self.post_form(
                "/token", grant_type="authorization_code", code=authorization_code
            )
            return TokenResponse.model_validate_json(response.content).refresh_token
        except (httpx2.HTTPError, ValidationError) as error:
            logger.warning("Exchanging an Apple authorization code failed: %r", error)
            return None

    async def revoke_token(self, refresh_token: str) -> None:
        try:
            await self.post_form("/revoke", token=refresh_token, token_type_hint="refresh_token")
        except httpx2.HTTPError as error:
            logger.warning("Revoking an Apple refresh token failed: %r", error)

    async def post_form(self, path: str, **fields: str) -> httpx2.Response:
        credentials = {"client_id": self.bundle_id, "client_secret": self.create_client_secret()}
        response = await self.http_client.post(self.auth_url + path, data=credentials | fields)
        return response.raise_for_status()

    def create_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims, self.private_key.get_secret_value(), "ES256", headers={"kid": self.key_id}
        )
