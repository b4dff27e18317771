"""Encodes a source video into an HLS ladder, an MP4, a preview and a cover."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from pathlib import Path

from ritma.media.video_storage import PREVIEW_FILE, STREAM_FILE, VIDEO_FILE
from ritma.transcoding.ffmpeg import (
    UNTRUSTED_INPUT_OPTIONS,
    VideoError,
    VideoProperties,
    probe_video,
    run_ffmpeg,
)

KEYFRAME_INTERVAL_SECONDS = 2
SEGMENT_SECONDS = 6
PREVIEW_SECONDS = 30
MAX_MISSING_SECONDS = 2
MAX_DOWNLOAD_EDGE_PIXELS = 720
TONE_MAPPING_FILTER = (
    "zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv"
)
COPY_TO_MP4_OPTIONS = ("-c", "copy", "-movflags", "+faststart")


@dataclass(frozen=True)
class Rendition:
    short_edge_pixels: int
    max_kilobit_rate: int

    @property
    def name(self) -> str:
        return f"{self.short_edge_pixels}p"


@dataclass(frozen=True)
class EncodedVideo:
    duration_seconds: float
    size_bytes: int
    cover_image: bytes


LADDER = (Rendition(360, 800), Rendition(720, 2800), Rendition(1080, 5000))


def select_renditions(source_edge_pixels: int) -> list[Rendition]:
    """Return the renditions that need no upscaling, or one at the size of a smaller source."""
    renditions = [item for item in LADDER if item.short_edge_pixels <= source_edge_pixels]
    return renditions or [replace(LADDER[0], short_edge_pixels=source_edge_pixels // 2 * 2)]


def build_filter_graph(renditions: list[Rendition], *, is_hdr: bool) -> str:
    """Return a graph with one output per rendition, labelled with the rendition's name."""
    filters = [TONE_MAPPING_FILTER] if is_hdr else []
    filters += ["format=yuv420p", f"split={len(renditions)}"]
    branch_labels = "".join(f"[source{rendition.name}]" for rendition in renditions)
    chains = [f"[0:V:0]{','.join(filters)}{branch_labels}"]
    for rendition in renditions:
        edge = rendition.short_edge_pixels
        size = f"w='round({edge}*max(dar,1)/2)*2':h='round({edge}/min(dar,1)/2)*2'"
        chains.append(f"[source{rendition.name}]scale={size},setsar=1[{rendition.name}]")
    return ";".join(chains)


def build_ladder_arguments(source_path: Path, source: VideoProperties) -> list[str]:
    renditions = select_renditions(source.short_edge_pixels)
    arguments = [
        *(*UNTRUSTED_INPUT_OPTIONS, "-i", str(source_path.absolute())),
        *("-filter_complex", build_filter_graph(renditions, is_hdr=source.is_hdr)),
    ]
    variants = []
    for index, rendition in enumerate(renditions):
        arguments += ["-map", f"[{rendition.name}]"]
        arguments += [f"-maxrate:v:{index}", f"{rendition.max_kilobit_rate}k"]
        arguments += [f"-bufsize:v:{index}", f"{rendition.max_kilobit_rate * 2}k"]
        streams = f"v:{index}"
        if source.has_audio:
            arguments += ["-map", "0:a:0"]
            streams += f",a:{index}"
        variants.append(f"{streams},name:{rendition.name}")
    return [
        *arguments,
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "22", "-fpsmax", "30"),
        *("-force_key_frames", f"expr:gte(t,n_forced*{KEYFRAME_INTERVAL_SECONDS})"),
        *("-c:a", "aac", "-b:a", "128k", "-ac", "2", "-map_metadata", "-1"),
        # Waits for the video encoder, which lags far behind the audio at low frame rates.
        *("-max_interleave_delta", "0"),
        *("-f", "hls", "-hls_time", str(SEGMENT_SECONDS), "-hls_playlist_type", "vod"),
        *("-hls_flags", "independent_segments", "-hls_segment_filename", "%v-%04d.ts"),
        *("-master_pl_name", STREAM_FILE, "-var_stream_map", " ".join(variants), "%v.m3u8"),
    ]


def compute_preview_start(duration_seconds: float) -> int:
    """Return the time of a keyframe about a quarter into the video, after the introduction."""
    start_seconds = int(max(0, duration_seconds - PREVIEW_SECONDS) / 4)
    return start_seconds - start_seconds % KEYFRAME_INTERVAL_SECONDS


def extract_frame(directory: Path, time_seconds: float) -> bytes:
    frame_path = directory / "frame.png"
    run_ffmpeg(
        ["-ss", str(time_seconds), "-i", VIDEO_FILE, "-frames:v", "1", frame_path.name],
        working_directory=directory,
    )
    frame = frame_path.read_bytes()
    frame_path.unlink()
    return frame


def write_download(directory: Path, source: VideoProperties) -> None:
    rendition = select_renditions(min(source.short_edge_pixels, MAX_DOWNLOAD_EDGE_PIXELS))[-1]
    run_ffmpeg(
        ["-i", f"{rendition.name}.m3u8", *COPY_TO_MP4_OPTIONS, VIDEO_FILE],
        working_directory=directory,
    )


def write_preview(directory: Path, duration_seconds: float) -> None:
    time_range = ("-ss", str(compute_preview_start(duration_seconds)), "-t", str(PREVIEW_SECONDS))
    run_ffmpeg(
        [*time_range, "-i", VIDEO_FILE, *COPY_TO_MP4_OPTIONS, PREVIEW_FILE],
        working_directory=directory,
    )


def encode_video(
    source_path: Path, output_directory: Path, on_progress: Callable[[int], None]
) -> EncodedVideo:
    """Write a class's files to `output_directory`. `on_progress` receives a percentage."""
    source = probe_video(source_path)
    run_ffmpeg(
        build_ladder_arguments(source_path, source),
        working_directory=output_directory,
        on_progress=lambda time: on_progress(min(99, int(100 * time / source.duration_seconds))),
    )
    write_download(output_directory, source)
    duration_seconds = probe_video(output_directory / VIDEO_FILE).duration_seconds
    if duration_seconds < source.duration_seconds - MAX_MISSING_SECONDS:
        raise VideoError("That file is damaged: its end is missing. Export it and upload it again.")
    write_preview(output_directory, duration_seconds)
    return EncodedVideo(
        duration_seconds=source.duration_seconds,
        size_bytes=(output_directory / VIDEO_FILE).stat().st_size,
        cover_image=extract_frame(output_directory, duration_seconds // 4),
    )
