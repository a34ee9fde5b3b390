"""Add photos to answers, check-ins and couples, choices to questions, and the join push"""

import sqlalchemy as sa
from alembic import op

revision = "a62e5f90c7d3"
down_revision = "71d4b8e2a05c"


def upgrade() -> None:
    op.alter_column("answers", "text", nullable=True)
    op.add_column("answers", sa.Column("photo_key", sa.Uuid()))
    op.add_column("answers", sa.Column("choice_index", sa.Integer()))
    op.add_column("check_ins", sa.Column("photo_key", sa.Uuid()))
    op.add_column("couples", sa.Column("cover_photo_key", sa.Uuid()))
    op.add_column("custom_questions", sa.Column("choices", sa.ARRAY(sa.Text())))
    op.add_column("custom_questions", sa.Column("pack_question_id", sa.Uuid()))
    op.add_column(
        "invites",
        sa.Column("notify_on_join", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("invites", "notify_on_join")
    op.drop_column("custom_questions", "pack_question_id")
    op.drop_column("custom_questions", "choices")
    op.drop_column("couples", "cover_photo_key")
    op.drop_column("check_ins", "photo_key")
    op.drop_column("answers", "choice_index")
    op.drop_column("answers", "photo_key")
    op.execute("UPDATE answers SET text = '' WHERE text IS NULL")
    op.alter_column("answers", "text", nullable=False)
