"""A route that shortens the lifetime of a TV's pairing code."""

from fastapi import APIRouter
from sqlalchemy import func, update

from ritma.dependencies import Database
from ritma.tv.models import TvPairingModel

router = APIRouter()


@router.post("/tv-codes/{code}/expire", status_code=204)
async def expire_tv_code(code: str, database: Database) -> None:
    await database.execute(
        update(TvPairingModel).where(TvPairingModel.code == code).values(expires_at=func.now())
    )
