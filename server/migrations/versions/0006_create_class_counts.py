"""Create the class counts by filter attributes, and the trigger that maintains them."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

KEY_COLUMNS = ("discipline_id", "level", "place", "intensity", "duration_min", "equipment")
KEY_SQL = ", ".join(KEY_COLUMNS)
IS_COUNTED_SQL = "status NOT IN ('draft', 'retired')"


def upgrade() -> None:
    op.create_table(
        "class_counts",
        sa.Column("discipline_id", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("intensity", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("equipment", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("class_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(*KEY_COLUMNS, name=op.f("pk_class_counts")),
    )
    # OLD is NULL in an insert and NEW in a deletion, and the status condition drops that row.
    # The fixed order keeps two concurrent updates from deadlocking on the same two counts.
    op.execute(f"""
        CREATE FUNCTION update_class_counts() RETURNS trigger AS $$
        BEGIN
            INSERT INTO class_counts
            SELECT {KEY_SQL}, sum(difference)
            FROM (SELECT OLD.*, -1 AS difference UNION ALL SELECT NEW.*, 1) AS changes
            WHERE {IS_COUNTED_SQL}
            GROUP BY {KEY_SQL}
            HAVING sum(difference) <> 0
            ORDER BY {KEY_SQL}
            ON CONFLICT ({KEY_SQL})
            DO UPDATE SET class_count = class_counts.class_count + excluded.class_count;
            RETURN NULL;
        END $$ LANGUAGE plpgsql
    """)
    op.execute(f"""
        CREATE TRIGGER update_counts
        AFTER INSERT OR DELETE OR UPDATE OF status, {KEY_SQL} ON classes
        FOR EACH ROW EXECUTE FUNCTION update_class_counts()
    """)
    op.execute(f"""
        INSERT INTO class_counts
        SELECT {KEY_SQL}, count(*) FROM classes WHERE {IS_COUNTED_SQL} GROUP BY {KEY_SQL}
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION update_class_counts CASCADE")
    op.drop_table("class_counts")
