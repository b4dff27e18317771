"""A class's video files are stored in `<media_directory>/videos/<video_key>/`."""

from pathlib import Path
from typing import Protocol

from fastapi import Response
from fastapi.responses import FileResponse

from ritma.core.errors import NotFoundError
from ritma.settings import Settings

VIDEO_FILE = "video.mp4"
PREVIEW_FILE = "preview.mp4"
STREAM_FILE = "stream.m3u8"
MEDIA_TYPES = {".mp4": "video/mp4", ".m3u8": "application/vnd.apple.mpegurl", ".ts": "video/mp2t"}
CACHE_HEADERS = {"Cache-Control": "private, max-age=3600"}


def get_video_directory(media_directory: Path, video_key: str) -> Path:
    return media_directory / "videos" / video_key


class VideoStorage(Protocol):
    async def create_response(self, video_key: str, file_name: str) -> Response:
        """Return a response that serves the file and supports range requests."""
        ...


class VideoFileResponse(FileResponse):
    # Larger chunks raise throughput, but each viewer keeps about four of them in memory.
    chunk_size = 128 * 1024


class FileVideoStorage:
    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory

    def find_file(self, video_key: str, file_name: str) -> Path:
        path = get_video_directory(self.media_directory, video_key) / file_name
        if path.suffix not in MEDIA_TYPES or not path.is_file():
            raise NotFoundError("video_not_found", "That video is no longer available.")
        return path

    async def create_response(self, video_key: str, file_name: str) -> Response:
        path = self.find_file(video_key, file_name)
        return VideoFileResponse(path, headers=CACHE_HEADERS, media_type=MEDIA_TYPES[path.suffix])


class NginxVideoStorage(FileVideoStorage):
    """Delegates the transfer to the internal nginx `location` with `X-Accel-Redirect`."""

    def __init__(self, media_directory: Path, location: str) -> None:
        super().__init__(media_directory)
        self.location = location.rstrip("/")

    async def create_response(self, video_key: str, file_name: str) -> Response:
        path = self.find_file(video_key, file_name)
        headers = CACHE_HEADERS | {"X-Accel-Redirect": f"{self.location}/{video_key}/{file_name}"}
        return Response(headers=headers, media_type=MEDIA_TYPES[path.suffix])


def create_video_storage(settings: Settings) -> VideoStorage:
    if settings.video_accel_location is None:
        return FileVideoStorage(settings.media_directory)
    return NginxVideoStorage(settings.media_directory, settings.video_accel_location)
