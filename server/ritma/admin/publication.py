"""Rules for changing the status of content. `ritma.core.publishing` defines its visibility."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqladmin import ModelValidationError

from ritma.admin.content import join_names
from ritma.core.publishing import PublicationStatus, PublishableModel

RELEASED_STATUSES = (PublicationStatus.PUBLISHED, PublicationStatus.RETIRED)
UNRELEASED_STATUSES = (PublicationStatus.DRAFT, PublicationStatus.SCHEDULED)


def list_allowed_statuses(item: PublishableModel | None) -> tuple[PublicationStatus, ...]:
    """Released content stays released, because plans, history and downloads can refer to it."""
    if item is not None and item.effective_status in RELEASED_STATUSES:
        return RELEASED_STATUSES
    return (*UNRELEASED_STATUSES, PublicationStatus.PUBLISHED)


def change_status(
    item: PublishableModel, status: PublicationStatus, scheduled_time: datetime | None
) -> None:
    was_released = item.effective_status in RELEASED_STATUSES
    if status not in list_allowed_statuses(item):
        raise ModelValidationError(
            status="Members may already be using this. Retire it instead."
            if was_released
            else "Only published content can be retired."
        )
    now = datetime.now(UTC)
    if status == PublicationStatus.SCHEDULED:
        if scheduled_time is None or scheduled_time <= now:
            raise ModelValidationError(published_at="Choose a date and time in the future.")
        item.published_at = scheduled_time
    elif not was_released:
        item.published_at = now
    item.status = status


def is_released_in_time(part: PublishableModel, parent: PublishableModel) -> bool:
    if parent.status == PublicationStatus.DRAFT or part.effective_status in RELEASED_STATUSES:
        return True
    return part.status == PublicationStatus.SCHEDULED and part.published_at <= parent.published_at


def find_reference_problems(
    item: PublishableModel,
    *,
    parts: Sequence[PublishableModel],
    existing_parts: Sequence[PublishableModel],
    parents: Sequence[PublishableModel],
) -> list[str]:
    """Return the conflicts between the status of `item` and those of its parts and parents.

    `existing_parts` were already published with `item`. They can stay after they are retired.
    """
    unreleased_parts = [part for part in parts if not is_released_in_time(part, item)]
    blocked_parents = [parent for parent in parents if not is_released_in_time(item, parent)]
    retired_parts = [
        part
        for part in parts
        if part.status == PublicationStatus.RETIRED and part not in existing_parts
    ]
    problems = []
    if unreleased_parts:
        problems.append(
            f"{join_names(unreleased_parts)} must be published by the time this goes live."
        )
    if retired_parts and item.status != PublicationStatus.DRAFT:
        problems.append(f"Replace what has been retired: {join_names(retired_parts)}.")
    if blocked_parents:
        problems.append(f"This must go live no later than {join_names(blocked_parents)}.")
    return problems
