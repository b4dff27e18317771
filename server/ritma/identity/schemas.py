from typing import Annotated

from pydantic import Field

from ritma.accounts.schemas import DeviceName, DisplayName
from ritma.core.schemas import Schema

IdToken = Annotated[str, Field(min_length=1, max_length=8000)]
Nonce = Annotated[str, Field(min_length=1, max_length=200)]


class SignInNonce(Schema):
    nonce: str


class GoogleSignIn(Schema):
    id_token: IdToken
    nonce: Nonce | None = Field(default=None, description="Required if it was passed to Google.")
    device_name: DeviceName = ""


class AppleSignIn(Schema):
    id_token: IdToken
    nonce: Nonce
    authorization_code: Annotated[str, Field(max_length=1000)] | None = None
    display_name: DisplayName = Field(
        default="", description="Apple gives the name to the app, at the first sign-in only."
    )
    device_name: DeviceName = ""
