"""Content-addressed WebP images in two sizes."""

import hashlib
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import Literal
from uuid import uuid4

from fastapi import FastAPI, Response
from fastapi.staticfiles import StaticFiles
from PIL import Image, ImageCms, ImageOps
from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import InstrumentedAttribute
from starlette.types import Scope

ImageSize = Literal["large", "small"]

IMAGES_URL_PATH = "/media/images"
MAX_EDGE_PIXELS: dict[ImageSize, int] = {"large": 1600, "small": 540}
MAX_SOURCE_MEGAPIXELS = 64
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


class ImageError(Exception):
    """A refused image. The message is written for the editor."""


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


def get_image_path(media_directory: Path, image_key: str, size: ImageSize) -> Path:
    return ensure_images_directory(media_directory) / f"{image_key}-{size}.webp"


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as an upright sRGB image on white, without metadata."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_SOURCE_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image = ImageOps.exif_transpose(image)
        alpha = image.convert("RGBA").getchannel("A")
    except Image.DecompressionBombError:
        raise ImageError(f"That picture is over {MAX_SOURCE_MEGAPIXELS} megapixels.") from None
    except (OSError, SyntaxError, ValueError):
        raise ImageError("That file is damaged or isn’t a JPEG, PNG or WebP picture.") from None
    if color_profile := image.info.get("icc_profile"):
        # An image with an unusable profile is treated as sRGB.
        with suppress(ImageCms.PyCMSError):
            profiles = (BytesIO(color_profile), ImageCms.createProfile("sRGB"))
            image = ImageCms.profileToProfile(image, *profiles, outputMode="RGB") or image
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image.convert("RGB"), mask=alpha)
    return flattened


def store_image(media_directory: Path, content: bytes) -> str:
    """Write each size of `content` and return its image key, or raise `ImageError`."""
    image_key = hashlib.sha256(content).hexdigest()[:24]
    paths = {size: get_image_path(media_directory, image_key, size) for size in MAX_EDGE_PIXELS}
    if all(path.exists() for path in paths.values()):
        return image_key
    source = decode_image(content)
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image = source.copy()
        image.thumbnail((max_edge, max_edge))
        # Clients cache images for a year, so a partial file must never have the final name.
        partial_path = paths[size].with_name(f"{uuid4()}.part")
        image.save(partial_path, "WEBP", quality=85, method=2)
        partial_path.replace(paths[size])
    return image_key


def build_image_url(image_key: str, size: ImageSize) -> str:
    """Return the image's URL relative to the server's origin."""
    return f"{IMAGES_URL_PATH}/{image_key}-{size}.webp"


def select_image_url(
    base_url: str, image_key: InstrumentedAttribute[str | None], size: ImageSize
) -> ColumnElement[str]:
    return func.concat(f"{base_url}{IMAGES_URL_PATH}/", image_key, f"-{size}.webp")
