from dataclasses import replace

import pytest

from ritma.media.video_storage import create_video_storage, get_video_directory


@pytest.fixture
def services(services, settings):
    nginx_settings = settings.model_copy(update={"video_accel_location": "/internal/videos/"})
    return replace(services, video_storage=create_video_storage(nginx_settings))


@pytest.fixture
def video_url(settings, content, member):
    video_directory = get_video_directory(settings.media_directory, "delegated")
    video_directory.mkdir(parents=True, exist_ok=True)
    (video_directory / "video.mp4").write_bytes(b"video")
    item = content.create_class(video_key="delegated")
    return member.get(f"/classes/{item.id}").json()["videoUrl"]


def test_signed_request_is_delegated_to_nginx(client, video_url):
    response = client.get(video_url)
    assert response.headers["X-Accel-Redirect"] == "/internal/videos/delegated/video.mp4"
    assert response.content == b""


def test_request_with_a_wrong_signature_is_not_delegated(client, video_url):
    response = client.get(video_url.replace("/delegated/", "0/delegated/"))
    assert (response.status_code, response.headers.get("X-Accel-Redirect")) == (403, None)
