from datetime import timedelta

import pytest
from sqlalchemy import update

from ritma.jobs.celery_app import create_celery_app
from ritma.media.video_urls import URL_LIFETIME_SECONDS
from ritma.transcoding.files import RETENTION, get_upload_directory
from ritma.transcoding.models import VideoDeletionModel
from ritma.transcoding.tasks import VIDEO_CLEANUP_TASK
from tests.admin.support import list_uploads


@pytest.fixture
def replace_video(editor, member, published_class, class_video, run_video_jobs):
    """Return a function that gives `published_class` a new video and returns its signed URL."""

    def upload_and_process():
        editor.upload_video(published_class.id, class_video).raise_for_status()
        run_video_jobs()
        return member.get(f"/classes/{published_class.id}").json()["videoUrl"]

    return upload_and_process


def run_cleanup_after(settings, database, elapsed_time):
    database.execute(
        update(VideoDeletionModel).values(
            delete_after=VideoDeletionModel.delete_after - elapsed_time
        )
    )
    create_celery_app(settings).tasks[VIDEO_CLEANUP_TASK].apply().get()


def test_redelivered_job_keeps_the_video(client, replace_video, run_video_jobs):
    video_url = replace_video()
    run_video_jobs()
    assert client.head(video_url).status_code == 200


def test_new_video_keeps_the_chosen_cover(published_class, replace_video, database):
    replace_video()
    database.refresh(published_class)
    assert published_class.image_key == "cover"


def test_source_is_deleted_after_processing(settings, replace_video):
    expected_uploads = list_uploads(settings)
    replace_video()
    assert list_uploads(settings) == expected_uploads


def test_replaced_video_outlives_its_signed_urls(client, settings, database, replace_video):
    old_url = replace_video()
    replace_video()
    run_cleanup_after(settings, database, timedelta(seconds=URL_LIFETIME_SECONDS))
    assert client.head(old_url).status_code == 200


def test_cleanup_deletes_only_the_replaced_video(client, settings, database, replace_video):
    urls = [replace_video(), replace_video()]
    run_cleanup_after(settings, database, RETENTION)
    assert [client.head(url).status_code for url in urls] == [404, 200]


def test_cleanup_deletes_the_source_that_a_killed_worker_left(
    settings, database, published_class, replace_video
):
    replace_video()
    database.refresh(published_class)
    upload_directory = get_upload_directory(settings.media_directory, published_class.video_key)
    upload_directory.mkdir()
    run_cleanup_after(settings, database, RETENTION)
    assert not upload_directory.exists()


def test_cleanup_keeps_the_source_of_an_unfinished_upload(
    settings, database, editor, draft_class, short_video
):
    editor.upload_video(draft_class.id, short_video).raise_for_status()
    expected_uploads = list_uploads(settings)
    run_cleanup_after(settings, database, RETENTION)
    assert list_uploads(settings) == expected_uploads
