from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from ritma.core.schemas import Schema
from ritma.dependencies import Database

router = APIRouter(tags=["operations"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: Database) -> Health:
    """Answer 200 if the database responds, and 503 if it does not."""
    await database.execute(select(1))
    return Health(status="ok")
