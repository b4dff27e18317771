from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from ritma.core.database import Base


class SearchWordModel(Base):
    """A word that has occurred in `search_text` of `table_name`. Database triggers add the rows."""

    __tablename__ = "search_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    table_name: Mapped[str] = mapped_column(Text, primary_key=True)
    word: Mapped[str] = mapped_column(Text, primary_key=True)
