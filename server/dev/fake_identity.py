from pydantic import TypeAdapter, ValidationError

from ritma.accounts.schemas import Email
from ritma.identity.errors import InvalidIdTokenError
from ritma.identity.verifier import VerifiedIdentity

TOKEN_PREFIX = "fake:"


class FakeIdentityVerifier:
    """Accepts ID tokens of the form `fake:<email>`."""

    async def verify_identity(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        if not id_token.startswith(TOKEN_PREFIX):
            raise InvalidIdTokenError
        try:
            email: str = TypeAdapter(Email).validate_python(id_token.removeprefix(TOKEN_PREFIX))
        except ValidationError:
            raise InvalidIdTokenError from None
        return VerifiedIdentity(subject=email, authoritative_email=email)
