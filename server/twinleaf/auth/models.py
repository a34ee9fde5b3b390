from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base


class EmailCode(Base):
    """A one-time code that was mailed. An address can have several."""

    __tablename__ = "email_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    # The code with which this session last set a password. It identifies a retry of that request.
    password_code_hash: Mapped[bytes | None]


class RevokedSession(Base):
    """A session that was ended on purpose. One that is in neither table was lost in a restore."""

    __tablename__ = "revoked_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
