"""Add photo previews and deletion holds"""

import sqlalchemy as sa
from alembic import op

revision = "a6d2f84c19e5"
down_revision = "c3f9a27d61b4"


def upgrade() -> None:
    op.add_column("photos", sa.Column("width", sa.Integer(), nullable=True))
    op.add_column("photos", sa.Column("height", sa.Integer(), nullable=True))
    op.add_column("photos", sa.Column("blurhash", sa.Text(), nullable=True))
    op.create_table(
        "deletion_holds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_holds")),
    )


def downgrade() -> None:
    op.drop_table("deletion_holds")
    op.drop_column("photos", "blurhash")
    op.drop_column("photos", "height")
    op.drop_column("photos", "width")
