import pytest

from ritma.accounts.email_links import LINK_LIFETIME_MINUTES
from ritma.jobs.celery_app import DEFAULT_QUEUE, QUEUE_NAMES, VIDEO_QUEUE, build_redelivery_options
from ritma.mail.tasks import MAX_RETRY_DELAY_SECONDS, SMTP_TIMEOUT_SECONDS
from ritma.transcoding.tasks import TRANSCODE_TIMEOUT

MAIL_OPTIONS = build_redelivery_options([DEFAULT_QUEUE])


def test_mail_is_redelivered_while_its_link_is_valid():
    assert MAIL_OPTIONS["visibility_timeout"] < LINK_LIFETIME_MINUTES * 60 / 2


def test_mail_is_not_redelivered_while_it_waits_for_a_retry():
    assert MAIL_OPTIONS["visibility_timeout"] > MAX_RETRY_DELAY_SECONDS + SMTP_TIMEOUT_SECONDS


@pytest.mark.parametrize("queue_names", [[VIDEO_QUEUE], QUEUE_NAMES])
def test_transcode_is_not_redelivered_while_it_can_still_run(queue_names):
    options = build_redelivery_options(queue_names)
    assert options["visibility_timeout"] > TRANSCODE_TIMEOUT.total_seconds()


def test_mail_worker_does_not_track_the_video_workers_tasks():
    video_options = build_redelivery_options([VIDEO_QUEUE])
    assert MAIL_OPTIONS["unacked_index_key"] != video_options["unacked_index_key"]
