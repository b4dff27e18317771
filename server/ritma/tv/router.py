from fastapi import APIRouter
from fastapi.responses import JSONResponse

from ritma.accounts.dependencies import MobilePrincipal
from ritma.dependencies import AppSettings, ClientAddress, Database
from ritma.tv import events
from ritma.tv.approval import InvalidCodeError, approve_pairing
from ritma.tv.pairings import collect_session, create_pairing
from ritma.tv.schemas import (
    ApprovedTv,
    TvPairing,
    TvPairingApproval,
    TvPairingRequest,
    TvPairingSecret,
    TvPairingStatus,
)

router = APIRouter(prefix="/tv/pair", tags=["tv"])
router.include_router(events.router)


@router.post("")
async def start_tv_pairing(
    body: TvPairingRequest, database: Database, client_address: ClientAddress
) -> TvPairing:
    return await create_pairing(database, request=body, client_address=client_address)


@router.post("/approve", response_model=ApprovedTv)
async def approve_tv_pairing(
    body: TvPairingApproval,
    principal: MobilePrincipal,
    database: Database,
    client_address: ClientAddress,
) -> ApprovedTv | JSONResponse:
    """Answer 404 for an unknown or expired code, and 429 during a lockout.

    `Retry-After` is set on each 429, and on the 404 that starts a lockout.
    """
    try:
        pairing = await approve_pairing(
            database, user_id=principal.user_id, code=body.code, client_address=client_address
        )
    except InvalidCodeError as error:
        # Raising would roll back the failure count.
        return error.create_response()
    return ApprovedTv.model_validate(pairing)


@router.post("/poll")
async def poll_tv_pairing(
    body: TvPairingSecret, database: Database, settings: AppSettings
) -> TvPairingStatus:
    return await collect_session(database, settings, device_secret=body.device_secret)
