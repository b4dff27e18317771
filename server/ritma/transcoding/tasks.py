from datetime import timedelta

from celery import Celery
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from ritma.core.database import create_task_engine
from ritma.settings import Settings
from ritma.transcoding.files import delete_unused_videos
from ritma.transcoding.job import TranscodeJob

TRANSCODE_TASK = "transcode_video"
TRANSCODE_TIMEOUT = timedelta(hours=6)
VIDEO_CLEANUP_TASK = "delete_unused_videos"
VIDEO_CLEANUP_INTERVAL = timedelta(hours=1)


def register_video_tasks(celery: Celery, settings: Settings) -> None:
    @celery.task(
        name=TRANSCODE_TASK,
        shared=False,
        soft_time_limit=int(TRANSCODE_TIMEOUT.total_seconds()),
        autoretry_for=(OperationalError,),
        retry_backoff=10,
        max_retries=6,
    )
    def transcode_video(*, video_key: str, attempt: int) -> None:
        TranscodeJob(
            engine=create_task_engine(settings.database_url),
            media_directory=settings.media_directory,
            video_key=video_key,
            attempt=attempt,
        ).process_upload()

    @celery.task(name=VIDEO_CLEANUP_TASK, shared=False)
    def clean_up_videos() -> None:
        with Session(create_task_engine(settings.database_url)) as database, database.begin():
            delete_unused_videos(database, settings.media_directory)

    celery.add_periodic_task(VIDEO_CLEANUP_INTERVAL.total_seconds(), clean_up_videos.s())
