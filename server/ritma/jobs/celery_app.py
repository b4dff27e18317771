from celery import Celery

from ritma.jobs.cleanup import register_cleanup_task
from ritma.mail.tasks import register_mail_task
from ritma.settings import Settings


def create_celery_app(settings: Settings) -> Celery:
    celery = Celery("ritma", broker=settings.broker_url)
    celery.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    register_mail_task(celery, settings)
    register_cleanup_task(celery, settings)
    return celery
