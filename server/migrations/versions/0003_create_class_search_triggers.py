"""Create the triggers that maintain classes.search_text."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION set_class_search_text() RETURNS trigger AS $$
        BEGIN
            NEW.search_text := lower(unaccent(concat_ws(
                ' ',
                NEW.title,
                (SELECT display_name FROM coaches WHERE id = NEW.coach_id),
                NEW.discipline_id,
                CASE NEW.discipline_id
                    WHEN 'cycling' THEN 'ciclismo'
                    WHEN 'strength' THEN 'fuerza'
                    WHEN 'functional' THEN 'funcional'
                    WHEN 'dance' THEN 'baile'
                    WHEN 'stretching' THEN 'estiramientos'
                END
            )));
            RETURN NEW;
        END $$ LANGUAGE plpgsql
    """)
    op.execute("""
        CREATE TRIGGER set_search_text
        BEFORE INSERT OR UPDATE OF title, coach_id, discipline_id ON classes
        FOR EACH ROW EXECUTE FUNCTION set_class_search_text()
    """)
    op.execute("""
        CREATE FUNCTION refresh_coach_classes() RETURNS trigger AS $$
        BEGIN
            UPDATE classes SET coach_id = NEW.id WHERE coach_id = NEW.id;
            RETURN NULL;
        END $$ LANGUAGE plpgsql
    """)
    op.execute("""
        CREATE TRIGGER refresh_classes AFTER UPDATE OF display_name ON coaches
        FOR EACH ROW EXECUTE FUNCTION refresh_coach_classes()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION refresh_coach_classes, set_class_search_text CASCADE")
