from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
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
