"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("topic", sa.String(length=40), nullable=False),
        sa.Column("author_role", sa.String(length=80), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_key", sa.String(length=64), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'draft' OR image_key IS NOT NULL",
            name=op.f("ck_articles_released_article_has_image"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_table(
        "coaches",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("disciplines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("years_teaching", sa.Integer(), nullable=False),
        sa.Column("image_key", sa.String(length=64), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coaches")),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
    )
    op.create_table(
        "email_links",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("email", sa.String(length=320), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_email_links")),
    )
    op.create_index(op.f("ix_email_links_email"), "email_links", ["email"], unique=False)
    op.create_index(op.f("ix_email_links_expires_at"), "email_links", ["expires_at"], unique=False)
    op.create_table(
        "ingredients",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("plural_name", sa.String(length=80), nullable=True),
        sa.Column(
            "aisle",
            sa.Enum(
                "produce",
                "fishAndMeat",
                "dairyAndEggs",
                "chilled",
                "bakery",
                "grains",
                "tinsAndJars",
                "nutsAndSeeds",
                "cupboard",
                "spices",
                "frozen",
                "other",
                name="aisle",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("grams_per_piece", sa.Double(), nullable=True),
        sa.Column("grams_per_ml", sa.Double(), nullable=True),
        sa.Column("is_vegetarian", sa.Boolean(), nullable=False),
        sa.Column("is_vegan", sa.Boolean(), nullable=False),
        sa.Column("is_gluten_free", sa.Boolean(), nullable=False),
        sa.Column("is_dairy_free", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "NOT is_vegan OR (is_vegetarian AND is_dairy_free)", name=op.f("ck_ingredients_vegan")
        ),
        sa.CheckConstraint(
            "grams_per_piece > 0 AND grams_per_ml > 0", name=op.f("ck_ingredients_weights")
        ),
        sa.CheckConstraint(
            "kcal BETWEEN 0 AND 900 AND protein_g BETWEEN 0 AND 100 AND carbs_g BETWEEN 0 AND 100 AND fat_g BETWEEN 0 AND 100",
            name=op.f("ck_ingredients_nutrients"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredients")),
        sa.UniqueConstraint("name", name=op.f("uq_ingredients_name")),
    )
    op.create_table(
        "meal_plans",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "EXTRACT(ISODOW FROM week_start) = 1", name=op.f("ck_meal_plans_week_starts_on_monday")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meal_plans")),
        sa.UniqueConstraint("week_start", name=op.f("uq_meal_plans_week_start")),
    )
    op.create_table(
        "programs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "discipline_id",
            sa.Enum(
                "hiit",
                "yoga",
                "pilates",
                "barre",
                "cycling",
                "strength",
                "functional",
                "dance",
                "stretching",
                name="discipline",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="level",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "place",
            sa.Enum(
                "home", "gym", name="place", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("image_key", sa.String(length=64), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programs")),
    )
    op.create_table(
        "recipes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("servings", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("image_key", sa.String(length=64), nullable=True),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Integer(), nullable=False),
        sa.Column("carbs_g", sa.Integer(), nullable=False),
        sa.Column("fat_g", sa.Integer(), nullable=False),
        sa.Column("diet_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'draft' OR image_key IS NOT NULL",
            name=op.f("ck_recipes_released_recipe_has_image"),
        ),
        sa.CheckConstraint("duration_min BETWEEN 1 AND 1440", name=op.f("ck_recipes_duration_min")),
        sa.CheckConstraint("servings BETWEEN 1 AND 12", name=op.f("ck_recipes_servings")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_index(
        op.f("ix_recipes_search_text"),
        "recipes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("nonce_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_sign_in_nonces")),
    )
    op.create_index(
        op.f("ix_sign_in_nonces_expires_at"), "sign_in_nonces", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=320), nullable=True),
        sa.Column("display_name", sa.String(length=60), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "getStronger",
                "loseWeight",
                "improveFitness",
                "improveFlexibility",
                "reduceStress",
                name="goal",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="level",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("disciplines", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column(
            "place",
            sa.Enum(
                "home",
                "gym",
                "both",
                name="placepreference",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("training_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("preferred_time", sa.String(length=5), nullable=False),
        sa.Column("water_goal_ml", sa.Integer(), nullable=False),
        sa.Column("household_size", sa.Integer(), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "training_days <@ '{0,1,2,3,4,5,6}'", name=op.f("ck_users_training_days")
        ),
        sa.CheckConstraint("household_size BETWEEN 1 AND 12", name=op.f("ck_users_household_size")),
        sa.CheckConstraint(
            "water_goal_ml BETWEEN 500 AND 5000", name=op.f("ck_users_water_goal_ml")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "video_deletions",
        sa.Column("video_key", sa.String(length=64), nullable=False),
        sa.Column("delete_after", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("video_key", name=op.f("pk_video_deletions")),
    )
    op.create_table(
        "classes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "discipline_id",
            sa.Enum(
                "hiit",
                "yoga",
                "pilates",
                "barre",
                "cycling",
                "strength",
                "functional",
                "dance",
                "stretching",
                name="discipline",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("coach_id", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("intensity", sa.Integer(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="level",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("equipment", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "place",
            sa.Enum(
                "home", "gym", name="place", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("chapters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_key", sa.String(length=64), nullable=True),
        sa.Column("video_key", sa.String(length=64), nullable=True),
        sa.Column("has_stream", sa.Boolean(), nullable=False),
        sa.Column("size_mb", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                "retired",
                name="publicationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'draft' OR (duration_min BETWEEN 15 AND 60 AND video_key IS NOT NULL AND image_key IS NOT NULL)",
            name=op.f("ck_classes_released_class_has_media"),
        ),
        sa.CheckConstraint("intensity BETWEEN 1 AND 3", name=op.f("ck_classes_intensity")),
        sa.ForeignKeyConstraint(["coach_id"], ["coaches.id"], name=op.f("fk_classes_coach_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
    )
    op.create_index(
        op.f("ix_classes_coach_id_published_at_id"),
        "classes",
        ["coach_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_classes_discipline_id_published_at_id"),
        "classes",
        ["discipline_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_classes_published_at_id"), "classes", ["published_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_classes_search_text"),
        "classes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "mobile",
                "tv",
                name="devicekind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_seen_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_expires_at"), "devices", ["expires_at"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "editor_sessions",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("editor_id", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_editor_sessions_editor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_editor_sessions")),
    )
    op.create_index(
        op.f("ix_editor_sessions_editor_id"), "editor_sessions", ["editor_id"], unique=False
    )
    op.create_index(
        op.f("ix_editor_sessions_expires_at"), "editor_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "hydration_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_ml", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount_ml BETWEEN 0 AND 6000", name=op.f("ck_hydration_entries_amount_ml")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hydration_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_hydration_entries")),
    )
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum(
                "apple",
                "google",
                name="provider",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "meals",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("meal_plan_id", sa.Integer(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum(
                "breakfast",
                "lunch",
                "snack",
                "dinner",
                name="mealslot",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipe_id", sa.Integer(), nullable=False),
        sa.CheckConstraint("day_index BETWEEN 0 AND 6", name=op.f("ck_meals_day_index")),
        sa.ForeignKeyConstraint(
            ["meal_plan_id"],
            ["meal_plans.id"],
            name=op.f("fk_meals_meal_plan_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["recipe_id"], ["recipes.id"], name=op.f("fk_meals_recipe_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meals")),
        sa.UniqueConstraint(
            "meal_plan_id",
            "day_index",
            "slot",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_meals_meal_plan_id_day_index_slot"),
        ),
    )
    op.create_index(op.f("ix_meals_recipe_id"), "meals", ["recipe_id"], unique=False)
    op.create_table(
        "mood_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(length=200), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_mood_entries_score")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mood_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_mood_entries")),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "completed",
                "archived",
                name="planstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("training_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("preferred_time", sa.String(length=5), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("applied_operation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint(
            "cardinality(training_days) > 0 AND training_days <@ '{0,1,2,3,4,5,6}'",
            name=op.f("ck_plans_training_days"),
        ),
        sa.CheckConstraint("end_date >= start_date + 56", name=op.f("ck_plans_end_date")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_user_id"), "plans", ["user_id"], unique=False)
    op.create_index(
        "uq_plans_current_user_id",
        "plans",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'archived'"),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_rate_limit_windows_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(
        op.f("ix_rate_limit_windows_expires_at"), "rate_limit_windows", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_windows_user_id"), "rate_limit_windows", ["user_id"], unique=False
    )
    op.create_table(
        "recipe_ingredients",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recipe_id", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("ingredient_id", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Double(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "g",
                "kg",
                "ml",
                "l",
                "tsp",
                "tbsp",
                "cup",
                "piece",
                name="unit",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("qty > 0 AND qty <= 10000", name=op.f("ck_recipe_ingredients_qty")),
        sa.ForeignKeyConstraint(
            ["ingredient_id"], ["ingredients.id"], name=op.f("fk_recipe_ingredients_ingredient_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipe_id"],
            ["recipes.id"],
            name=op.f("fk_recipe_ingredients_recipe_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipe_ingredients")),
    )
    op.create_index(
        op.f("ix_recipe_ingredients_ingredient_id"),
        "recipe_ingredients",
        ["ingredient_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_recipe_ingredients_recipe_id"), "recipe_ingredients", ["recipe_id"], unique=False
    )
    op.create_table(
        "shopping_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("meal_plan_id", sa.Integer(), nullable=True),
        sa.Column("week_start", sa.Date(), nullable=True),
        sa.Column("recipe_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("ingredient_id", sa.Integer(), nullable=True),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("plural_name", sa.String(length=80), nullable=True),
        sa.Column("qty", sa.Double(), nullable=True),
        sa.Column(
            "unit",
            sa.Enum(
                "g",
                "kg",
                "ml",
                "l",
                "tsp",
                "tbsp",
                "cup",
                "piece",
                name="unit",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "aisle",
            sa.Enum(
                "produce",
                "fishAndMeat",
                "dairyAndEggs",
                "chilled",
                "bakery",
                "grains",
                "tinsAndJars",
                "nutsAndSeeds",
                "cupboard",
                "spices",
                "frozen",
                "other",
                name="aisle",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(qty IS NULL) = (unit IS NULL)", name=op.f("ck_shopping_items_quantity")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopping_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shopping_items")),
    )
    op.create_table(
        "shopping_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_shopping_operations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shopping_operations")),
    )
    op.create_index(
        op.f("ix_shopping_operations_expires_at"),
        "shopping_operations",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum(
                "apple",
                "google",
                name="store",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "trial",
                "active",
                "grace",
                "expired",
                "none",
                name="entitlementstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "term",
            sa.Enum(
                "monthly",
                "quarterly",
                "semiannual",
                name="term",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "store_subscription_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "tv_pairings",
        sa.Column("code", sa.String(length=6), nullable=False),
        sa.Column("secret_hash", sa.String(length=64), nullable=False),
        sa.Column("tv_device_id", sa.String(length=100), nullable=False),
        sa.Column("device_name", sa.String(length=80), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tv_pairings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_tv_pairings")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_tv_pairings_secret_hash")),
    )
    op.create_index(op.f("ix_tv_pairings_expires_at"), "tv_pairings", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_tv_pairings_tv_device_id"), "tv_pairings", ["tv_device_id"], unique=False
    )
    op.create_index(op.f("ix_tv_pairings_user_id"), "tv_pairings", ["user_id"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_favourites_class_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "class_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_class_id"), "favourites", ["class_id"], unique=False)
    op.create_table(
        "planned_sessions",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=False),
        sa.Column("time", sa.String(length=5), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "done",
                "skipped",
                "missed",
                name="sessionstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum(
                "generated",
                "manual",
                "program",
                name="sessionorigin",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_planned_sessions_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_planned_sessions_plan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("plan_id", "id", name=op.f("pk_planned_sessions")),
    )
    op.create_index(
        op.f("ix_planned_sessions_class_id"), "planned_sessions", ["class_id"], unique=False
    )
    op.create_table(
        "playback_positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.Column("position_seconds", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "position_seconds BETWEEN 0 AND 86400",
            name=op.f("ck_playback_positions_position_seconds"),
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_playback_positions_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_playback_positions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "class_id", name=op.f("pk_playback_positions")),
    )
    op.create_index(
        op.f("ix_playback_positions_class_id"), "playback_positions", ["class_id"], unique=False
    )
    op.create_table(
        "program_sessions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("program_id", sa.Integer(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            'week BETWEEN 1 AND 12 AND "order" BETWEEN 1 AND 7',
            name=op.f("ck_program_sessions_position"),
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_program_sessions_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["program_id"],
            ["programs.id"],
            name=op.f("fk_program_sessions_program_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_program_sessions")),
        sa.UniqueConstraint(
            "program_id", "week", "order", name=op.f("uq_program_sessions_program_id_week_order")
        ),
    )
    op.create_index(
        op.f("ix_program_sessions_class_id"), "program_sessions", ["class_id"], unique=False
    )
    op.create_table(
        "video_uploads",
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.Column("video_key", sa.String(length=64), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "processing",
                "failed",
                name="uploadstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_video_uploads_class_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("class_id", name=op.f("pk_video_uploads")),
        sa.UniqueConstraint("video_key", name=op.f("uq_video_uploads_video_key")),
    )
    op.create_table(
        "workout_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Integer(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seconds_watched", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "seconds_watched BETWEEN 0 AND 86400", name=op.f("ck_workout_logs_seconds_watched")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_workout_logs_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workout_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_workout_logs")),
    )
    op.create_index(op.f("ix_workout_logs_class_id"), "workout_logs", ["class_id"], unique=False)
    op.create_index(
        op.f("ix_workout_logs_user_id_completed_at_id"),
        "workout_logs",
        ["user_id", "completed_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_workout_logs_user_id_completed_at_id"), table_name="workout_logs")
    op.drop_index(op.f("ix_workout_logs_class_id"), table_name="workout_logs")
    op.drop_table("workout_logs")
    op.drop_table("video_uploads")
    op.drop_index(op.f("ix_program_sessions_class_id"), table_name="program_sessions")
    op.drop_table("program_sessions")
    op.drop_index(op.f("ix_playback_positions_class_id"), table_name="playback_positions")
    op.drop_table("playback_positions")
    op.drop_index(op.f("ix_planned_sessions_class_id"), table_name="planned_sessions")
    op.drop_table("planned_sessions")
    op.drop_index(op.f("ix_favourites_class_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_tv_pairings_user_id"), table_name="tv_pairings")
    op.drop_index(op.f("ix_tv_pairings_tv_device_id"), table_name="tv_pairings")
    op.drop_index(op.f("ix_tv_pairings_expires_at"), table_name="tv_pairings")
    op.drop_table("tv_pairings")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_shopping_operations_expires_at"), table_name="shopping_operations")
    op.drop_table("shopping_operations")
    op.drop_table("shopping_items")
    op.drop_index(op.f("ix_recipe_ingredients_recipe_id"), table_name="recipe_ingredients")
    op.drop_index(op.f("ix_recipe_ingredients_ingredient_id"), table_name="recipe_ingredients")
    op.drop_table("recipe_ingredients")
    op.drop_index(op.f("ix_rate_limit_windows_user_id"), table_name="rate_limit_windows")
    op.drop_index(op.f("ix_rate_limit_windows_expires_at"), table_name="rate_limit_windows")
    op.drop_table("rate_limit_windows")
    op.drop_index(
        "uq_plans_current_user_id",
        table_name="plans",
        postgresql_where=sa.text("status <> 'archived'"),
    )
    op.drop_index(op.f("ix_plans_user_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_table("mood_entries")
    op.drop_index(op.f("ix_meals_recipe_id"), table_name="meals")
    op.drop_table("meals")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_table("hydration_entries")
    op.drop_index(op.f("ix_editor_sessions_expires_at"), table_name="editor_sessions")
    op.drop_index(op.f("ix_editor_sessions_editor_id"), table_name="editor_sessions")
    op.drop_table("editor_sessions")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_expires_at"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_classes_search_text"),
        table_name="classes",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_classes_published_at_id"), table_name="classes")
    op.drop_index(op.f("ix_classes_discipline_id_published_at_id"), table_name="classes")
    op.drop_index(op.f("ix_classes_coach_id_published_at_id"), table_name="classes")
    op.drop_table("classes")
    op.drop_table("video_deletions")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_nonces_expires_at"), table_name="sign_in_nonces")
    op.drop_table("sign_in_nonces")
    op.drop_index(
        op.f("ix_recipes_search_text"),
        table_name="recipes",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("recipes")
    op.drop_table("programs")
    op.drop_table("meal_plans")
    op.drop_table("ingredients")
    op.drop_index(op.f("ix_email_links_expires_at"), table_name="email_links")
    op.drop_index(op.f("ix_email_links_email"), table_name="email_links")
    op.drop_table("email_links")
    op.drop_table("editors")
    op.drop_table("coaches")
    op.drop_table("articles")
