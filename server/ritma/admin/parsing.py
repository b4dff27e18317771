"""Converts typed text to values and back. A `ValueError`'s message is written for the editor."""

import re
import unicodedata
from datetime import datetime
from fractions import Fraction
from math import isclose

from pydantic import TypeAdapter

from ritma.core.schemas import Timestamp

Chapter = dict[str, str | int]

MAX_CHAPTER_TITLE_LENGTH = 60
DECIMAL_PATTERN = re.compile(r"\d{1,9}([.,]\d{0,17})?|[.,]\d{1,17}")
FRACTION_PATTERN = re.compile(r"(?:(\d{1,9})\s+)?(\d{1,3})\s*/\s*([1-9]\d{0,2})")
# The separator in "1,500" and "1.500" marks thousands or decimals, depending on the locale.
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"([1-9]\d{0,2})[.,](\d{3})")
CHAPTER_PATTERN = re.compile(
    r"[\[(]?(?:(?P<hours>\d{1,2}):)?(?P<minutes>\d{1,2}):(?P<seconds>[0-5]\d)(?!:?\d)[\])]?"
    r"[\s\-–—:|,;]+(?P<title>[^\s\-–—:|,;].*)"
)
LIST_MARKER_PATTERN = re.compile(r"^(\d{1,2}[.)]|[-*•])\s+")
INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00\u200b\ufeff]")
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Timestamp)


def normalize_text(text: str | None) -> str:
    """Return `text` in NFC, with LF line endings and no invisible or surrounding characters."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text or ""))
    return "\n".join(visible_text.splitlines()).strip()


def normalize_line(text: str | None) -> str:
    return " ".join(normalize_text(text).split())


def parse_number(text: str) -> float:
    """Parse a non-negative number such as "2", "1.5", "1,5", "1 1/2" or "1½"."""
    spaced_text = re.sub("(?=[¼-¾⅐-⅞])", " ", text)
    number = unicodedata.normalize("NFKC", spaced_text).replace("\N{FRACTION SLASH}", "/").strip()
    if match := AMBIGUOUS_NUMBER_PATTERN.fullmatch(number):
        decimal = format_number(float(f"{match[1]}.{match[2]}"))
        raise ValueError(f"“{text}” can be read two ways. Write {match[1]}{match[2]} or {decimal}.")
    if DECIMAL_PATTERN.fullmatch(number):
        return float(number.replace(",", "."))
    if match := FRACTION_PATTERN.fullmatch(number):
        return int(match[1] or 0) + int(match[2]) / int(match[3])
    raise ValueError("Enter only a number, such as 2, 1.5 or 1/2.")


def format_number(value: float) -> str:
    """Return text that `parse_number` reads as `value`."""
    if value == round(value, 2):
        return f"{value:.2f}".rstrip("0").rstrip(".")
    whole, remainder = divmod(Fraction(value).limit_denominator(8), 1)
    if isclose(whole + remainder, value):
        return f"{whole} {remainder}" if whole else str(remainder)
    return f"{value:.4f}"


def parse_timestamp(text: str) -> datetime:
    try:
        return TIMESTAMP_ADAPTER.validate_python(text)
    except ValueError:
        raise ValueError("Choose a date and time.") from None


def parse_lines(text: str) -> list[str]:
    """Return the non-empty lines of `text`, without list numbers or bullets."""
    lines = (LIST_MARKER_PATTERN.sub("", normalize_line(line)) for line in text.splitlines())
    return [line for line in lines if line]


def parse_chapters(text: str) -> list[Chapter]:
    """Parse lines such as "12:30 Cool-down", and sort them by start time."""
    titles_by_start: dict[int, str] = {}
    for line in parse_lines(text):
        match = CHAPTER_PATTERN.fullmatch(line)
        if match is None:
            raise ValueError(f"Write “{line}” as a start time and a title, like 5:30 Main flow.")
        minutes = int(match["hours"] or 0) * 60 + int(match["minutes"])
        start_seconds = minutes * 60 + int(match["seconds"])
        if start_seconds in titles_by_start:
            raise ValueError(f"Two chapters start at {format_time(start_seconds)}.")
        if len(match["title"]) > MAX_CHAPTER_TITLE_LENGTH:
            raise ValueError(
                f"Shorten “{match['title']}” to {MAX_CHAPTER_TITLE_LENGTH} characters."
            )
        titles_by_start[start_seconds] = match["title"]
    return [
        {"title": title, "start_seconds": start} for start, title in sorted(titles_by_start.items())
    ]


def format_time(seconds: int) -> str:
    return f"{seconds // 60}:{seconds % 60:02}"


def format_chapters(chapters: list[Chapter]) -> str:
    return "\n".join(
        f"{format_time(int(chapter['start_seconds']))} {chapter['title']}" for chapter in chapters
    )
