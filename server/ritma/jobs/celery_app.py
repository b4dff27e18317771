from datetime import timedelta

from celery import Celery

from ritma.jobs.cleanup import register_cleanup_task
from ritma.mail.tasks import register_mail_task
from ritma.settings import Settings
from ritma.transcoding.tasks import TRANSCODE_TASK, TRANSCODE_TIMEOUT, register_video_tasks

DEFAULT_QUEUE = "celery"
VIDEO_QUEUE = "video"
QUEUE_NAMES = (DEFAULT_QUEUE, VIDEO_QUEUE)
# Redis redelivers a task that stays unacknowledged this long, so it must exceed the longest task.
VISIBILITY_TIMEOUT = TRANSCODE_TIMEOUT + timedelta(hours=1)


def create_celery_app(settings: Settings) -> Celery:
    celery = Celery("ritma", broker=settings.broker_url)
    celery.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        task_default_queue=DEFAULT_QUEUE,
        task_routes={TRANSCODE_TASK: {"queue": VIDEO_QUEUE}},
        broker_connection_max_retries=None,
    )
    if settings.broker_url.startswith("redis"):
        celery.conf.broker_transport_options = {
            "visibility_timeout": int(VISIBILITY_TIMEOUT.total_seconds())
        }
    register_mail_task(celery, settings)
    register_cleanup_task(celery, settings)
    register_video_tasks(celery, settings)
    return celery
