from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import mailbox, routes
from dev.fake_identity import FakeIdentityVerifier
from dev.fake_store import FakePurchaseVerifier
from dev.sample_videos import SampleVideoStorage
from dev.settings import DevSettings
from ritma.app import create_app
from ritma.billing.verifier import Store
from ritma.identity.verifier import Provider
from ritma.jobs.celery_app import create_celery_app
from ritma.jobs.queue import CeleryJobQueue
from ritma.services import Services
from ritma.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_services(settings: Settings) -> Services:
    return Services(
        job_queue=CeleryJobQueue(create_celery_app(settings)),
        video_storage=SampleVideoStorage(settings.media_directory),
        identity_verifiers=dict.fromkeys(Provider, FakeIdentityVerifier()),
        apple_token_client=None,
        purchase_verifiers=dict.fromkeys(Store, FakePurchaseVerifier()),
        notification_verifiers={},
        resolve_base_url=lambda connection: f"http://{connection.url.netloc}",
    )


def create_app_from_environment() -> FastAPI:
    settings = DevSettings.load_or_exit()
    app = create_app(settings, create_dev_services(settings))
    app.include_router(routes.router, prefix="/dev")
    app.include_router(mailbox.create_mailbox_router(settings), prefix="/dev")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
