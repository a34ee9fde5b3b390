"""Keep shown questions answerable"""

import sqlalchemy as sa
from alembic import op

revision = "d81b4f60c7a2"
down_revision = "a6d2f84c19e5"


def upgrade() -> None:
    op.add_column("couples", sa.Column("shown_until", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("couples", "shown_until")
