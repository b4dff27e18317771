"""Production API entry point: `uvicorn --factory ritma.main:create_production_app`."""

import gc

import httpx2
from fastapi import FastAPI

from ritma.app import create_app
from ritma.billing.stores import create_store_verifiers
from ritma.core.database import check_database_or_exit
from ritma.identity.providers import create_apple_token_client, create_identity_verifiers
from ritma.jobs.celery_app import create_celery_app
from ritma.jobs.queue import CeleryJobQueue
from ritma.media.video_storage import create_video_storage
from ritma.services import Services
from ritma.settings import Settings

# A request makes at most three provider calls, and the app waits 10 seconds for the response.
PROVIDER_TIMEOUT_SECONDS = 3
GARBAGE_COLLECTION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Exempt the objects that startup created, and collect after many requests, not during each."""
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def create_production_app() -> FastAPI:
    settings = Settings.load_or_exit()
    check_database_or_exit(settings.database_url)
    http_client = httpx2.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS)
    store_verifiers = create_store_verifiers(settings, http_client)
    services = Services(
        job_queue=CeleryJobQueue(create_celery_app(settings)),
        video_storage=create_video_storage(settings),
        identity_verifiers=create_identity_verifiers(settings, http_client),
        apple_token_client=create_apple_token_client(settings, http_client),
        purchase_verifiers=store_verifiers,
        notification_verifiers=store_verifiers,
        resolve_base_url=lambda _: settings.public_url,
    )
    app = create_app(settings, services)
    tune_garbage_collector()
    return app
