"""Routes that bypass email, the stores and the lifetime of a TV's pairing code."""

from fastapi import APIRouter
from sqlalchemy import func, update

from dev.fake_store import set_entitlement_status
from dev.seed.accounts import Scenario, apply_scenario
from dev.seed.content import get_local_today
from ritma.accounts.dependencies import CurrentPrincipal
from ritma.accounts.schemas import Email, SessionToken
from ritma.accounts.sessions import create_session
from ritma.accounts.users import get_or_create_user
from ritma.billing.verifier import EntitlementStatus
from ritma.core.schemas import LocalDate, Schema
from ritma.dependencies import AppSettings, Database
from ritma.tv.models import TvPairingModel

router = APIRouter()


class DevSignIn(Schema):
    email: Email
    entitlement_status: EntitlementStatus | None = None
    scenario: Scenario | None = None
    today: LocalDate | None = None


class DevEntitlement(Schema):
    status: EntitlementStatus


@router.post("/sign-in")
async def sign_in_without_email(
    body: DevSignIn, database: Database, settings: AppSettings
) -> SessionToken:
    """Create the account if necessary. `scenario` fills it with data relative to `today`."""
    user = await get_or_create_user(database, email=body.email)
    if body.entitlement_status is not None:
        await set_entitlement_status(database, user.id, body.entitlement_status)
    if body.scenario is not None:
        await apply_scenario(database, user, body.scenario, body.today or get_local_today())
    return create_session(database, settings, user_id=user.id, device_name="Test device")


@router.put("/entitlement", status_code=204)
async def set_entitlement(
    body: DevEntitlement, principal: CurrentPrincipal, database: Database
) -> None:
    await set_entitlement_status(database, principal.user_id, body.status)


@router.post("/tv-codes/{code}/expire", status_code=204)
async def expire_tv_code(code: str, database: Database) -> None:
    await database.execute(
        update(TvPairingModel).where(TvPairingModel.code == code).values(expires_at=func.now())
    )
