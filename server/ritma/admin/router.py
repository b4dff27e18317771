"""JSON routes for the back office's scripts, mounted at /admin/api."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from starlette.requests import ClientDisconnect

from ritma.admin.authentication import get_csrf_token, require_editor
from ritma.admin.lookups import LookupKind, Option, search_options
from ritma.admin.schemas import CurrentVideo, EditorSession, StoredImage, VideoStatus, VideoUpload
from ritma.catalogue.models import ClassModel
from ritma.core.errors import BadRequestError
from ritma.core.schemas import ContentId
from ritma.dependencies import AppServices, AppSettings, Database
from ritma.media.images import ImageError, build_image_url, store_image
from ritma.media.video_storage import VIDEO_FILE
from ritma.media.video_urls import sign_video_directory_url
from ritma.transcoding.duration import find_duration_problem
from ritma.transcoding.ffmpeg import VideoError
from ritma.transcoding.models import VideoUploadModel
from ritma.transcoding.uploads import ClassDeletedError, VideoUploader, discard_upload

MAX_IMAGE_UPLOAD_MB = 25

router = APIRouter(dependencies=[Depends(require_editor)])


async def create_uploader(
    request: Request, settings: AppSettings, services: AppServices
) -> VideoUploader:
    return VideoUploader(
        session_factory=request.app.state.session_factory,
        job_queue=services.job_queue,
        media_directory=settings.media_directory,
    )


Uploader = Annotated[VideoUploader, Depends(create_uploader)]


@router.get("/session")
async def get_editor_session(request: Request) -> EditorSession:
    return EditorSession(csrf_token=get_csrf_token(request))


@router.get("/options/{kind}")
async def list_options(kind: LookupKind, database: Database, q: str = "") -> list[Option]:
    return await search_options(database, kind, q)


@router.post("/images")
async def upload_image(request: Request, settings: AppSettings) -> StoredImage:
    content = bytearray()
    async for chunk in request.stream():
        content += chunk
        if len(content) > MAX_IMAGE_UPLOAD_MB * 1_000_000:
            raise BadRequestError("invalid_image", f"That file is over {MAX_IMAGE_UPLOAD_MB} MB.")
    try:
        image_key = await run_in_threadpool(store_image, settings.media_directory, bytes(content))
    except ImageError as error:
        raise BadRequestError("invalid_image", str(error)) from None
    return StoredImage(image_key=image_key, url=build_image_url(image_key, "small"))


@router.get("/classes/{id}/video")
async def get_video_status(id: ContentId, database: Database, settings: AppSettings) -> VideoStatus:
    # The upload is read first. If its job finishes in between, the next poll corrects the result.
    upload = await database.get(VideoUploadModel, id)
    item = await database.get(ClassModel, id)
    if item is None:
        raise ClassDeletedError
    video = None
    if item.video_key is not None:
        directory_url = sign_video_directory_url(settings, base_url="", video_key=item.video_key)
        video = CurrentVideo(
            key=item.video_key,
            url=f"{directory_url}/{VIDEO_FILE}",
            cover_url=item.image_key and build_image_url(item.image_key, "large"),
            duration_min=item.duration_min,
            size_mb=item.size_mb,
            publication_problem=find_duration_problem(item, item.duration_min),
        )
    return VideoStatus(video=video, upload=upload and VideoUpload.model_validate(upload))


@router.put("/classes/{id}/upload", status_code=204)
async def upload_video(id: ContentId, request: Request, uploader: Uploader) -> None:
    """Stream the request's body, which is the file itself, to disk."""
    try:
        await uploader.receive_upload(id, request.stream())
    except VideoError as error:
        raise BadRequestError("invalid_video", str(error)) from None
    except ClientDisconnect:
        raise BadRequestError("upload_interrupted", "The upload was interrupted.") from None


@router.post("/classes/{id}/upload/retry", status_code=204)
async def retry_upload(id: ContentId, uploader: Uploader) -> None:
    await uploader.retry_upload(id)


@router.delete("/classes/{id}/upload", status_code=204)
async def delete_upload(id: ContentId, database: Database) -> None:
    await discard_upload(database, id)
