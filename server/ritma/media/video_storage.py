"""A class's video files are stored in `<media_directory>/videos/<video_key>/`."""

from pathlib import Path
from typing import Protocol

from fastapi import Response
from fastapi.responses import FileResponse

from ritma.core.errors import NotFoundError

VIDEO_FILE = "video.mp4"
PREVIEW_FILE = "preview.mp4"
STREAM_FILE = "stream.m3u8"


def get_video_directory(media_directory: Path, video_key: str) -> Path:
    return media_directory / "videos" / video_key


class VideoStorage(Protocol):
    async def create_response(self, video_key: str, file_name: str) -> Response:
        """Return a response that serves the file and supports range requests."""
        ...


class VideoFileResponse(FileResponse):
    chunk_size = 256 * 1024


class FileVideoStorage:
    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory

    async def create_response(self, video_key: str, file_name: str) -> Response:
        path = get_video_directory(self.media_directory, video_key) / file_name
        if not path.is_file():
            raise NotFoundError("video_not_found", "That video is no longer available.")
        return VideoFileResponse(path, headers={"Cache-Control": "private, max-age=3600"})
