from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")


class Schema(BaseModel):
    """Base class for request and response bodies, whose JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def clean_text(value: str) -> str:
    """Remove surrounding whitespace, and what PostgreSQL cannot store: NULs and lone surrogates."""
    return value.encode(errors="ignore").decode().replace("\x00", "").strip()


def remove_duplicates(values: list[Item]) -> list[Item]:
    return list(dict.fromkeys(values))


# It must run first, because Pydantic's length constraints refuse a lone surrogate.
CLEAN_TEXT = BeforeValidator(lambda value: clean_text(value) if isinstance(value, str) else value)
UNIQUE_ITEMS = AfterValidator(remove_duplicates)

MAX_INTEGER = 2**31 - 1

ContentId = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]
TrainingDays = Annotated[list[Weekday], Field(min_length=1, max_length=7), UNIQUE_ITEMS]
