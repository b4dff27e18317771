from collections.abc import Collection
from datetime import timedelta

from celery import Celery

from ritma.jobs.cleanup import register_cleanup_task
from ritma.mail.tasks import register_mail_task
from ritma.settings import Settings
from ritma.transcoding.tasks import TRANSCODE_TASK, TRANSCODE_TIMEOUT, register_video_tasks

DEFAULT_QUEUE = "celery"
VIDEO_QUEUE = "video"
QUEUE_NAMES = (DEFAULT_QUEUE, VIDEO_QUEUE)
# Redis redelivers a task that stays unacknowledged this long. Each timeout exceeds its queue's
# longest task and retry delay, and a sign-in link must outlive that of the default queue.
VISIBILITY_TIMEOUTS = {
    DEFAULT_QUEUE: timedelta(minutes=2),
    VIDEO_QUEUE: TRANSCODE_TIMEOUT + timedelta(hours=1),
}


def build_redelivery_options(queue_names: Collection[str]) -> dict[str, str | int]:
    """Return the Redis transport options of a worker that consumes `queue_names`."""
    queue_name = VIDEO_QUEUE if VIDEO_QUEUE in queue_names else DEFAULT_QUEUE
    return {
        "visibility_timeout": int(VISIBILITY_TIMEOUTS[queue_name].total_seconds()),
        # A worker applies its own timeout to every task under these keys, so queues cannot share.
        "unacked_key": f"unacked:{queue_name}",
        "unacked_index_key": f"unacked_index:{queue_name}",
        "unacked_mutex_key": f"unacked_mutex:{queue_name}",
        # Checks for overdue tasks every 10 seconds. The defaults can add minutes to the timeout.
        "unacked_restore_throttle": 1,
        "unacked_mutex_expire": 10,
    }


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
    register_mail_task(celery, settings)
    register_cleanup_task(celery, settings)
    register_video_tasks(celery, settings)
    return celery
