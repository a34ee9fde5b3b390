"""Add several goals, the currency of wishes, gift ideas and plan steps"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "a6d2f48c91b7"
down_revision = "d81b4f60c7a2"


def upgrade() -> None:
    add_wish_currency()
    convert_funds_to_records()
    op.add_column("plans", sa.Column("note", sa.Text(), nullable=True))
    create_record_table(
        "plan_steps",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
    )
    create_record_table(
        "gift_ideas",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("link_text", sa.Text(), nullable=True),
        sa.Column("price", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("wish_item_id", sa.Uuid(), nullable=True),
    )


def add_wish_currency() -> None:
    op.add_column("wish_items", sa.Column("currency", sa.Text(), nullable=True))
    op.execute("""
        UPDATE wish_items SET currency = funds.currency
        FROM funds WHERE funds.couple_id = wish_items.couple_id AND price IS NOT NULL
    """)


def convert_funds_to_records() -> None:
    """A couple's one fund takes the couple's id, from which phones derive it offline."""
    op.execute("CREATE TEMPORARY TABLE single_funds AS TABLE funds")
    # A contribution could arrive before its fund. XXX is ISO 4217's code for no currency.
    op.execute("""
        INSERT INTO single_funds (couple_id, goal_name, goal_amount, currency, version)
        SELECT couple_id, 'Our fund', least(sum(amount), 999999999999), 'XXX', min(version)
        FROM contributions
        WHERE NOT EXISTS (SELECT FROM funds WHERE funds.couple_id = contributions.couple_id)
        GROUP BY couple_id
    """)
    op.drop_table("funds")
    create_record_table(
        "funds",
        sa.Column("goal_name", sa.Text(), nullable=False),
        sa.Column("goal_amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
    )
    # A couple whose two accounts are deleted can never be restored, so its fund is dropped.
    op.execute("""
        INSERT INTO funds (
            couple_id, id, author_id, version, created_at,
            goal_name, goal_amount, currency, is_finished
        )
        SELECT
            couple_id, couple_id, coalesce(creator_id, invitee_id), single_funds.version,
            couples.created_at, goal_name, goal_amount, currency, false
        FROM single_funds JOIN couples ON couples.id = couple_id
        WHERE coalesce(creator_id, invitee_id) IS NOT NULL
    """)
    op.drop_table("single_funds")
    op.add_column("contributions", sa.Column("fund_id", sa.Uuid(), nullable=True))
    op.execute("UPDATE contributions SET fund_id = couple_id")
    op.alter_column("contributions", "fund_id", nullable=False)


def create_record_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        *columns,
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f(f"fk_{name}_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f(f"fk_{name}_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("couple_id", "id", name=op.f(f"pk_{name}")),
    )
    op.create_index(op.f(f"ix_{name}_author_id"), name, ["author_id"])
    op.create_index(op.f(f"ix_{name}_couple_id_version"), name, ["couple_id", "version"])


def downgrade() -> None:
    op.drop_table("gift_ideas")
    op.drop_table("plan_steps")
    op.drop_column("plans", "note")
    op.drop_column("wish_items", "currency")
    op.drop_column("contributions", "fund_id")
    op.drop_index(op.f("ix_funds_couple_id_version"), "funds")
    for column_name in ("id", "author_id", "created_at", "is_finished", "finished_at"):
        op.drop_column("funds", column_name)
    # This fails if a couple has several funds, rather than merge their currencies.
    op.create_primary_key(op.f("pk_funds"), "funds", ["couple_id"])
