import socket
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from ritma.core.errors import ServiceUnavailableError
from ritma.transcoding.models import STALL_TIMEOUT, VideoUploadModel
from tests.admin.support import list_uploads
from tests.media.support import create_clip, encode_image, run_ffmpeg


@pytest.fixture
def failed_upload(editor, draft_class, short_video, run_video_jobs, monkeypatch):
    """An upload for `draft_class` whose job could not find ffmpeg."""
    editor.upload_video(draft_class.id, short_video)
    with monkeypatch.context() as environment:
        environment.setenv("PATH", "")
        run_video_jobs()


def build_playlist(target):
    return f"#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n{target}\n#EXT-X-ENDLIST\n".encode()


@pytest.mark.parametrize("file", [b"", b"notes", encode_image()], ids=["empty", "text", "image"])
def test_file_that_is_not_a_video_is_refused(editor, draft_class, file):
    assert "isn’t a video" in editor.upload_video(draft_class.id, file).json()["message"]


def test_audio_file_is_refused(editor, draft_class, tmp_path):
    run_ffmpeg("-f", "lavfi", "-i", "sine=duration=2", tmp_path / "audio.mp4")
    response = editor.upload_video(draft_class.id, (tmp_path / "audio.mp4").read_bytes())
    assert "isn’t a video" in response.json()["message"]


def test_oversized_file_is_refused(client, editor, draft_class, settings):
    headers = {
        "X-CSRF-Token": editor.csrf_token,
        "Content-Length": str(settings.max_video_upload_mb * 1_000_000 + 1),
    }
    response = client.put(f"/admin/api/classes/{draft_class.id}/upload", headers=headers)
    assert response.status_code == 413


def test_refused_file_is_deleted(editor, draft_class, settings):
    expected_uploads = list_uploads(settings)
    editor.upload_video(draft_class.id, b"notes")
    assert list_uploads(settings) == expected_uploads


def test_playlist_cannot_refer_to_another_file(editor, draft_class, tmp_path):
    playlist = build_playlist(create_clip(tmp_path / "other.ts"))
    assert editor.upload_video(draft_class.id, playlist).status_code == 400


def test_playlist_cannot_make_ffmpeg_open_a_url(editor, draft_class):
    with socket.create_server(("127.0.0.1", 0)) as server:
        server.setblocking(False)
        playlist = build_playlist(f"http://127.0.0.1:{server.getsockname()[1]}/clip.ts")
        editor.upload_video(draft_class.id, playlist)
        with pytest.raises(BlockingIOError):
            server.accept()


def test_short_video_cannot_replace_a_published_one(editor, published_class, short_video):
    assert (
        "15 to 60 minutes" in editor.upload_video(published_class.id, short_video).json()["message"]
    )


def test_class_published_during_processing_keeps_its_valid_video(
    editor, content, short_video, run_video_jobs
):
    item = content.create_class(status="draft", video_key="original")
    editor.upload_video(item.id, short_video)
    editor.edit_item("classes", item.id, status="published").raise_for_status()
    run_video_jobs()
    status = editor.get_video_status(item.id)
    assert (status["video"]["key"], status["upload"]["state"]) == ("original", "failed")


def test_truncated_file_fails_and_leaves_the_current_video(
    editor, published_class, class_video, run_video_jobs
):
    editor.upload_video(published_class.id, class_video[: len(class_video) // 2])
    run_video_jobs()
    status = editor.get_video_status(published_class.id)
    assert "damaged" in status["upload"]["errorMessage"]
    assert status["video"]["key"] == "original"


@pytest.mark.usefixtures("failed_upload")
def test_failed_job_names_its_cause(editor, draft_class):
    assert "ffmpeg" in editor.get_video_status(draft_class.id)["upload"]["errorMessage"]


@pytest.mark.usefixtures("failed_upload")
def test_failed_job_can_be_retried(editor, draft_class, run_video_jobs):
    editor.call_api("POST", f"/classes/{draft_class.id}/upload/retry").raise_for_status()
    run_video_jobs()
    assert editor.get_video_status(draft_class.id)["video"] is not None


def test_broker_outage_keeps_the_upload_for_a_retry(editor, draft_class, short_video, job_queue):
    async def refuse_job(*_, **__):
        raise ServiceUnavailableError

    job_queue.enqueue_job = refuse_job
    editor.upload_video(draft_class.id, short_video)
    assert editor.get_video_status(draft_class.id)["upload"]["canRetry"]


@pytest.mark.parametrize(("age", "status_code"), [(timedelta(), 409), (STALL_TIMEOUT, 204)])
def test_job_can_be_retried_once_it_has_stalled(
    editor, draft_class, short_video, database, age, status_code
):
    editor.upload_video(draft_class.id, short_video)
    database.execute(update(VideoUploadModel).values(updated_at=datetime.now(UTC) - age))
    response = editor.call_api("POST", f"/classes/{draft_class.id}/upload/retry")
    assert response.status_code == status_code


def test_latest_upload_wins_in_any_job_order(
    editor, draft_class, short_video, class_video, job_queue, run_video_jobs
):
    editor.upload_video(draft_class.id, short_video)
    editor.upload_video(draft_class.id, class_video)
    job_queue.jobs.reverse()
    run_video_jobs()
    assert editor.get_video_status(draft_class.id)["video"]["durationMin"] == 15


def test_cancelled_upload_is_not_processed(editor, draft_class, short_video, run_video_jobs):
    editor.upload_video(draft_class.id, short_video)
    editor.call_api("DELETE", f"/classes/{draft_class.id}/upload")
    run_video_jobs()
    assert editor.get_video_status(draft_class.id) == {"video": None, "upload": None}
