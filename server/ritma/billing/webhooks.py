"""Routes that the stores call. Both stores redeliver a notification after an error status."""

from fastapi import APIRouter

from ritma.accounts.dependencies import Credentials
from ritma.billing.errors import WebhookNotConfiguredError
from ritma.billing.schemas import AppStoreWebhook, PubSubPush
from ritma.billing.subscriptions import save_subscription
from ritma.billing.verifier import Store
from ritma.dependencies import AppServices, SessionFactory
from ritma.services import Services

APP_STORE_WEBHOOK_PATH = "/billing/webhooks/apple"
GOOGLE_PLAY_WEBHOOK_PATH = "/billing/webhooks/google"

router = APIRouter(include_in_schema=False)


@router.post(APP_STORE_WEBHOOK_PATH, status_code=204)
async def receive_app_store_notification(
    body: AppStoreWebhook, session_factory: SessionFactory, services: AppServices
) -> None:
    await process_notification(
        session_factory, services, store=Store.APPLE, payload=body.signed_payload
    )


@router.post(GOOGLE_PLAY_WEBHOOK_PATH, status_code=204)
async def receive_google_play_notification(
    body: PubSubPush,
    credentials: Credentials,
    session_factory: SessionFactory,
    services: AppServices,
) -> None:
    await process_notification(
        session_factory,
        services,
        store=Store.GOOGLE,
        payload=body.message.data,
        bearer_token=credentials.credentials if credentials else None,
    )


async def process_notification(
    session_factory: SessionFactory,
    services: Services,
    *,
    store: Store,
    payload: str,
    bearer_token: str | None = None,
) -> None:
    verifier = services.notification_verifiers.get(store)
    if verifier is None:
        raise WebhookNotConfiguredError
    subscription = await verifier.verify_notification(payload, bearer_token=bearer_token)
    if subscription is None:
        return
    async with session_factory.begin() as database:
        row = await save_subscription(database, store=store, subscription=subscription)
    # An unclaimed purchase stays unacknowledged, so the store refunds it if nobody claims it.
    if row.user_id is not None and subscription.acknowledge_purchase is not None:
        await subscription.acknowledge_purchase()
