"""Video routes. They open no database connection."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from ritma.dependencies import AppServices, AppSettings
from ritma.media.video_storage import PREVIEW_FILE
from ritma.media.video_urls import verify_signature

router = APIRouter(prefix="/media", include_in_schema=False)

VideoKey = Annotated[str, Path(pattern=r"^[a-z0-9-]{1,64}$")]
FileName = Annotated[str, Path(pattern=r"^[a-z0-9_-]{1,64}\.[a-z0-9]{1,4}$")]


@router.api_route("/videos/{expires}/{signature}/{video_key}/{file_name}", methods=["GET", "HEAD"])
async def get_video_file(
    expires: int,
    signature: str,
    video_key: VideoKey,
    file_name: FileName,
    settings: AppSettings,
    services: AppServices,
) -> Response:
    verify_signature(settings, video_key=video_key, expires=expires, signature=signature)
    return await services.video_storage.create_response(video_key, file_name)


@router.api_route("/previews/{video_key}.mp4", methods=["GET", "HEAD"])
async def get_preview_file(video_key: VideoKey, services: AppServices) -> Response:
    return await services.video_storage.create_response(video_key, PREVIEW_FILE)
