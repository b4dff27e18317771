"""The ids and names of the rows that editors manage."""

from collections.abc import Sequence

from ritma.core.publishing import PublishableModel
from ritma.core.schemas import MAX_INTEGER
from ritma.nutrition.models import IngredientModel

Content = PublishableModel | IngredientModel

MAX_NAMED_ITEMS = 3


def parse_id(text: str) -> int | None:
    is_valid = text.isdecimal() and len(text) <= len(str(MAX_INTEGER)) and int(text) <= MAX_INTEGER
    return int(text) if is_valid else None


def get_item_name(item: Content) -> str:
    return str(getattr(item, "title", item))


def join_names(items: Sequence[Content]) -> str:
    names = ", ".join(f"“{get_item_name(item)}”" for item in items[:MAX_NAMED_ITEMS])
    remaining_count = len(items) - MAX_NAMED_ITEMS
    return f"{names} and {remaining_count} more" if remaining_count > 0 else names
