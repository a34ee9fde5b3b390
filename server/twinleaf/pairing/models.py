from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base


class Invite(Base):
    """An unused invite. Accepting deletes the row; `Couple.invitee_id` records who used it."""

    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(primary_key=True)
    creator_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    expires_at: Mapped[datetime]
    notify_on_join: Mapped[bool] = mapped_column(server_default=false())
