"""Production worker entry point: `celery --app ritma.worker worker`."""

from typing import Any

from celery.signals import celeryd_init, setup_logging

from ritma.core.logs import configure_logging
from ritma.jobs.celery_app import DEFAULT_QUEUE, build_redelivery_options, create_celery_app
from ritma.settings import Settings

settings = Settings.load_or_exit()
app = create_celery_app(settings)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)


@celeryd_init.connect
def configure_redelivery(*, options: dict[str, Any], **_: object) -> None:
    if settings.broker_url.startswith("redis"):
        queue_names = options["queues"] or [DEFAULT_QUEUE]
        app.conf.broker_transport_options = build_redelivery_options(queue_names)
