from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider guarantees that the user controls the address.
    authoritative_email: str | None
    display_name: str = ""


class IdentityVerifier(Protocol):
    async def verify_identity(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        """Return the identity that `id_token` proves, or raise `InvalidIdTokenError`."""
        ...


class RefreshTokenClient(Protocol):
    """Manages a provider's refresh tokens. Failures are logged and never raised."""

    async def exchange_code(self, authorization_code: str) -> str | None: ...

    async def revoke_token(self, refresh_token: str) -> None: ...
