from datetime import UTC, datetime, timedelta

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select

from dev.mailbox import Mailbox
from ritma.accounts.models import EmailLinkModel
from ritma.jobs.celery_app import create_celery_app
from ritma.jobs.cleanup import CLEANUP_TASK
from ritma.mail.tasks import SEND_MAIL_TASK
from ritma.transcoding.tasks import TRANSCODE_TASK
from tests.support import find_free_port

MAIL = {"to": "hannah@example.com", "subject": "Hola", "text": "Text", "html": "<p>HTML</p>"}


class FlakyMailbox(Mailbox):
    remaining_failures = 0

    async def handle_DATA(self, *arguments):  # noqa: N802 (aiosmtpd's hook name)
        if self.remaining_failures:
            self.remaining_failures -= 1
            return "451 Try again later"
        return await super().handle_DATA(*arguments)


@pytest.fixture
def smtp_server():
    controller = Controller(FlakyMailbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def send_mail(settings, smtp_server, **overrides):
    settings = settings.model_copy(update={"smtp_port": smtp_server.port} | overrides)
    create_celery_app(settings).tasks[SEND_MAIL_TASK].apply(kwargs=MAIL)
    return [message.to for message in smtp_server.handler.messages]


def test_mail_task_delivers_over_smtp(settings, smtp_server):
    assert send_mail(settings, smtp_server) == ["hannah@example.com"]


def test_mail_task_retries_after_smtp_errors(settings, smtp_server):
    smtp_server.handler.remaining_failures = 2
    assert send_mail(settings, smtp_server) == ["hannah@example.com"]


def test_mail_task_sends_nothing_without_required_tls(settings, smtp_server):
    assert send_mail(settings, smtp_server, smtp_require_tls=True) == []


def test_cleanup_task_deletes_only_expired_rows(settings, database, content):
    for token_hash, hours in (("expired", -1), ("valid", 1)):
        expires_at = datetime.now(UTC) + timedelta(hours=hours)
        content.save_row(
            EmailLinkModel(token_hash=token_hash, email="a@b.c", expires_at=expires_at)
        )
    create_celery_app(settings).tasks[CLEANUP_TASK].apply().get()
    assert database.scalars(select(EmailLinkModel.token_hash)).all() == ["valid"]


def test_cleanup_task_is_scheduled(settings):
    schedule = create_celery_app(settings).conf.beat_schedule
    assert CLEANUP_TASK in [entry["task"] for entry in schedule.values()]


@pytest.mark.parametrize(("task", "queue"), [(TRANSCODE_TASK, "video"), (SEND_MAIL_TASK, "celery")])
def test_transcoding_and_mail_use_separate_queues(settings, task, queue):
    assert create_celery_app(settings).amqp.router.route({}, task)["queue"].name == queue
