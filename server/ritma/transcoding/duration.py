from ritma.catalogue.models import MAX_CLASS_MINUTES, MIN_CLASS_MINUTES, ClassModel
from ritma.core.publishing import PublicationStatus
from ritma.transcoding.ffmpeg import VideoError


def round_to_minutes(duration_seconds: float) -> int:
    return int(duration_seconds / 60 + 0.5)


def find_duration_problem(item: ClassModel, duration_min: int) -> str | None:
    """Return why `item` cannot be published with a video of `duration_min`, or None."""
    if not MIN_CLASS_MINUTES <= duration_min <= MAX_CLASS_MINUTES:
        return (
            f"A published class lasts {MIN_CLASS_MINUTES} to {MAX_CLASS_MINUTES} minutes, "
            f"and this video lasts {duration_min or 'less than 1'}."
        )
    for chapter in item.chapters:
        if int(chapter["start_seconds"]) >= duration_min * 60:
            return (
                f"The chapter “{chapter['title']}” starts after this {duration_min}-minute video."
            )
    return None


def check_replacement_duration(item: ClassModel, duration_seconds: float) -> None:
    """Raise `VideoError` if `item` is not a draft and could not be published with the video."""
    problem = find_duration_problem(item, round_to_minutes(duration_seconds))
    if problem and item.status != PublicationStatus.DRAFT:
        raise VideoError(problem)
