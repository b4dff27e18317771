from ritma.core.schemas import Schema
from ritma.transcoding.models import UploadState


class EditorSession(Schema):
    csrf_token: str


class StoredImage(Schema):
    image_key: str
    url: str


class VideoUpload(Schema):
    state: UploadState
    progress_percent: int
    error_message: str | None
    can_retry: bool


class CurrentVideo(Schema):
    key: str
    url: str
    cover_url: str | None
    duration_min: int
    size_mb: int
    publication_problem: str | None


class VideoStatus(Schema):
    video: CurrentVideo | None
    upload: VideoUpload | None
