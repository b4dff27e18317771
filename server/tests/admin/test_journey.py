from urllib.parse import urljoin

from tests.admin.support import COACH_FIELDS, WORKOUT_FIELDS


def get_first_entry_url(client, playlist_url):
    lines = client.get(playlist_url).text.split()
    return urljoin(playlist_url, next(line for line in lines if not line.startswith("#")))


def test_editor_publishes_a_class_that_a_member_finds_and_streams(
    client, editor, member, class_video, run_video_jobs
):
    coach_id = editor.create_item(
        "coaches", **COACH_FIELDS, new_image_key=editor.upload_image(), status="published"
    )
    class_id = editor.create_item(
        "classes", **WORKOUT_FIELDS, coach_id=coach_id, chapters="0:00 Warm-up\r\n5:30 Flow"
    )
    editor.upload_video(class_id, class_video).raise_for_status()
    run_video_jobs()
    editor.edit_item("classes", class_id, status="published").raise_for_status()

    [item] = member.get("/classes", params={"q": "sunrise ines"}).json()["items"]
    detail = member.get(f"/classes/{item['id']}").json()
    assert (detail["durationMin"], detail["sizeMb"]) == (15, 1)
    assert detail["chapters"][1] == {"title": "Flow", "startSeconds": 330}
    segment_url = get_first_entry_url(client, get_first_entry_url(client, detail["streamUrl"]))
    urls = [segment_url, detail["videoUrl"], detail["previewUrl"], detail["thumbnailUrl"]]
    content_types = [client.get(url).headers["Content-Type"] for url in urls]
    assert content_types == ["video/mp2t", "video/mp4", "video/mp4", "image/webp"]
