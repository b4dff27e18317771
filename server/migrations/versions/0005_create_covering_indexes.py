"""Create the indexes for class filters, plan candidates and the latest playback positions."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_classes_filters",
        "classes",
        ["published_at", "id"],
        postgresql_include=[
            "status",
            "discipline_id",
            "level",
            "place",
            "intensity",
            "duration_min",
            "equipment",
            "search_text",
        ],
    )
    op.drop_index("ix_classes_published_at_id")
    op.create_index(
        "ix_classes_plan_candidates",
        "classes",
        ["level", "discipline_id", "duration_min", "intensity", "place"],
        postgresql_include=["id", "status", "published_at"],
    )
    op.create_index(
        "ix_playback_positions_user_id_updated_at",
        "playback_positions",
        ["user_id", "updated_at"],
    )


def downgrade() -> None:
    op.drop_index("ix_playback_positions_user_id_updated_at")
    op.drop_index("ix_classes_plan_candidates")
    op.create_index("ix_classes_published_at_id", "classes", ["published_at", "id"])
    op.drop_index("ix_classes_filters")
