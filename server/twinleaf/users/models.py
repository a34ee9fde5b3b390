from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base
from twinleaf.core.locales import SOURCE_LOCALE, Locale

# After a restore, a user is `unconfirmed` until they choose to continue, and then `waiting` until
# their partner has too.
RestoreStatus = Literal["unconfirmed", "waiting"]


class User(Base):
    __tablename__ = "users"
    # The target of the membership constraints of Couple.
    __table_args__ = (UniqueConstraint("id", "couple_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # NULL until profile setup.
    display_name: Mapped[str | None]
    photo_key: Mapped[UUID | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    locale: Mapped[Locale] = mapped_column(Text, server_default=SOURCE_LOCALE)
    # The active couple only.
    couple_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("couples.id", use_alter=True), index=True
    )
    # A phone that holds a higher count knows that its pairing was rolled back.
    pairing_count: Mapped[int] = mapped_column(server_default="0")
    muted_notification_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
    # deploy/after-restore.sql sets both.
    restore_status: Mapped[RestoreStatus | None] = mapped_column(Text)
    unshared_reflection_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
