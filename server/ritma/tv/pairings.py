from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import DeviceKind
from ritma.accounts.sessions import create_session
from ritma.core.tokens import generate_secret_token, hash_token
from ritma.rate_limits.service import consume_attempt
from ritma.settings import Settings
from ritma.tv.codes import generate_code
from ritma.tv.models import TvPairingModel
from ritma.tv.schemas import TvPairing, TvPairingRequest, TvPairingState, TvPairingStatus

CODE_LIFETIME_SECONDS = 600
CODES_PER_IP_PER_HOUR = 300


async def create_pairing(
    database: AsyncSession, *, request: TvPairingRequest, client_address: str
) -> TvPairing:
    """Issue a code, which replaces the TV's pending one."""
    await consume_attempt(
        database,
        key=f"tv-code:ip:{client_address}",
        max_attempts=CODES_PER_IP_PER_HOUR,
        window=timedelta(hours=1),
    )
    await database.execute(
        delete(TvPairingModel).where(
            TvPairingModel.tv_device_id == request.tv_device_id, TvPairingModel.user_id.is_(None)
        )
    )
    device_secret = generate_secret_token()
    expires_at = datetime.now(UTC) + timedelta(seconds=CODE_LIFETIME_SECONDS)
    insert_if_unused = (
        insert(TvPairingModel)
        .values(secret_hash=hash_token(device_secret), expires_at=expires_at, **dict(request))
        .on_conflict_do_nothing(index_elements=[TvPairingModel.code])
        .returning(TvPairingModel.code)
    )
    code = None
    while code is None:
        code = await database.scalar(insert_if_unused.values(code=generate_code()))
    return TvPairing(
        code=code,
        device_secret=device_secret,
        expires_at=expires_at,
        expires_in_seconds=CODE_LIFETIME_SECONDS,
    )


async def lock_pairing(database: AsyncSession, secret_hash: str) -> TvPairingModel | None:
    """Return the unexpired pairing, locked until the transaction ends."""
    pairings = await database.scalars(
        select(TvPairingModel)
        .where(TvPairingModel.secret_hash == secret_hash, TvPairingModel.expires_at > func.now())
        .with_for_update()
    )
    return pairings.one_or_none()


async def collect_session(
    database: AsyncSession, settings: Settings, *, device_secret: str
) -> TvPairingStatus:
    """Report the pairing's state, and exchange an approved pairing for a session."""
    pairing = await lock_pairing(database, hash_token(device_secret))
    if pairing is None:
        return TvPairingStatus(state=TvPairingState.EXPIRED, token=None, user_id=None)
    if pairing.user_id is None:
        return TvPairingStatus(state=TvPairingState.PENDING, token=None, user_id=None)
    await database.delete(pairing)
    session = create_session(
        database,
        settings,
        user_id=pairing.user_id,
        device_name=pairing.device_name,
        device_kind=DeviceKind.TV,
    )
    return TvPairingStatus(
        state=TvPairingState.APPROVED, token=session.token, user_id=session.user_id
    )
