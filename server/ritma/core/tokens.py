import hashlib
import secrets


def generate_secret_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the digest that is stored instead of `token`."""
    return hashlib.sha256(token.encode()).hexdigest()
