"""Keep several codes per address, and the code that set a password"""

import sqlalchemy as sa
from alembic import op

revision = "c3f19a7d52e6"
down_revision = "3c9a7d51e2b6"


def upgrade() -> None:
    op.drop_constraint(op.f("pk_email_codes"), "email_codes")
    op.create_primary_key(op.f("pk_email_codes"), "email_codes", ["email_hash", "code_hash"])
    op.add_column("user_sessions", sa.Column("password_code_hash", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("user_sessions", "password_code_hash")
    # The previous key allows one code per address. Codes last only 10 minutes.
    op.execute("DELETE FROM email_codes")
    op.drop_constraint(op.f("pk_email_codes"), "email_codes")
    op.create_primary_key(op.f("pk_email_codes"), "email_codes", ["email_hash"])
