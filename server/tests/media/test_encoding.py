import re

import av
import pytest

from ritma.transcoding.encoding import encode_video, select_renditions
from ritma.transcoding.ffmpeg import VideoError, probe_video, run_ffmpeg
from ritma.transcoding.job import JobCancelledError
from tests.media.support import create_clip


def encode_clip(source_path):
    output_directory = source_path.parent / "output"
    output_directory.mkdir()
    encode_video(source_path, output_directory, lambda percent: None)
    return output_directory


def read_frame_size(path):
    with av.open(path) as container:
        frame = next(container.decode(video=0))
        return frame.width, frame.height


@pytest.fixture(scope="module")
def full_hd_output(tmp_path_factory):
    source_path = tmp_path_factory.mktemp("full-hd") / "source.mp4"
    options = ("-metadata", "title=Private note")
    return encode_clip(create_clip(source_path, size="1920x1080", frame_rate=2, options=options))


def test_full_hd_source_gets_three_renditions(full_hd_output):
    resolutions = re.findall(r"RESOLUTION=(\w+)", (full_hd_output / "stream.m3u8").read_text())
    assert resolutions == ["640x360", "1280x720", "1920x1080"]


def test_download_is_the_720p_rendition(full_hd_output):
    assert read_frame_size(full_hd_output / "video.mp4") == (1280, 720)


@pytest.mark.parametrize("file_name", ["video.mp4", "preview.mp4"])
def test_mp4_keeps_the_audio(full_hd_output, file_name):
    assert probe_video(full_hd_output / file_name).has_audio


def test_mp4_index_precedes_its_media_data(full_hd_output):
    content = (full_hd_output / "video.mp4").read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_source_metadata_is_removed(full_hd_output):
    assert not any(b"Private note" in path.read_bytes() for path in full_hd_output.iterdir())


@pytest.mark.parametrize(
    ("source_edge", "expected_edges"), [(181, [180]), (480, [360]), (2160, [360, 720, 1080])]
)
def test_renditions_never_upscale(source_edge, expected_edges):
    assert [item.short_edge_pixels for item in select_renditions(source_edge)] == expected_edges


def test_preview_lasts_30_seconds(tmp_path):
    output = encode_clip(
        create_clip(tmp_path / "source.mp4", seconds=50, size="64x36", has_audio=False)
    )
    assert probe_video(output / "preview.mp4").duration_seconds == pytest.approx(30, abs=0.5)


def test_silent_matroska_with_odd_dimensions_is_encoded(tmp_path):
    output = encode_clip(create_clip(tmp_path / "source.mkv", size="321x181", has_audio=False))
    assert read_frame_size(output / "video.mp4") == (320, 180)


def test_rotated_phone_recording_is_made_upright(tmp_path):
    with (
        av.open(create_clip(tmp_path / "source.mp4", has_audio=False)) as source,
        av.open(tmp_path / "rotated.mov", "w") as rotated,
    ):
        stream = rotated.add_stream("libx264", rate=10, width=320, height=180)
        stream.set_display_rotation(90)
        for frame in [*source.decode(video=0), None]:
            rotated.mux(stream.encode(frame))
    assert read_frame_size(encode_clip(tmp_path / "rotated.mov") / "video.mp4") == (180, 320)


def test_hdr_recording_is_converted_to_standard_range(tmp_path):
    options = (
        "-color_trc",
        "arib-std-b67",
        "-color_primaries",
        "bt2020",
        "-colorspace",
        "bt2020nc",
    )
    source_path = create_clip(tmp_path / "source.mov", options=options)
    output_path = encode_clip(source_path) / "video.mp4"
    assert (probe_video(source_path).is_hdr, probe_video(output_path).is_hdr) == (True, False)


def test_progress_approaches_100_percent(tmp_path):
    percentages = []
    encode_video(create_clip(tmp_path / "source.mp4"), tmp_path, percentages.append)
    assert 80 <= percentages[-1] <= 99


def test_concat_script_cannot_read_a_neighbouring_file(tmp_path):
    create_clip(tmp_path / "other.mp4")
    (tmp_path / "source").write_text("ffconcat version 1.0\nfile other.mp4\nduration 3\n")
    with pytest.raises(VideoError, match="isn’t a video"):
        encode_clip(tmp_path / "source")


def test_low_frame_rate_recording_with_sound_keeps_its_picture(tmp_path):
    source_path = create_clip(tmp_path / "source.mp4", seconds=30, size="640x360", frame_rate=1)
    assert read_frame_size(encode_clip(source_path) / "video.mp4") == (640, 360)


def test_exception_in_the_progress_callback_stops_ffmpeg(tmp_path):
    def cancel_job(_):
        raise JobCancelledError

    endless_job = ["-f", "lavfi", "-i", "testsrc", "-f", "null", "-"]
    with pytest.raises(JobCancelledError):
        run_ffmpeg(endless_job, working_directory=tmp_path, on_progress=cancel_job)
