"""Session tokens: signed references to a `DeviceModel` row, which holds the expiry."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from jose import JOSEError, jwt
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from ritma.accounts.models import DeviceKind, DeviceModel
from ritma.accounts.schemas import SessionToken
from ritma.core.errors import UnauthorizedError
from ritma.core.rows import fetch_rows
from ritma.settings import Settings

ALGORITHM = "HS256"
IDLE_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_PRINCIPAL = select(
    DeviceModel.user_id, DeviceModel.id.label("device_id"), DeviceModel.kind.label("device_kind")
).where(DeviceModel.id == bindparam("device_id"), DeviceModel.expires_at > func.now())
UPDATE_SESSION_EXPIRY = (
    update(DeviceModel)
    .where(
        DeviceModel.id == bindparam("device_id"),
        DeviceModel.last_seen_at < func.now() - RENEWAL_INTERVAL,
    )
    .values(last_seen_at=func.now(), expires_at=func.now() + IDLE_LIFETIME)
    .execution_options(synchronize_session=False)
)


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Please sign in again.", {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    device_id: UUID
    device_kind: DeviceKind


def create_session(
    database: AsyncSession,
    settings: Settings,
    *,
    user_id: UUID,
    device_name: str,
    device_kind: DeviceKind = DeviceKind.MOBILE,
) -> SessionToken:
    device = DeviceModel(
        id=uuid4(),
        user_id=user_id,
        kind=device_kind,
        name=device_name,
        expires_at=datetime.now(UTC) + IDLE_LIFETIME,
    )
    database.add(device)
    token = jwt.encode({"sid": str(device.id)}, settings.secret_key.get_secret_value(), ALGORITHM)
    return SessionToken(token=token, user_id=user_id)


@lru_cache(maxsize=4096)
def decode_device_id(token: str, secret_key: str) -> UUID:
    """Verify the signature of `token`. The result is cacheable, because it has no expiry claim."""
    try:
        return UUID(jwt.decode(token, secret_key, algorithms=[ALGORITHM])["sid"])
    except (JOSEError, KeyError, ValueError):
        raise SessionExpiredError from None


async def authenticate_token(
    database: AsyncSession | AsyncConnection, settings: Settings, token: str
) -> Principal:
    device_id = decode_device_id(token, settings.secret_key.get_secret_value())
    devices = await fetch_rows(database, SELECT_PRINCIPAL, {"device_id": device_id})
    if not devices:
        raise SessionExpiredError
    return Principal(**devices[0])


async def renew_session(database: AsyncSession, device_id: UUID) -> None:
    await database.execute(UPDATE_SESSION_EXPIRY, {"device_id": device_id})
