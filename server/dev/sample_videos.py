"""Builds full-length sample videos by repeating a short clip without re-encoding it."""

import asyncio
import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from itertools import count, islice
from math import ceil
from pathlib import Path
from typing import Any
from uuid import uuid4

import av
from av.container import InputContainer
from fastapi import Response

from dev.seed.content import ART_DIRECTORY
from ritma.media.video_storage import (
    PREVIEW_FILE,
    VIDEO_FILE,
    FileVideoStorage,
    get_video_directory,
)
from ritma.transcoding.encoding import PREVIEW_SECONDS

CLIP_PATHS = {path.stem: path for path in (ART_DIRECTORY / "clips").glob("*.mp4")}
SAMPLE_KEY_PATTERN = re.compile(rf"sample-(?P<clip>{'|'.join(CLIP_PATHS)})-(?P<minutes>\d\d)")


def build_sample_key(clip_name: str, duration_min: int) -> str:
    return f"sample-{clip_name}-{duration_min}"


@cache
def read_bytes_per_second(clip_path: Path) -> float:
    with av.open(clip_path) as clip:
        return clip.bit_rate / 8


def estimate_size_mb(clip_name: str, duration_min: int) -> int:
    return ceil(read_bytes_per_second(CLIP_PATHS[clip_name]) * duration_min * 60 / 1_000_000)


def loop_packets(clip: InputContainer) -> Iterator[av.Packet[Any]]:
    """Yield the clip's video packets endlessly, with increasing timestamps."""
    stream = clip.streams.video[0]
    for timestamp_offset in count(step=stream.duration or 1):
        clip.seek(0)
        for packet in clip.demux(stream):
            # The demuxer ends with an empty packet that has no timestamps.
            if packet.dts is None or packet.pts is None:
                break
            packet.dts += timestamp_offset
            packet.pts += timestamp_offset
            yield packet


def repeat_clip(clip_path: Path, output_path: Path, duration_seconds: int) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = output_path.with_name(f"{uuid4()}.part")
    with (
        av.open(clip_path) as clip,
        av.open(partial_path, "w", format="mp4", options={"movflags": "faststart"}) as output,
    ):
        input_stream = clip.streams.video[0]
        output_stream = output.add_stream_from_template(input_stream)
        frame_count = round(duration_seconds * (input_stream.average_rate or 0))
        for packet in islice(loop_packets(clip), frame_count):
            packet.stream = output_stream
            output.mux(packet)
    partial_path.replace(output_path)


class SampleVideoStorage(FileVideoStorage):
    """Builds a sample class's file on its first request."""

    def __init__(self, media_directory: Path) -> None:
        super().__init__(media_directory)
        self.build_locks: defaultdict[Path, asyncio.Lock] = defaultdict(asyncio.Lock)

    async def create_response(self, video_key: str, file_name: str) -> Response:
        sample = SAMPLE_KEY_PATTERN.fullmatch(video_key)
        if sample and file_name in (VIDEO_FILE, PREVIEW_FILE):
            path = get_video_directory(self.media_directory, video_key) / file_name
            seconds = int(sample["minutes"]) * 60 if file_name == VIDEO_FILE else PREVIEW_SECONDS
            async with self.build_locks[path]:
                if not path.exists():
                    await asyncio.to_thread(repeat_clip, CLIP_PATHS[sample["clip"]], path, seconds)
        return await super().create_response(video_key, file_name)
