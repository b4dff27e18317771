from datetime import datetime

from pydantic import Field

from ritma.billing.verifier import EntitlementStatus, Store, Term
from ritma.core.schemas import Schema

ENTITLED_STATUSES = (EntitlementStatus.TRIAL, EntitlementStatus.ACTIVE, EntitlementStatus.GRACE)


class Entitlement(Schema):
    status: EntitlementStatus
    term: Term | None
    expires_at: datetime | None
    will_renew: bool
    store: Store | None

    @property
    def grants_access(self) -> bool:
        return self.status in ENTITLED_STATUSES


class Purchase(Schema):
    store: Store
    receipt: str = Field(min_length=1, max_length=32_000)


class AppStoreWebhook(Schema):
    signed_payload: str = Field(min_length=1)


class PubSubMessage(Schema):
    data: str = Field(min_length=1)


class PubSubPush(Schema):
    message: PubSubMessage
