from typing import Annotated

from pydantic import Field

from ritma.core.schemas import CLEAN_TEXT, LocalDate, Schema, Timestamp


class HydrationUpdate(Schema):
    amount_ml: int = Field(ge=0, le=6000)
    updated_at: Timestamp


class HydrationEntry(HydrationUpdate):
    date: LocalDate


class MoodUpdate(Schema):
    score: int = Field(ge=1, le=5)
    note: Annotated[str, Field(max_length=200), CLEAN_TEXT] = ""
    updated_at: Timestamp


class MoodEntry(MoodUpdate):
    date: LocalDate
    note: str
