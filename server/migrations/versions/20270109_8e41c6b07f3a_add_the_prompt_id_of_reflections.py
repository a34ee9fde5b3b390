"""Add the prompt id of reflections"""

import sqlalchemy as sa
from alembic import op

revision = "8e41c6b07f3a"
down_revision = "5b7c1e0a94d2"


def upgrade() -> None:
    op.add_column("reflections", sa.Column("prompt_id", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("reflections", "prompt_id")
