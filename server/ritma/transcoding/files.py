"""Locations of uploaded sources, and delayed deletion of unused video files."""

from datetime import timedelta
from pathlib import Path
from shutil import rmtree

from sqlalchemy import Executable, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ritma.catalogue.models import ClassModel
from ritma.media.video_storage import get_video_directory
from ritma.media.video_urls import URL_LIFETIME_SECONDS
from ritma.transcoding.models import VideoDeletionModel, VideoUploadModel

# Replaced files must outlive every signed URL that refers to them.
RETENTION = timedelta(seconds=URL_LIFETIME_SECONDS) + timedelta(days=1)
SOURCE_FILE = "source"


def get_upload_directory(media_directory: Path, video_key: str) -> Path:
    return media_directory / "uploads" / video_key


def delete_directory(directory: Path) -> None:
    if directory.exists():
        rmtree(directory)


def build_deletion_request(video_key: str) -> Executable:
    """Return a statement that schedules the files of `video_key` for deletion after `RETENTION`."""
    values = {"delete_after": func.now() + RETENTION}
    return (
        insert(VideoDeletionModel)
        .values(video_key=video_key, **values)
        .on_conflict_do_update(index_elements=[VideoDeletionModel.video_key], set_=values)
    )


def delete_unused_videos(database: Session, media_directory: Path) -> None:
    due_keys = database.scalars(
        delete(VideoDeletionModel)
        .where(VideoDeletionModel.delete_after < func.now())
        .returning(VideoDeletionModel.video_key)
    )
    for video_key in due_keys.all():
        # A key moves from its upload to its class, so this order cannot miss a concurrent move.
        if database.scalar(select(exists().where(VideoUploadModel.video_key == video_key))):
            continue
        delete_directory(get_upload_directory(media_directory, video_key))
        if not database.scalar(select(exists().where(ClassModel.video_key == video_key))):
            delete_directory(get_video_directory(media_directory, video_key))
