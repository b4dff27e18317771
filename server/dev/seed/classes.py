"""Deterministic sample classes, composed from the series in `content/classes.yaml`."""

from itertools import accumulate, product
from random import Random
from typing import Any

from pydantic import BaseModel

from dev.sample_videos import build_sample_key, estimate_size_mb
from dev.seed.content import read_content_file
from ritma.catalogue.enums import Discipline, Equipment, Level, Place

ClassRow = dict[str, Any]

# Classes per duration, for each combination of discipline, level and place. A daily plan in one
# discipline needs 15 classes of 30 minutes, and a beginner's also needs 14 of 20 minutes.
CLASS_COUNT_BY_DURATION = {15: 5, 20: 14, 25: 4, 30: 22, 35: 3, 40: 3, 45: 4, 50: 2, 60: 3}
CHAPTER_SHARES = [0.13, 0.22, 0.26, 0.26]


class Theme(BaseModel):
    name: str
    cover: int
    equipment: list[Equipment]
    summary: str


class Series(BaseModel):
    """`art` names the series' clip and is the prefix of its covers."""

    art: str
    discipline: Discipline
    places: list[Place]
    coaches: list[str]
    titles_by_intensity: dict[int, list[str]]
    chapters: list[list[str]]
    themes: list[Theme]


class ClassContent(BaseModel):
    notes_by_level: dict[Level, list[str]]
    series: list[Series]


def build_chapters(series: Series, duration_min: int, random: Random) -> list[dict[str, str | int]]:
    start_shares = accumulate(CHAPTER_SHARES, initial=0.0)
    return [
        {"title": random.choice(titles), "start_seconds": round(duration_min * share) * 60}
        for titles, share in zip(series.chapters, start_shares, strict=True)
    ]


def build_series_rows(series: Series, notes_by_level: dict[Level, list[str]]) -> list[ClassRow]:
    """Rotate through the themes, so that consecutive classes have different covers."""
    random = Random(series.art)
    durations = [
        minutes for minutes, count in CLASS_COUNT_BY_DURATION.items() for _ in range(count)
    ]
    formats = list(product(Level, series.places, durations))
    random.shuffle(formats)
    titles = [
        (intensity, pattern)
        for intensity, patterns in series.titles_by_intensity.items()
        for pattern in patterns
    ]
    unused_titles = {theme.name: random.sample(titles, len(titles)) for theme in series.themes}
    rows = []
    for index, (level, place, duration_min) in enumerate(formats):
        theme = series.themes[index % len(series.themes)]
        intensity, title_pattern = unused_titles[theme.name].pop()
        rows.append(
            {
                "title": title_pattern.format(theme.name),
                "description": f"{theme.summary} {random.choice(notes_by_level[level])}",
                "discipline_id": series.discipline,
                "duration_min": duration_min,
                "intensity": intensity,
                "level": level,
                "equipment": theme.equipment,
                "place": place,
                "chapters": build_chapters(series, duration_min, random),
                "video_key": build_sample_key(series.art, duration_min),
                "size_mb": estimate_size_mb(series.art, duration_min),
                "coach_name": series.coaches[index % len(series.coaches)],
                "cover_name": f"{series.art}-{theme.cover:02}",
                "relative_age": index / len(formats),
            }
        )
    return rows


def build_class_rows() -> list[ClassRow]:
    """Return every sample class, newest first, with the series interleaved."""
    content = ClassContent.model_validate(read_content_file("classes.yaml"))
    rows = [
        row
        for series in content.series
        for row in build_series_rows(series, content.notes_by_level)
    ]
    return sorted(rows, key=lambda row: row["relative_age"])
