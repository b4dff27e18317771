"""Text search on a lower-case, unaccented `search_text` column."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement, Text, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

MAX_SEARCH_WORDS = 8


def normalize_query(query: str) -> str:
    """Reduce `query` to space-separated alphanumeric words, which contain no LIKE wildcard."""
    words = re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", query).lower())
    return " ".join(words[:MAX_SEARCH_WORDS])


SearchQuery = Annotated[str, Field(max_length=100), AfterValidator(normalize_query)]


async def build_search_condition(
    database: AsyncSession, column: InstrumentedAttribute[str], query: str
) -> ColumnElement[bool]:
    """Return a condition that requires every word of the non-empty `query` in `column`.

    A word that occurs in no row is treated as a typo and matched by trigram similarity.
    """
    words = [func.unaccent(word, type_=Text) for word in query.split()]
    occurrences = await database.execute(
        select(*(exists().where(column.contains(word)) for word in words))
    )
    return and_(
        *(
            column.contains(word) if occurs else word.bool_op("<%")(column)
            for word, occurs in zip(words, occurrences.one(), strict=True)
        )
    )
