"""Production worker entry point: `celery --app ritma.worker worker`."""

from celery.signals import setup_logging

from ritma.core.logs import configure_logging
from ritma.jobs.celery_app import create_celery_app
from ritma.settings import Settings

settings = Settings.load_or_exit()
app = create_celery_app(settings)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)
