import secrets

# Omits 0, O, 1, I and L, which are easily confused on a screen.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(typed_code: str) -> str:
    """Convert `typed_code` to upper case, and remove its spaces and punctuation."""
    return "".join(filter(str.isalnum, typed_code)).upper()
