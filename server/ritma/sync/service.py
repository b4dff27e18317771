from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.sessions import SessionExpiredError
from ritma.billing.entitlements import load_entitlement
from ritma.catalogue.classes import load_class_items
from ritma.core.rows import fetch_rows
from ritma.sync.schemas import Snapshot
from ritma.sync.statements import select_member_data


def collect_class_ids(member_data: dict[str, Any]) -> set[int]:
    rows = [
        *(member_data["plan"]["sessions"] if member_data["plan"] else []),
        *member_data["favourites"],
        *member_data["playback_positions"],
        *member_data["workout_logs"],
    ]
    return {row["class_id"] for row in rows}


async def load_snapshot(
    database: AsyncSession, *, base_url: str, user_id: UUID, week_starts_on: int
) -> Snapshot:
    statement = select_member_data(week_starts_on)
    [member_data] = await fetch_rows(database, statement, {"user_id": user_id})
    if member_data["profile"] is None:
        # Another device deleted the account after this request was authenticated.
        raise SessionExpiredError
    class_ids = collect_class_ids(member_data)
    return Snapshot(
        **member_data,
        server_date=datetime.now(UTC).date(),
        entitlement=await load_entitlement(database, user_id),
        classes=await load_class_items(database, base_url=base_url, class_ids=class_ids),
    )
