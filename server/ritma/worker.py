"""Production worker entry point: `celery --app ritma.worker worker`."""

from ritma.jobs.celery_app import create_celery_app
from ritma.settings import Settings

app = create_celery_app(Settings.load_or_exit())
