"""The API's side of an upload: store the source, then queue its job.

Each step has its own transaction, so no database connection is held while a file streams in.
"""

import errno
from collections.abc import AsyncIterable
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

import anyio
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from ritma.catalogue.models import ClassModel
from ritma.core.errors import ConflictError, NotFoundError, ServiceUnavailableError
from ritma.jobs.queue import JobQueue
from ritma.transcoding.duration import check_replacement_duration
from ritma.transcoding.ffmpeg import VideoError, probe_video
from ritma.transcoding.files import (
    SOURCE_FILE,
    build_deletion_request,
    delete_directory,
    get_upload_directory,
)
from ritma.transcoding.job import DISK_FULL_MESSAGE
from ritma.transcoding.models import UploadState, VideoUploadModel
from ritma.transcoding.tasks import TRANSCODE_TASK

QUEUE_OUTAGE_MESSAGE = "The file arrived, but processing couldn’t start. Try again in a moment."


class ClassDeletedError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("class_not_found", "That class has been deleted.")


async def lock_class(database: AsyncSession, class_id: int) -> ClassModel:
    item = await database.get(ClassModel, class_id, with_for_update={"key_share": True})
    if item is None:
        raise ClassDeletedError
    return item


async def discard_upload(database: AsyncSession, class_id: int) -> None:
    """Delete the class's unfinished upload, if any, which also cancels its job."""
    await lock_class(database, class_id)
    upload = await database.get(VideoUploadModel, class_id)
    if upload is not None:
        await database.execute(build_deletion_request(upload.video_key))
        await database.delete(upload)
        await database.flush()


async def write_chunks(path: Path, chunks: AsyncIterable[bytes]) -> None:
    try:
        await anyio.Path(path.parent).mkdir(parents=True)
        async with await anyio.open_file(path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)
    except OSError as error:
        if error.errno == errno.ENOSPC:
            raise VideoError(DISK_FULL_MESSAGE) from error
        raise


def start_next_attempt(upload: VideoUploadModel) -> None:
    upload.attempt += 1
    upload.state = UploadState.QUEUED
    upload.progress_percent = 0
    upload.error_message = None
    upload.updated_at = datetime.now(UTC)


@dataclass(frozen=True, kw_only=True)
class VideoUploader:
    session_factory: async_sessionmaker[AsyncSession]
    job_queue: JobQueue
    media_directory: Path

    async def receive_upload(self, class_id: int, chunks: AsyncIterable[bytes]) -> None:
        """Store `chunks` as the class's next video and queue its job, or raise `VideoError`."""
        upload = VideoUploadModel(class_id=class_id, video_key=uuid4().hex, attempt=0)
        upload_directory = get_upload_directory(self.media_directory, upload.video_key)
        async with self.session_factory.begin() as database:
            await lock_class(database, class_id)
            # Removes the partial file if this process is killed during the upload.
            await database.execute(build_deletion_request(upload.video_key))
        try:
            await write_chunks(upload_directory / SOURCE_FILE, chunks)
            source = await run_in_threadpool(probe_video, upload_directory / SOURCE_FILE)
            async with self.session_factory.begin() as database:
                item = await lock_class(database, class_id)
                check_replacement_duration(item, source.duration_seconds)
                await discard_upload(database, class_id)
                start_next_attempt(upload)
                database.add(upload)
        except Exception:
            await run_in_threadpool(delete_directory, upload_directory)
            raise
        await self.enqueue_attempt(upload)

    async def retry_upload(self, class_id: int) -> None:
        async with self.session_factory.begin() as database:
            upload = await database.get(VideoUploadModel, class_id, with_for_update=True)
            if upload is None or not upload.can_retry:
                raise ConflictError("nothing_to_retry", "There is no failed upload to try again.")
            start_next_attempt(upload)
        await self.enqueue_attempt(upload)

    async def enqueue_attempt(self, upload: VideoUploadModel) -> None:
        try:
            await self.job_queue.enqueue_job(
                TRANSCODE_TASK, video_key=upload.video_key, attempt=upload.attempt
            )
        except ServiceUnavailableError:
            async with self.session_factory.begin() as database:
                await database.execute(
                    update(VideoUploadModel)
                    .filter_by(video_key=upload.video_key, attempt=upload.attempt)
                    .values(state=UploadState.FAILED, error_message=QUEUE_OUTAGE_MESSAGE)
                )
