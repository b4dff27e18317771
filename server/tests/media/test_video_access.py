import pytest

from ritma.media import video_urls
from ritma.media.video_storage import get_video_directory


@pytest.fixture
def class_path(settings, content):
    for video_key in ("first", "second"):
        video_directory = get_video_directory(settings.media_directory, video_key)
        video_directory.mkdir(parents=True, exist_ok=True)
        (video_directory / "video.mp4").write_bytes(b"0123456789")
        (video_directory / "preview.mp4").write_bytes(b"preview")
    return f"/classes/{content.create_class(video_key='first', has_stream=True).id}"


@pytest.fixture
def video_url(member, class_path):
    return member.get(class_path).json()["videoUrl"]


@pytest.mark.parametrize("status", ["trial", "active", "grace"])
def test_entitled_user_gets_the_video(client, visitor, class_path, status):
    visitor.set_entitlement(status)
    assert client.get(visitor.get(class_path).json()["videoUrl"]).content == b"0123456789"


def test_visitor_gets_no_video_urls(visitor, class_path):
    detail = visitor.get(class_path).json()
    assert (detail["videoUrl"], detail["streamUrl"]) == (None, None)


def test_expired_member_gets_no_video_url(member, class_path):
    member.set_entitlement("expired")
    assert member.get(class_path).json()["videoUrl"] is None


def test_visitor_gets_the_preview(client, visitor, class_path):
    assert client.get(visitor.get(class_path).json()["previewUrl"]).content == b"preview"


def test_range_request_returns_partial_content(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=2-4"})
    assert (response.status_code, response.content) == (206, b"234")


@pytest.mark.parametrize("header", ["bytes=50-", "bytes=x-y"])
def test_invalid_range_is_refused(client, video_url, header):
    assert client.get(video_url, headers={"Range": header}).is_client_error


def test_head_reports_the_size(client, video_url):
    assert client.head(video_url).headers["Content-Length"] == "10"


def test_signature_covers_only_its_own_video(client, video_url):
    assert client.get(video_url.replace("/first/", "/second/")).status_code == 403


def test_expired_url_is_forbidden(client, member, class_path, monkeypatch):
    monkeypatch.setattr(video_urls, "URL_LIFETIME_SECONDS", -1)
    assert client.get(member.get(class_path).json()["videoUrl"]).status_code == 403


@pytest.mark.parametrize(
    "path",
    [
        "/media/videos/first/video.mp4",
        "/media/images/..%2Fvideos/first/video.mp4",
        "/media/previews/first%2Fvideo.mp4",
    ],
)
def test_video_has_no_unsigned_route(client, class_path, path):
    assert client.get(path).is_client_error
