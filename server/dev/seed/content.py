from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime
from pathlib import Path
from typing import Any

import yaml

from ritma.media.images import store_image

CONTENT_DIRECTORY = Path(__file__).parent.parent / "content"
ART_DIRECTORY = CONTENT_DIRECTORY / "art"


def get_local_today() -> date:
    return datetime.now().astimezone().date()


def read_content_file(relative_path: str) -> Any:  # noqa: ANN401 (callers validate the document)
    return yaml.load((CONTENT_DIRECTORY / relative_path).read_bytes(), yaml.CSafeLoader)


def store_artwork(media_directory: Path) -> dict[str, str]:
    """Store each image in `art/` that is not stored yet, and return the image keys by file stem."""
    paths = sorted(ART_DIRECTORY.glob("*/*.webp"))
    with ThreadPoolExecutor() as executor:
        keys = executor.map(lambda path: store_image(media_directory, path.read_bytes()), paths)
    return {path.stem: key for path, key in zip(paths, keys, strict=True)}
