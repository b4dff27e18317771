from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ritma.accounts.schemas import DeviceName
from ritma.core.schemas import CLEAN_TEXT, Schema
from ritma.tv.codes import normalize_code


class TvPairingState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    EXPIRED = "expired"


class TvPairingRequest(Schema):
    tv_device_id: Annotated[str, Field(min_length=1, max_length=100), CLEAN_TEXT]
    device_name: DeviceName = ""


class TvPairing(Schema):
    code: str
    device_secret: str
    expires_at: datetime
    expires_in_seconds: int = Field(description="For a countdown that ignores the TV's clock.")


class TvPairingApproval(Schema):
    code: Annotated[str, Field(min_length=1, max_length=32), AfterValidator(normalize_code)]


class ApprovedTv(Schema):
    device_name: str


class TvPairingSecret(Schema):
    device_secret: str = Field(min_length=1, max_length=200)


class TvPairingStatus(Schema):
    """`token` and `userId` are set once, in the only response whose `state` is `approved`."""

    state: TvPairingState
    token: str | None
    user_id: UUID | None
