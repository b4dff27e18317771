from ritma.identity.id_tokens import IdTokenDecoder
from ritma.identity.key_set import RemoteKeySet
from ritma.identity.nonces import check_nonce_claim
from ritma.identity.verifier import VerifiedIdentity

GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleIdentityVerifier:
    def __init__(self, *, key_set: RemoteKeySet, client_ids: list[str]) -> None:
        self.decoder = IdTokenDecoder(key_set=key_set, issuers=GOOGLE_ISSUERS, audiences=client_ids)

    async def verify_identity(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        claims = await self.decoder.decode_token(id_token)
        check_nonce_claim(claims.nonce, nonce=nonce)
        email = claims.email.lower()
        # Google verifies other addresses only once, and they may have changed owner since.
        is_hosted_by_google = email.endswith("@gmail.com") or bool(claims.hd)
        is_authoritative = bool(email) and claims.email_verified and is_hosted_by_google
        return VerifiedIdentity(
            subject=claims.sub,
            authoritative_email=email if is_authoritative else None,
            display_name=claims.name,
        )
