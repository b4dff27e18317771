import logging
from typing import Protocol

from celery import Celery
from fastapi.concurrency import run_in_threadpool
from kombu.exceptions import OperationalError

from ritma.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    async def enqueue_job(self, task_name: str, **arguments: str | int) -> None: ...


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery

    async def enqueue_job(self, task_name: str, **arguments: str | int) -> None:
        try:
            # `kwargsrepr` replaces the arguments, which can hold tokens, in the worker's log.
            task = await run_in_threadpool(
                self.celery.send_task, task_name, kwargs=arguments, kwargsrepr="[redacted]"
            )
        except OperationalError as error:
            raise ServiceUnavailableError from error
        logger.info("Queued task %s[%s]", task_name, task.id)
