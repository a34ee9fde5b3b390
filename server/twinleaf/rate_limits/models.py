from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base


class RateLimitAttempt(Base):
    """One attempt, which counts against its key until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key_hash: Mapped[bytes] = mapped_column(index=True)
    expires_at: Mapped[datetime]
