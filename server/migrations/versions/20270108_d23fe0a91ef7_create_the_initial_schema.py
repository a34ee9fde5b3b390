"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "d23fe0a91ef7"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("available_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("day_index", name=op.f("uq_questions_day_index")),
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_attempts")),
    )
    op.create_index(
        op.f("ix_rate_limit_attempts_key_hash"), "rate_limit_attempts", ["key_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=True),
        sa.Column("muted_notification_kinds", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("id", "couple_id", name=op.f("uq_users_id_couple_id")),
    )
    op.create_index(op.f("ix_users_couple_id"), "users", ["couple_id"], unique=False)
    op.create_table(
        "couples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("invitee_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column(
            "active_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN status = 'active' THEN id END", persisted=True),
            nullable=True,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_on", sa.Date(), nullable=False),
        sa.Column("dissolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("details_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "status = 'dissolved' OR (creator_id <> invitee_id) IS TRUE",
            name=op.f("ck_couples_two_members"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id", "active_id"],
            ["users.id", "users.couple_id"],
            name=op.f("fk_couples_creator_id_active_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_couples_creator_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id", "active_id"],
            ["users.id", "users.couple_id"],
            name=op.f("fk_couples_invitee_id_active_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id"], ["users.id"], name=op.f("fk_couples_invitee_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_couples")),
    )
    op.create_foreign_key(op.f("fk_users_couple_id"), "users", "couples", ["couple_id"], ["id"])
    op.create_index(op.f("ix_couples_creator_id"), "couples", ["creator_id"], unique=False)
    op.create_index(op.f("ix_couples_invitee_id"), "couples", ["invitee_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_invites_creator_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invites")),
        sa.UniqueConstraint("creator_id", name=op.f("uq_invites_creator_id")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "anniversaries",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("recurs_yearly", sa.Boolean(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_anniversaries_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_anniversaries_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_anniversaries")),
    )
    op.create_index(
        op.f("ix_anniversaries_author_id"), "anniversaries", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_anniversaries_couple_id_version"),
        "anniversaries",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "answer_comments",
        sa.Column("answer_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_answer_comments_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_answer_comments_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_answer_comments")),
    )
    op.create_index(
        op.f("ix_answer_comments_author_id"), "answer_comments", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_answer_comments_couple_id_version"),
        "answer_comments",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "answer_reactions",
        sa.Column("answer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_answer_reactions_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_answer_reactions_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_answer_reactions")),
        sa.UniqueConstraint(
            "couple_id", "answer_id", name=op.f("uq_answer_reactions_couple_id_answer_id")
        ),
    )
    op.create_index(
        op.f("ix_answer_reactions_author_id"), "answer_reactions", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_answer_reactions_couple_id_version"),
        "answer_reactions",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "answers",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("question_date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("answered_on", sa.Date(), nullable=False),
        sa.Column("revealed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reveal_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_answers_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_answers_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_answers")),
        sa.UniqueConstraint(
            "couple_id",
            "question_date",
            "question_id",
            "author_id",
            name=op.f("uq_answers_couple_id_question_date_question_id_author_id"),
        ),
    )
    op.create_index(op.f("ix_answers_author_id"), "answers", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_answers_couple_id_version"), "answers", ["couple_id", "version"], unique=False
    )
    op.create_table(
        "check_ins",
        sa.Column("mood", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_check_ins_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_check_ins_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_check_ins")),
    )
    op.create_index(op.f("ix_check_ins_author_id"), "check_ins", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_check_ins_couple_id_version"), "check_ins", ["couple_id", "version"], unique=False
    )
    op.create_table(
        "contributions",
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_contributions_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_contributions_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_contributions")),
    )
    op.create_index(
        op.f("ix_contributions_author_id"), "contributions", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_contributions_couple_id_version"),
        "contributions",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "custom_questions",
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("question_date", sa.Date(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_custom_questions_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_custom_questions_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_custom_questions")),
    )
    op.create_index(
        op.f("ix_custom_questions_author_id"), "custom_questions", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_custom_questions_couple_id_version"),
        "custom_questions",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("endpoint_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "funds",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("goal_name", sa.Text(), nullable=False),
        sa.Column("goal_amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_funds_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", name=op.f("pk_funds")),
    )
    op.create_table(
        "gratitudes",
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_gratitudes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_gratitudes_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_gratitudes")),
    )
    op.create_index(op.f("ix_gratitudes_author_id"), "gratitudes", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_gratitudes_couple_id_version"),
        "gratitudes",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_idempotency_keys_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "request_digest", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "memories",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("happened_on", sa.Date(), nullable=False),
        sa.Column("photo_keys", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=True),
        sa.Column("is_capsule", sa.Boolean(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_memories_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_memories_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_memories")),
    )
    op.create_index(op.f("ix_memories_author_id"), "memories", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_memories_couple_id_version"), "memories", ["couple_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_memories_opens_at"),
        "memories",
        ["opens_at"],
        unique=False,
        postgresql_where=sa.text("opens_at IS NOT NULL AND opened_at IS NULL"),
    )
    op.create_table(
        "photos",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=True),
        sa.Column("parent_table", sa.Text(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_photos_couple_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_couple_id"), "photos", ["couple_id"], unique=False)
    op.create_index(op.f("ix_photos_parent_id"), "photos", ["parent_id"], unique=False)
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
    op.create_table(
        "plans",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target_date", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_plans_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_plans_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_author_id"), "plans", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_plans_couple_id_version"), "plans", ["couple_id", "version"], unique=False
    )
    op.create_table(
        "question_reminders",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("question_date", sa.Date(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_question_reminders_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_question_reminders_sender_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "couple_id",
            "question_date",
            "question_id",
            "sender_id",
            name=op.f("pk_question_reminders"),
        ),
    )
    op.create_index(
        op.f("ix_question_reminders_sender_id"), "question_reminders", ["sender_id"], unique=False
    )
    op.create_table(
        "reflections",
        sa.Column("prompt_text", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reflections_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_reflections_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_reflections")),
    )
    op.create_index(op.f("ix_reflections_author_id"), "reflections", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reflections_couple_id_version"),
        "reflections",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "signals",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("pattern", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_signals_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_signals_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_signals")),
    )
    op.create_index(op.f("ix_signals_author_id"), "signals", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_signals_couple_id_created_at"),
        "signals",
        ["couple_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signals_couple_id_version"), "signals", ["couple_id", "version"], unique=False
    )
    op.create_table(
        "songs",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_songs_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_songs_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_songs")),
    )
    op.create_index(op.f("ix_songs_author_id"), "songs", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_songs_couple_id_version"), "songs", ["couple_id", "version"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_tombstones_couple_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"], ["users.id"], name=op.f("fk_tombstones_viewer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "couple_id", "collection", "id", "viewer_id", name=op.f("pk_tombstones")
        ),
    )
    op.create_index(
        op.f("ix_tombstones_couple_id_version"),
        "tombstones",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_tombstones_viewer_id"), "tombstones", ["viewer_id"], unique=False)
    op.create_table(
        "vision_cards",
        sa.Column("image_key", sa.Uuid(), nullable=True),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_vision_cards_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_vision_cards_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_vision_cards")),
    )
    op.create_index(op.f("ix_vision_cards_author_id"), "vision_cards", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_vision_cards_couple_id_version"),
        "vision_cards",
        ["couple_id", "version"],
        unique=False,
    )
    op.create_table(
        "wish_items",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("link_text", sa.Text(), nullable=True),
        sa.Column("price", sa.Numeric(), nullable=True),
        sa.Column("got", sa.Boolean(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_wish_items_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_wish_items_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f("pk_wish_items")),
    )
    op.create_index(op.f("ix_wish_items_author_id"), "wish_items", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_wish_items_couple_id_version"),
        "wish_items",
        ["couple_id", "version"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_wish_items_couple_id_version"), table_name="wish_items")
    op.drop_index(op.f("ix_wish_items_author_id"), table_name="wish_items")
    op.drop_table("wish_items")
    op.drop_index(op.f("ix_vision_cards_couple_id_version"), table_name="vision_cards")
    op.drop_index(op.f("ix_vision_cards_author_id"), table_name="vision_cards")
    op.drop_table("vision_cards")
    op.drop_index(op.f("ix_tombstones_viewer_id"), table_name="tombstones")
    op.drop_index(op.f("ix_tombstones_couple_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_songs_couple_id_version"), table_name="songs")
    op.drop_index(op.f("ix_songs_author_id"), table_name="songs")
    op.drop_table("songs")
    op.drop_index(op.f("ix_signals_couple_id_version"), table_name="signals")
    op.drop_index(op.f("ix_signals_couple_id_created_at"), table_name="signals")
    op.drop_index(op.f("ix_signals_author_id"), table_name="signals")
    op.drop_table("signals")
    op.drop_index(op.f("ix_reflections_couple_id_version"), table_name="reflections")
    op.drop_index(op.f("ix_reflections_author_id"), table_name="reflections")
    op.drop_table("reflections")
    op.drop_index(op.f("ix_question_reminders_sender_id"), table_name="question_reminders")
    op.drop_table("question_reminders")
    op.drop_index(op.f("ix_plans_couple_id_version"), table_name="plans")
    op.drop_index(op.f("ix_plans_author_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_photos_uploader_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_parent_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_couple_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_memories_opens_at"),
        table_name="memories",
        postgresql_where=sa.text("opens_at IS NOT NULL AND opened_at IS NULL"),
    )
    op.drop_index(op.f("ix_memories_couple_id_version"), table_name="memories")
    op.drop_index(op.f("ix_memories_author_id"), table_name="memories")
    op.drop_table("memories")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_gratitudes_couple_id_version"), table_name="gratitudes")
    op.drop_index(op.f("ix_gratitudes_author_id"), table_name="gratitudes")
    op.drop_table("gratitudes")
    op.drop_table("funds")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_custom_questions_couple_id_version"), table_name="custom_questions")
    op.drop_index(op.f("ix_custom_questions_author_id"), table_name="custom_questions")
    op.drop_table("custom_questions")
    op.drop_index(op.f("ix_contributions_couple_id_version"), table_name="contributions")
    op.drop_index(op.f("ix_contributions_author_id"), table_name="contributions")
    op.drop_table("contributions")
    op.drop_index(op.f("ix_check_ins_couple_id_version"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_author_id"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_answers_couple_id_version"), table_name="answers")
    op.drop_index(op.f("ix_answers_author_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_answer_reactions_couple_id_version"), table_name="answer_reactions")
    op.drop_index(op.f("ix_answer_reactions_author_id"), table_name="answer_reactions")
    op.drop_table("answer_reactions")
    op.drop_index(op.f("ix_answer_comments_couple_id_version"), table_name="answer_comments")
    op.drop_index(op.f("ix_answer_comments_author_id"), table_name="answer_comments")
    op.drop_table("answer_comments")
    op.drop_index(op.f("ix_anniversaries_couple_id_version"), table_name="anniversaries")
    op.drop_index(op.f("ix_anniversaries_author_id"), table_name="anniversaries")
    op.drop_table("anniversaries")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("invites")
    op.drop_index(op.f("ix_couples_invitee_id"), table_name="couples")
    op.drop_index(op.f("ix_couples_creator_id"), table_name="couples")
    op.drop_constraint(op.f("fk_users_couple_id"), "users")
    op.drop_table("couples")
    op.drop_index(op.f("ix_users_couple_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_rate_limit_attempts_key_hash"), table_name="rate_limit_attempts")
    op.drop_table("rate_limit_attempts")
    op.drop_table("questions")
    op.drop_table("email_codes")
