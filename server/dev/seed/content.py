from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from typing import Any

import yaml

from ritma.media.images import store_image

CONTENT_DIRECTORY = Path(__file__).parent.parent / "content"
ART_DIRECTORY = CONTENT_DIRECTORY / "art"


def get_local_today() -> date:
    return datetime.now().astimezone().date()


def get_latest_publication_time(today: date) -> datetime:
    """Return a time on the day before `today`, which has passed in every time zone."""
    return datetime.combine(today - timedelta(days=1), time(hour=6), UTC)


def read_content_file(relative_path: str) -> Any:  # noqa: ANN401 (callers validate the document)
    return yaml.load((CONTENT_DIRECTORY / relative_path).read_bytes(), yaml.CSafeLoader)


def store_artwork(media_directory: Path) -> dict[str, str]:
    """Store each image in `art/` that is not stored yet, and return the image keys by file stem."""
    paths = sorted(ART_DIRECTORY.glob("*/*.webp"))
    with ThreadPoolExecutor() as executor:
        keys = executor.map(lambda path: store_image(media_directory, path.read_bytes()), paths)
    return {path.stem: key for path, key in zip(paths, keys, strict=True)}
