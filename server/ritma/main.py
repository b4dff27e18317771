"""Production API entry point: `uvicorn --factory ritma.main:create_production_app`."""

from fastapi import FastAPI

from ritma.app import create_app
from ritma.core.database import check_database_or_exit
from ritma.jobs.celery_app import create_celery_app
from ritma.jobs.queue import CeleryJobQueue
from ritma.media.video_storage import create_video_storage
from ritma.services import Services
from ritma.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings.load_or_exit()
    check_database_or_exit(settings.database_url)
    services = Services(
        job_queue=CeleryJobQueue(create_celery_app(settings)),
        video_storage=create_video_storage(settings),
        identity_verifiers={},
        apple_token_client=None,
        purchase_verifiers={},
        notification_verifiers={},
        resolve_base_url=lambda _: settings.public_url,
    )
    return create_app(settings, services)
