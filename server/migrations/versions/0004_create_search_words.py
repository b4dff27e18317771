"""Create the search vocabulary and the triggers that maintain it."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SEARCHABLE_TABLES = ("classes", "recipes")


def upgrade() -> None:
    op.create_table(
        "search_words",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "word", name=op.f("pk_search_words")),
    )
    op.create_index(
        op.f("ix_search_words_word"),
        "search_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.execute(r"""
        CREATE FUNCTION split_search_words(content text) RETURNS SETOF text AS $$
            SELECT word FROM regexp_split_to_table(content, '[\s[\:punct\:]]+') AS word
            WHERE word <> ''
        $$ LANGUAGE sql IMMUTABLE STRICT ROWS 8
    """)
    # The fixed order keeps concurrent transactions from deadlocking on the same new words.
    op.execute("""
        CREATE FUNCTION add_search_words() RETURNS trigger AS $$
        BEGIN
            INSERT INTO search_words
            SELECT DISTINCT TG_TABLE_NAME, word
            FROM new_rows, split_search_words(search_text) AS word
            ORDER BY word
            ON CONFLICT DO NOTHING;
            RETURN NULL;
        END $$ LANGUAGE plpgsql
    """)
    for table_name in SEARCHABLE_TABLES:
        for event in ("insert", "update"):
            op.execute(f"""
                CREATE TRIGGER add_search_words_on_{event} AFTER {event} ON {table_name}
                REFERENCING NEW TABLE AS new_rows
                FOR EACH STATEMENT EXECUTE FUNCTION add_search_words()
            """)
        op.execute(f"UPDATE {table_name} SET search_text = search_text")


def downgrade() -> None:
    op.execute("DROP FUNCTION add_search_words, split_search_words CASCADE")
    op.drop_table("search_words")
