from datetime import datetime
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base
from twinleaf.core.push import Platform


class Device(Base):
    """A push token. It belongs to one session at a time, and is deleted with it."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(Text)
    endpoint_id: Mapped[str]


class PushContent(TypedDict):
    title: str
    body: str
    data: dict[str, str]


class Push(Base):
    """A push to one user. A finished one remains, for the hourly limit and for its burst."""

    __tablename__ = "pushes"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(
            None,
            "priority",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[str]
    priority: Mapped[int]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # These two are NULL once the push is finished: sent, expired or without a recipient.
    content: Mapped[PushContent | None] = mapped_column(JSONB(none_as_null=True))
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    burst_key_hash: Mapped[bytes | None]
    burst_ends_at: Mapped[datetime | None]
