from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, Self

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.errors import InvalidFieldError
from ritma.core.rows import RowSelect, fetch_rows
from ritma.core.schemas import Schema


class PageQuery(Schema):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: int = Field(default=24, ge=1, le=100)


class Cursor(BaseModel):
    """Base class for the opaque `nextCursor` of a list. Subclasses declare the sort key."""

    def encode_text(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode_text(cls, text: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(text))
        except ValueError:
            raise InvalidFieldError("cursor", "Input should be a nextCursor of this list") from None


class OffsetCursor(Cursor):
    offset: int = Field(ge=0, le=1_000_000)


async def fetch_offset_page(
    database: AsyncSession, statement: RowSelect, query: PageQuery
) -> dict[str, object]:
    """Return `items` and `next_cursor` for an ordered `statement` over a small table."""
    offset = 0 if query.cursor is None else OffsetCursor.decode_text(query.cursor).offset
    rows = await fetch_rows(database, statement.offset(offset).limit(query.limit + 1))
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = OffsetCursor(offset=offset + query.limit).encode_text()
    return {"items": rows[: query.limit], "next_cursor": next_cursor}
