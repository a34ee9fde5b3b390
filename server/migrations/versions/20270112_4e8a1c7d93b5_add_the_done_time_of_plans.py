"""Add the time at which a plan was marked as done"""

import sqlalchemy as sa
from alembic import op

revision = "4e8a1c7d93b5"
down_revision = "f17a9e4d28b6"


def upgrade() -> None:
    op.add_column("plans", sa.Column("done_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("plans", "done_at")
