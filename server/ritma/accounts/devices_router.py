from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, func, select

from ritma.accounts.dependencies import CurrentPrincipal, MobilePrincipal
from ritma.accounts.models import DeviceModel
from ritma.accounts.schemas import Device, DeviceList
from ritma.core.errors import NotFoundError
from ritma.dependencies import Database

router = APIRouter(prefix="/devices", tags=["accounts"])


@router.get("")
async def list_devices(principal: CurrentPrincipal, database: Database) -> DeviceList:
    """List every signed-in device: the current one, then the most recently seen."""
    is_current = (DeviceModel.id == principal.device_id).label("is_current")
    rows = await database.execute(
        select(DeviceModel.__table__, is_current)
        .where(DeviceModel.user_id == principal.user_id, DeviceModel.expires_at > func.now())
        .order_by(is_current.desc(), DeviceModel.last_seen_at.desc())
    )
    return DeviceList(items=[Device.model_validate(row) for row in rows])


@router.delete("/{id}", status_code=204)
async def revoke_device(id: UUID, principal: MobilePrincipal, database: Database) -> None:
    deleted_id = await database.scalar(
        delete(DeviceModel)
        .where(DeviceModel.id == id, DeviceModel.user_id == principal.user_id)
        .returning(DeviceModel.id)
    )
    if deleted_id is None:
        raise NotFoundError("device_not_found", "That device is already signed out.")
