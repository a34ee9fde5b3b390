"""Add the locale of users"""

import sqlalchemy as sa
from alembic import op

revision = "71d4b8e2a05c"
down_revision = "a6d2f48c91b7"


def upgrade() -> None:
    op.add_column("users", sa.Column("locale", sa.Text(), server_default="en", nullable=False))


def downgrade() -> None:
    op.drop_column("users", "locale")
