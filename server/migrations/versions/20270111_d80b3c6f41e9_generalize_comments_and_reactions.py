"""Let comments and reactions target any record"""

import sqlalchemy as sa
from alembic import op

revision = "d80b3c6f41e9"
down_revision = "a62e5f90c7d3"

TABLE_NAMES = ["comments", "reactions"]


def rename_record_table(old_name: str, new_name: str) -> None:
    op.rename_table(old_name, new_name)
    for template in ["pk_{}", "fk_{}_author_id", "fk_{}_couple_id"]:
        renaming = f"{template.format(old_name)} TO {template.format(new_name)}"
        op.execute(f"ALTER TABLE {new_name} RENAME CONSTRAINT {renaming}")
    for template in ["ix_{}_author_id", "ix_{}_couple_id_version"]:
        op.execute(f"ALTER INDEX {template.format(old_name)} RENAME TO {template.format(new_name)}")
    statement = sa.text("UPDATE tombstones SET collection = :new WHERE collection = :old")
    op.execute(statement.bindparams(old=old_name.replace("_", "-"), new=new_name.replace("_", "-")))


def add_target_columns(table_name: str) -> None:
    op.alter_column(table_name, "answer_id", new_column_name="target_id")
    op.add_column(table_name, sa.Column("target_collection", sa.Text()))
    user_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.add_column(table_name, sa.Column("target_author_id", sa.Uuid(), user_key, index=True))
    op.add_column(
        table_name,
        sa.Column("is_target_private", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(f"""
        UPDATE {table_name} AS response
        SET target_collection = 'answers', target_author_id = answers.author_id
        FROM answers
        WHERE answers.couple_id = response.couple_id AND answers.id = response.target_id
    """)
    # These answers were deleted with an account, whose couple can never be read again.
    op.execute(f"DELETE FROM {table_name} WHERE target_author_id IS NULL")
    op.alter_column(table_name, "target_collection", nullable=False)
    op.alter_column(table_name, "target_author_id", nullable=False)


def add_idempotency_keys(table_name: str) -> None:
    """A digest includes the path. A create whose response was lost must replay on the new one."""
    op.execute(f"""
        INSERT INTO idempotency_keys (couple_id, request_digest)
        SELECT couple_id, sha256(convert_to(
            concat(author_id, ' POST /couples/', couple_id, '/{table_name} ', id), 'UTF8'
        ))
        FROM (
            SELECT couple_id, author_id, id FROM {table_name}
            UNION SELECT couple_id, viewer_id, id FROM tombstones WHERE collection = '{table_name}'
        ) AS created
        ON CONFLICT DO NOTHING
    """)


def upgrade() -> None:
    op.drop_constraint("uq_answer_reactions_couple_id_answer_id", "answer_reactions")
    for table_name in TABLE_NAMES:
        rename_record_table(f"answer_{table_name}", table_name)
        add_target_columns(table_name)
        add_idempotency_keys(table_name)
    op.create_index(None, "comments", ["couple_id", "target_id"])
    op.create_unique_constraint(None, "reactions", ["couple_id", "target_id", "target_collection"])


def downgrade() -> None:
    op.drop_index("ix_comments_couple_id_target_id")
    for table_name in TABLE_NAMES:
        op.execute(f"DELETE FROM {table_name} WHERE target_collection <> 'answers'")
        for column_name in ["target_collection", "target_author_id", "is_target_private"]:
            op.drop_column(table_name, column_name)
        op.alter_column(table_name, "target_id", new_column_name="answer_id")
        rename_record_table(table_name, f"answer_{table_name}")
    op.create_unique_constraint(None, "answer_reactions", ["couple_id", "answer_id"])
