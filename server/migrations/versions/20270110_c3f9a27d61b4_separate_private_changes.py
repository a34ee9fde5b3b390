"""Separate private changes, and add checkpoints and the state after a restore"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "c3f9a27d61b4"
down_revision = "c3f19a7d52e6"


def build_owner_column(name: str, target: str) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), primary_key=True)


def upgrade() -> None:
    add_checkpoints()
    add_private_changes()
    op.create_table("revoked_sessions", sa.Column("id", sa.Uuid(), primary_key=True))
    op.add_column("users", sa.Column("restore_status", sa.Text()))
    for name in ("unshared_reflection_count", "pairing_count"):
        op.add_column("users", sa.Column(name, sa.Integer(), server_default="0", nullable=False))


def add_checkpoints() -> None:
    op.create_table(
        "checkpoints",
        build_owner_column("couple_id", "couples.id"),
        sa.Column("id", sa.Uuid(), primary_key=True),
    )
    op.alter_column("couples", "sync_epoch", new_column_name="creator_checkpoint_id", nullable=True)
    op.add_column("couples", sa.Column("invitee_checkpoint_id", sa.Uuid()))
    op.execute("UPDATE couples SET invitee_checkpoint_id = creator_checkpoint_id")
    op.execute("INSERT INTO checkpoints SELECT id, creator_checkpoint_id FROM couples")


def add_private_changes() -> None:
    op.create_table(
        "private_changes",
        build_owner_column("couple_id", "couples.id"),
        build_owner_column("viewer_id", "users.id"),
        sa.Column("table_name", sa.Text(), primary_key=True),
        sa.Column("record_id", sa.Uuid(), primary_key=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_record_shared", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "private_changes", ["viewer_id", "couple_id", "version"])
    op.execute("""
        INSERT INTO private_changes
        SELECT couple_id, author_id, 'reflections', id,
            row_number() OVER (PARTITION BY couple_id, author_id ORDER BY version), false
        FROM reflections WHERE NOT shared
    """)
    op.execute("UPDATE reflections SET version = 0 WHERE NOT shared")


def downgrade() -> None:
    op.drop_column("users", "pairing_count")
    op.drop_column("users", "unshared_reflection_count")
    op.drop_column("users", "restore_status")
    op.drop_table("revoked_sessions")
    op.drop_table("private_changes")
    op.drop_table("checkpoints")
    op.drop_column("couples", "invitee_checkpoint_id")
    op.drop_column("couples", "creator_checkpoint_id")
    # A new epoch makes every phone sync in full.
    new_epoch = sa.func.gen_random_uuid()
    op.add_column(
        "couples", sa.Column("sync_epoch", sa.Uuid(), server_default=new_epoch, nullable=False)
    )
    op.alter_column("couples", "sync_epoch", server_default=None)
    op.execute("UPDATE reflections SET version = 1 WHERE version = 0")
