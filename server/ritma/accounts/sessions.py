"""Session tokens: signed references to a `DeviceModel` row, which holds the expiry."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from jose import JOSEError, jwt
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import DeviceKind, DeviceModel
from ritma.accounts.schemas import SessionToken
from ritma.core.errors import UnauthorizedError
from ritma.settings import Settings

ALGORITHM = "HS256"
IDLE_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_ACTIVE_DEVICE = select(DeviceModel.user_id, DeviceModel.id, DeviceModel.kind).where(
    DeviceModel.id == bindparam("device_id"), DeviceModel.expires_at > func.now()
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


async def authenticate_token(database: AsyncSession, settings: Settings, token: str) -> Principal:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), algorithms=[ALGORITHM])
        device_id = UUID(claims["sid"])
    except (JOSEError, KeyError, ValueError):
        raise SessionExpiredError from None
    device = (await database.execute(SELECT_ACTIVE_DEVICE, {"device_id": device_id})).first()
    if device is None:
        raise SessionExpiredError
    return Principal(*device)


async def renew_session(database: AsyncSession, device_id: UUID) -> None:
    now = datetime.now(UTC)
    await database.execute(
        update(DeviceModel)
        .where(DeviceModel.id == device_id, DeviceModel.last_seen_at < now - RENEWAL_INTERVAL)
        .values(last_seen_at=now, expires_at=now + IDLE_LIFETIME)
    )
