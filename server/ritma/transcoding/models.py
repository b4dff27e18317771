from datetime import UTC, datetime, timedelta
from enum import StrEnum

from sqlalchemy import ForeignKey, String, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from ritma.core.database import Base

STALL_TIMEOUT = timedelta(minutes=10)


class UploadState(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    FAILED = "failed"


class VideoUploadModel(Base):
    """A class's latest upload. The row is deleted when the upload becomes the class's video."""

    __tablename__ = "video_uploads"

    class_id: Mapped[int] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    video_key: Mapped[str] = mapped_column(String(64), unique=True)
    # A retry increments this, which cancels the job of the previous attempt.
    attempt: Mapped[int]
    state: Mapped[UploadState]
    progress_percent: Mapped[int]
    error_message: Mapped[str | None] = mapped_column(Text)
    updated_at: Mapped[datetime] = mapped_column(onupdate=func.now())

    @property
    def can_retry(self) -> bool:
        is_stalled = datetime.now(UTC) - self.updated_at > STALL_TIMEOUT
        return self.state == UploadState.FAILED or is_stalled


class VideoDeletionModel(Base):
    """Files that the cleanup task deletes after `delete_after`, unless they are in use."""

    __tablename__ = "video_deletions"

    video_key: Mapped[str] = mapped_column(String(64), primary_key=True)
    delete_after: Mapped[datetime]
