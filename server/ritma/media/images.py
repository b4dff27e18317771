"""Content-addressed WebP images in two sizes."""

import hashlib
from io import BytesIO
from pathlib import Path
from typing import Literal

from fastapi import FastAPI, Response
from fastapi.staticfiles import StaticFiles
from PIL import Image, ImageOps
from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import InstrumentedAttribute
from starlette.types import Scope

ImageSize = Literal["large", "small"]

IMAGES_URL_PATH = "/media/images"
MAX_EDGE_PIXELS: dict[ImageSize, int] = {"large": 1600, "small": 540}


class ImmutableFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def ensure_images_directory(media_directory: Path) -> Path:
    images_directory = media_directory / "images"
    images_directory.mkdir(parents=True, exist_ok=True)
    return images_directory


def mount_images(app: FastAPI, media_directory: Path) -> None:
    app.mount(IMAGES_URL_PATH, ImmutableFiles(directory=ensure_images_directory(media_directory)))


def store_image(media_directory: Path, content: bytes) -> str:
    """Write each size of `content`, oriented and without metadata, and return its image key."""
    image_key = hashlib.sha256(content).hexdigest()[:24]
    images_directory = ensure_images_directory(media_directory)
    for size, max_edge in MAX_EDGE_PIXELS.items():
        output_path = images_directory / f"{image_key}-{size}.webp"
        if not output_path.exists():
            image = ImageOps.exif_transpose(Image.open(BytesIO(content))).convert("RGB")
            image.thumbnail((max_edge, max_edge))
            image.save(output_path, quality=85, method=2)
    return image_key


def select_image_url(
    base_url: str, image_key: InstrumentedAttribute[str | None], size: ImageSize
) -> ColumnElement[str]:
    return func.concat(f"{base_url}{IMAGES_URL_PATH}/", image_key, f"-{size}.webp")
