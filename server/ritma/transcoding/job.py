"""The worker's side of an upload: encode it, then make it the class's video."""

import logging
from contextlib import suppress
from dataclasses import dataclass
from math import ceil
from pathlib import Path
from shutil import disk_usage
from uuid import uuid4

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import ColumnElement, Engine, and_, delete, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from ritma.catalogue.models import ClassModel
from ritma.media.images import store_image
from ritma.media.video_storage import get_video_directory
from ritma.transcoding.duration import check_replacement_duration, round_to_minutes
from ritma.transcoding.encoding import EncodedVideo, encode_video
from ritma.transcoding.ffmpeg import FfmpegError, VideoError
from ritma.transcoding.files import (
    SOURCE_FILE,
    build_deletion_request,
    delete_directory,
    get_upload_directory,
)
from ritma.transcoding.models import UploadState, VideoUploadModel

logger = logging.getLogger(__name__)

MIN_FREE_BYTES = 50_000_000
DISK_FULL_MESSAGE = "The server has run out of disk space. Try again once some has been freed."


class JobCancelledError(Exception):
    """The job's upload was replaced, retried, completed or deleted."""


@dataclass(frozen=True, kw_only=True)
class TranscodeJob:
    engine: Engine
    media_directory: Path
    video_key: str
    attempt: int

    def process_upload(self) -> None:
        upload_directory = get_upload_directory(self.media_directory, self.video_key)
        # The name is unique because the broker can deliver one job to two workers.
        output_directory = upload_directory / f"output-{uuid4()}"
        try:
            class_id = self.update_upload(state=UploadState.PROCESSING)
            output_directory.mkdir()
            video = encode_video(
                upload_directory / SOURCE_FILE, output_directory, self.report_progress
            )
            self.activate_video(class_id, video, output_directory)
        except JobCancelledError:
            logger.info("Cancelled attempt %d of video %s", self.attempt, self.video_key)
        except Exception as error:
            logger.exception("Attempt %d of video %s failed", self.attempt, self.video_key)
            self.record_failure(error)
        else:
            delete_directory(upload_directory)
        finally:
            delete_directory(output_directory)

    def is_current_attempt(self) -> ColumnElement[bool]:
        return and_(
            VideoUploadModel.video_key == self.video_key, VideoUploadModel.attempt == self.attempt
        )

    def update_upload(self, **values: object) -> int:
        """Update the upload and return its class id, or raise `JobCancelledError`."""
        statement = update(VideoUploadModel).where(self.is_current_attempt()).values(values)
        with self.engine.begin() as connection:
            class_id = connection.scalar(statement.returning(VideoUploadModel.class_id))
        if class_id is None:
            raise JobCancelledError
        return class_id

    def report_progress(self, percent: int) -> None:
        # A database restart must not discard hours of encoding.
        with suppress(OperationalError):
            self.update_upload(progress_percent=percent)

    def move_output(self, output_directory: Path) -> None:
        video_directory = get_video_directory(self.media_directory, self.video_key)
        video_directory.parent.mkdir(exist_ok=True)
        # An earlier attempt can have moved its files and then failed to commit.
        delete_directory(video_directory)
        output_directory.rename(video_directory)

    def activate_video(self, class_id: int, video: EncodedVideo, output_directory: Path) -> None:
        with Session(self.engine) as database, database.begin():
            item = database.get(ClassModel, class_id, with_for_update={"key_share": True})
            statement = delete(VideoUploadModel).where(self.is_current_attempt())
            if item is None or not database.scalar(statement.returning(VideoUploadModel.class_id)):
                raise JobCancelledError
            check_replacement_duration(item, video.duration_seconds)
            self.move_output(output_directory)

            # Removes the source if this process is killed right after the commit.
            database.execute(build_deletion_request(self.video_key))
            if item.video_key is not None:
                database.execute(build_deletion_request(item.video_key))
            item.video_key = self.video_key
            item.has_stream = True
            item.duration_min = round_to_minutes(video.duration_seconds)
            item.size_mb = ceil(video.size_bytes / 1_000_000)
            item.image_key = item.image_key or store_image(self.media_directory, video.cover_image)

    def record_failure(self, error: Exception) -> None:
        with suppress(JobCancelledError):
            self.update_upload(state=UploadState.FAILED, error_message=self.describe_error(error))

    def describe_error(self, error: Exception) -> str:
        if isinstance(error, VideoError):
            return str(error)
        if disk_usage(self.media_directory).free < MIN_FREE_BYTES:
            return DISK_FULL_MESSAGE
        if isinstance(error, SoftTimeLimitExceeded):
            return "Processing took too long and was stopped. Try again, or upload a smaller file."
        if isinstance(error, FfmpegError):
            return (
                "Processing stopped part-way, so the file may be damaged. "
                "Try again, or export it and upload it again."
            )
        return "Something went wrong on the server. Try again."
