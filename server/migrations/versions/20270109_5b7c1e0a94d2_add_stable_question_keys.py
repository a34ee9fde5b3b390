"""Add stable question keys"""

import sqlalchemy as sa
from alembic import op

revision = "5b7c1e0a94d2"
down_revision = "d23fe0a91ef7"


def upgrade() -> None:
    op.add_column("questions", sa.Column("key", sa.Text(), nullable=True))
    # day_index is the row's zero-based index in bank.tsv, whose keys count from daily-0001.
    op.execute("UPDATE questions SET key = 'daily-' || lpad((day_index + 1)::text, 4, '0')")
    op.alter_column("questions", "key", nullable=False)
    op.create_unique_constraint(op.f("uq_questions_key"), "questions", ["key"])


def downgrade() -> None:
    op.drop_column("questions", "key")
