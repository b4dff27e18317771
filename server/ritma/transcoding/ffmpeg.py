"""Runs the system's ffprobe and ffmpeg."""

import json
import logging
import subprocess
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from shutil import which
from tempfile import TemporaryFile

logger = logging.getLogger(__name__)

PROBE_TIMEOUT_SECONDS = 60
MIN_SOURCE_SECONDS = 1
MAX_LOGGED_CHARACTERS = 2000
HDR_TRANSFER_FUNCTIONS = ("smpte2084", "arib-std-b67")
# Only self-contained formats. A playlist format (HLS, DASH, concat) can name other files or URLs.
UNTRUSTED_INPUT_OPTIONS = ("-protocol_whitelist", "file", "-format_whitelist", "mov,matroska")

NOT_A_VIDEO_MESSAGE = (
    "That file is damaged or isn’t a video. Upload an MP4, MOV, MKV or WebM recording."
)


class VideoError(Exception):
    """A failure whose message is written for the editor."""


class FfmpegError(Exception):
    """ffmpeg exited with a non-zero status."""


@dataclass(frozen=True, kw_only=True)
class VideoProperties:
    duration_seconds: float
    short_edge_pixels: int
    has_audio: bool
    is_hdr: bool


def find_executable(name: str) -> str:
    path = which(name)
    if path is None:
        raise VideoError("This server can’t process videos because ffmpeg isn’t installed.")
    return path


def probe_video(path: Path) -> VideoProperties:
    """Read the headers of the untrusted file at `path`, or raise `VideoError`."""
    command = [
        *(find_executable("ffprobe"), "-show_format", "-show_streams", "-of", "json"),
        *(*UNTRUSTED_INPUT_OPTIONS, "-i", str(path.absolute())),
    ]
    try:
        result = subprocess.run(
            command, capture_output=True, check=True, timeout=PROBE_TIMEOUT_SECONDS
        )
    except subprocess.SubprocessError:
        raise VideoError(NOT_A_VIDEO_MESSAGE) from None
    report = json.loads(result.stdout)
    video_streams = [
        stream
        for stream in report["streams"]
        if stream.get("codec_type") == "video"
        and stream.get("width")
        and not stream["disposition"]["attached_pic"]
    ]
    duration_seconds = float(report["format"].get("duration", 0))
    if not video_streams or duration_seconds < MIN_SOURCE_SECONDS:
        raise VideoError(NOT_A_VIDEO_MESSAGE)
    video_stream = video_streams[0]
    return VideoProperties(
        duration_seconds=duration_seconds,
        short_edge_pixels=min(video_stream["width"], video_stream["height"]),
        has_audio=any(stream.get("codec_type") == "audio" for stream in report["streams"]),
        is_hdr=video_stream.get("color_transfer") in HDR_TRANSFER_FUNCTIONS,
    )


def run_ffmpeg(
    arguments: Sequence[str],
    *,
    working_directory: Path,
    on_progress: Callable[[float], None] = lambda _: None,
) -> None:
    """Run ffmpeg and call `on_progress` with the seconds of output written so far.

    An exception in `on_progress` kills the process.
    """
    command = [
        *(find_executable("ffmpeg"), "-nostdin", "-xerror", "-loglevel", "error"),
        *("-progress", "pipe:1", "-stats_period", "1", *arguments),
    ]
    with (
        TemporaryFile("w+", errors="replace") as error_log,
        subprocess.Popen(
            command, cwd=working_directory, stdout=subprocess.PIPE, stderr=error_log, text=True
        ) as process,
    ):
        try:
            for line in process.stdout or ():
                name, _, value = line.strip().partition("=")
                if name == "out_time_us" and value.isdigit():
                    on_progress(int(value) / 1_000_000)
            exit_status = process.wait()
        finally:
            process.kill()
        if exit_status != 0:
            error_log.seek(0)
            error_output = error_log.read()[-MAX_LOGGED_CHARACTERS:]
            logger.warning("ffmpeg exited with status %d: %s", exit_status, error_output)
            raise FfmpegError(exit_status)
