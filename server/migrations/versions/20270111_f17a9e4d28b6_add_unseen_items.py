"""Add unseen items, and the time at which a reflection was shared"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "f17a9e4d28b6"
down_revision = "d80b3c6f41e9"


def build_owner_column(name: str, target: str) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), nullable=False)


def upgrade() -> None:
    op.add_column("reflections", sa.Column("shared_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE reflections SET shared_at = created_at WHERE shared")
    op.create_table(
        "unseen_items",
        build_owner_column("couple_id", "couples.id"),
        sa.Column("id", sa.Uuid(), nullable=False),
        build_owner_column("author_id", "users.id"),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("target_collection", sa.Text()),
        sa.Column("target_id", sa.Uuid()),
        sa.PrimaryKeyConstraint("couple_id", "id"),
        sa.UniqueConstraint("couple_id", "author_id", "collection", "record_id"),
    )
    op.create_index(None, "unseen_items", ["author_id"])
    op.create_index(None, "unseen_items", ["couple_id", "version"])
    add_initial_items()


def add_initial_items() -> None:
    """Only what release 0.1.0 showed as new starts unseen.

    Phones alone know which capsules were opened, so recent ones get items that phones then clear.
    """
    op.execute("""
        INSERT INTO unseen_items
            (couple_id, author_id, collection, record_id, created_at, id, version)
        SELECT *, gen_random_uuid(), 0 FROM (
            SELECT couple_id, author_id, 'answers', id, revealed_at FROM answers
            WHERE revealed_at IS NOT NULL AND reveal_seen_at IS NULL
            UNION ALL
            SELECT couples.id, users.id, 'signals', signals.id, signals.created_at FROM signals
            JOIN couples ON couples.id = signals.couple_id
            JOIN users ON users.id IN (creator_id, invitee_id) AND users.id <> author_id
            WHERE kind = 'heartbeat' AND seen_at IS NULL
                AND signals.created_at > now() - interval '30 days'
            UNION ALL
            SELECT couples.id, users.id, 'memories', memories.id, opened_at FROM memories
            JOIN couples ON couples.id = memories.couple_id
            JOIN users ON users.id IN (creator_id, invitee_id)
            WHERE opened_at > now() - interval '30 days'
        ) AS unseen
    """)
    op.execute("""
        INSERT INTO private_changes
            (couple_id, viewer_id, table_name, record_id, is_record_shared, version)
        SELECT couple_id, author_id, 'unseen_items', id, false,
            row_number() OVER (PARTITION BY couple_id, author_id) + (
                SELECT coalesce(max(change.version), 0) FROM private_changes AS change
                WHERE change.couple_id = item.couple_id AND change.viewer_id = item.author_id
            )
        FROM unseen_items AS item
    """)


def downgrade() -> None:
    op.execute("DELETE FROM private_changes WHERE table_name = 'unseen_items'")
    op.drop_table("unseen_items")
    op.drop_column("reflections", "shared_at")
