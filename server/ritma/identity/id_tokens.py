from dataclasses import dataclass

from jose import JOSEError, jwt
from pydantic import BaseModel

from ritma.identity.errors import InvalidIdTokenError
from ritma.identity.key_set import RemoteKeySet

DECODE_OPTIONS = {
    "require_exp": True,
    # python-jose accepts only one audience, so `decode_token` checks `aud` itself.
    "verify_aud": False,
    # `at_hash` refers to an access token, which the server never receives.
    "verify_at_hash": False,
}


class IdTokenHeader(BaseModel):
    kid: str


class IdTokenClaims(BaseModel):
    sub: str
    aud: str
    nonce: str = ""
    name: str = ""
    email: str = ""
    # Apple may send the strings "true" and "false", which pydantic converts.
    email_verified: bool = False
    # The account's Google Workspace domain.
    hd: str = ""


@dataclass(frozen=True, kw_only=True)
class IdTokenDecoder:
    key_set: RemoteKeySet
    issuers: list[str]
    audiences: list[str]

    async def decode_token(self, id_token: str) -> IdTokenClaims:
        """Verify the signature, issuer, audience and expiry, or raise `InvalidIdTokenError`."""
        try:
            header = IdTokenHeader.model_validate(jwt.get_unverified_header(id_token))
            key = await self.key_set.find_key(header.kid)
            if key is None:
                raise InvalidIdTokenError
            payload = jwt.decode(
                id_token, key, algorithms=["RS256"], issuer=self.issuers, options=DECODE_OPTIONS
            )
            claims = IdTokenClaims.model_validate(payload)
        except (JOSEError, RecursionError, ValueError):
            raise InvalidIdTokenError from None
        if claims.aud not in self.audiences:
            raise InvalidIdTokenError
        return claims
