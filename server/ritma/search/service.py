"""Text search on a lower-case, unaccented `search_text` column."""

import re
import unicodedata
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    exists,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ritma.search.models import SearchWordModel

MAX_SEARCH_WORDS = 8
MAX_CORRECTIONS = 3


def normalize_query(query: str) -> str:
    """Reduce `query` to space-separated alphanumeric words, which contain no LIKE wildcard."""
    words = re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", query).lower())
    return " ".join(words[:MAX_SEARCH_WORDS])


SearchQuery = Annotated[str, Field(max_length=100), AfterValidator(normalize_query)]


@cache
def select_spellings(table_name: str) -> Select[list[str]]:
    """Return a statement with one row per word of `query`: the spellings to search for."""
    word = func.split_search_words(func.unaccent(bindparam("query"))).column_valued("query_word")
    known_word = SearchWordModel.word
    is_in_table = SearchWordModel.table_name == table_name
    has_match = exists().where(is_in_table, func.strpos(known_word, word) > 0)
    corrections = (
        select(known_word)
        .where(is_in_table, word.bool_op("<%")(known_word))
        .order_by(func.word_similarity(word, known_word).desc())
        .fetch(MAX_CORRECTIONS, with_ties=True)
    )
    return select(case((has_match, array([word])), else_=func.array(corrections.scalar_subquery())))


async def load_spellings(
    database: AsyncSession | AsyncConnection, column: InstrumentedAttribute[str], query: str
) -> list[list[str]]:
    """Return the spellings to search `column` for, per word of `query`.

    A word that occurs in no row is treated as a typo of the most similar words that do.
    """
    if not query:
        return []
    return list(await database.scalars(select_spellings(column.table.name), {"query": query}))


def build_search_conditions(
    text: SQLColumnExpression[str], spellings_per_word: list[list[str]]
) -> list[ColumnElement[bool]]:
    """Return one condition per word, which requires one of its spellings in `text`."""
    # With bound values, PostgreSQL would reuse one plan for both rare and common words.
    return [
        or_(false(), *(text.contains(literal(word, literal_execute=True)) for word in spellings))
        for spellings in spellings_per_word
    ]
