"""Stores what a store reports. The result does not depend on the order or number of deliveries."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import UserModel
from ritma.accounts.users import lock_user
from ritma.billing.models import SubscriptionModel
from ritma.billing.verifier import EntitlementStatus, Store, VerifiedSubscription
from ritma.core.errors import ConflictError


async def claim_subscription(
    database: AsyncSession, *, user_id: UUID, store: Store, subscription: VerifiedSubscription
) -> None:
    """Save `subscription` for `user_id`, or raise `ConflictError` if another account owns it."""
    await lock_user(database, user_id)
    row = await save_subscription(database, store=store, subscription=subscription)
    if row.user_id not in (None, user_id):
        raise ConflictError(
            "purchase_owned_by_other_account", "That subscription belongs to another Ritma account."
        )
    row.user_id = user_id


async def save_subscription(
    database: AsyncSession, *, store: Store, subscription: VerifiedSubscription
) -> SubscriptionModel:
    """Store `subscription` unless a later report is stored, and return the locked row."""
    purchaser_id = await database.scalar(
        select(UserModel.id)
        .where(UserModel.id == subscription.purchaser_id)
        .with_for_update(read=True, key_share=True)
    )
    row = await lock_or_create_row(
        database, store, subscription.store_subscription_id, initial=subscription
    )
    is_latest = (subscription.purchased_at, subscription.reported_at) >= (
        row.purchased_at,
        row.reported_at,
    )
    if is_latest and not row.is_replaced:
        for column, value in get_state_values(subscription).items():
            setattr(row, column, value)
    # One store account can resubscribe from a second Ritma account, so the latest purchaser wins.
    if purchaser_id is not None and (is_latest or row.user_id is None):
        row.user_id = purchaser_id

    if subscription.replaced_subscription_id is not None:
        replaced_row = await lock_or_create_row(
            database, store, subscription.replaced_subscription_id, initial=subscription
        )
        mark_replaced(replaced_row, replaced_at=subscription.purchased_at)
        row.user_id = row.user_id or replaced_row.user_id
    return row


def mark_replaced(row: SubscriptionModel, *, replaced_at: datetime) -> None:
    row.is_replaced = True
    row.status = EntitlementStatus.EXPIRED
    row.expires_at = min(row.expires_at, replaced_at)
    row.will_renew = False


async def lock_or_create_row(
    database: AsyncSession, store: Store, subscription_id: str, *, initial: VerifiedSubscription
) -> SubscriptionModel:
    await database.execute(
        insert(SubscriptionModel)
        .values(store=store, store_subscription_id=subscription_id, **get_state_values(initial))
        .on_conflict_do_nothing()
    )
    return await database.get_one(
        SubscriptionModel, (store, subscription_id), with_for_update=True, populate_existing=True
    )


def get_state_values(subscription: VerifiedSubscription) -> dict[str, object]:
    return {
        "status": subscription.status,
        "term": subscription.term,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "is_revoked": subscription.is_revoked,
        "purchased_at": subscription.purchased_at,
        "reported_at": subscription.reported_at,
    }


async def detach_revoked_subscriptions(database: AsyncSession, user_id: UUID) -> None:
    """Keep refunds without their owner, so that a new account cannot replay a refunded receipt."""
    await database.execute(
        update(SubscriptionModel)
        .where(SubscriptionModel.user_id == user_id, SubscriptionModel.is_revoked)
        .values(user_id=None)
    )
