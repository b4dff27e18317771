from datetime import timedelta

from celery import Celery
from sqlalchemy import delete, func

import ritma.models  # noqa: F401 (defines every subclass of ExpiringModel)
from ritma.core.database import ExpiringModel, create_task_engine
from ritma.settings import Settings

CLEANUP_TASK = "delete_expired_rows"
CLEANUP_INTERVAL = timedelta(hours=1)


def register_cleanup_task(celery: Celery, settings: Settings) -> None:
    @celery.task(name=CLEANUP_TASK, shared=False)
    def delete_expired_rows() -> None:
        with create_task_engine(settings.database_url).begin() as connection:
            for model in ExpiringModel.__subclasses__():
                connection.execute(delete(model).where(model.expires_at < func.now()))

    celery.add_periodic_task(CLEANUP_INTERVAL.total_seconds(), delete_expired_rows.s())
