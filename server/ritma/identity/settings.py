from typing import Annotated, Self

from jose import JOSEError, jws
from pydantic import AfterValidator, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import NoDecode, SettingsConfigDict

from ritma.settings import EnvironmentSettings


def parse_private_key(pem: SecretStr, algorithm: str) -> SecretStr:
    """Unescape the line breaks in `pem`, and require a key that can sign with `algorithm`."""
    key = pem.get_secret_value().replace("\\n", "\n")
    try:
        jws.sign(b"", key, algorithm=algorithm)
    except JOSEError:
        raise ValueError(f"must be a PEM private key for {algorithm}") from None
    return SecretStr(key)


Es256PrivateKey = Annotated[SecretStr, AfterValidator(lambda pem: parse_private_key(pem, "ES256"))]
Rs256PrivateKey = Annotated[SecretStr, AfterValidator(lambda pem: parse_private_key(pem, "RS256"))]


class ProviderSettings(EnvironmentSettings):
    """Base class for an optional provider, whose required variables are all set or all unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    @classmethod
    def load_if_configured(cls) -> Self | None:
        """Return None if no required variable is set. Otherwise behave like `load_or_exit`."""
        try:
            return cls()
        except ValidationError as error:
            missing_count = sum(problem["type"] == "missing" for problem in error.errors())
        required_count = sum(field.is_required() for field in cls.model_fields.values())
        return None if missing_count == required_count else cls.load_or_exit()


class GoogleSignInSettings(ProviderSettings):
    google_client_ids: Annotated[list[str], NoDecode, Field(min_length=1)]

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, text: str) -> list[str]:
        return text.replace(",", " ").split()


class AppleSignInSettings(ProviderSettings):
    apple_sign_in_key_id: str
    apple_sign_in_private_key: Es256PrivateKey


class AppleTeamSettings(ProviderSettings):
    """Separate from `AppleSignInSettings`, because universal links need the team id alone."""

    apple_team_id: str
