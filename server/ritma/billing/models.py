from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.billing.verifier import EntitlementStatus, Store, Term
from ritma.core.database import Base


class SubscriptionModel(Base):
    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_subscription_id: Mapped[str] = mapped_column(Text, primary_key=True)
    # None while no account has claimed the subscription.
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    status: Mapped[EntitlementStatus]
    term: Mapped[Term]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    is_revoked: Mapped[bool]
    is_replaced: Mapped[bool] = mapped_column(default=False)
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
