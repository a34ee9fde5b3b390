from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base


class Photo(Base):
    __tablename__ = "photos"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL marks the photo as released: nobody can read it, and its files await deletion.
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The couple whose quota the photo uses. NULL for a profile photo.
    couple_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("couples.id", ondelete="SET NULL"), index=True
    )
    # The one row whose visibility the photo takes. Both are NULL until it is attached.
    # The table is `users`, `couples` or that of a record type.
    parent_table: Mapped[str | None]
    parent_id: Mapped[UUID | None] = mapped_column(index=True)
    byte_count: Mapped[int]
    created_at: Mapped[datetime]
    # Of the full size, in pixels. These three are NULL, and the medium size is missing, for a
    # photo of release 0.1.0 that `backfill_photos` has not reached.
    width: Mapped[int | None]
    height: Mapped[int | None]
    blurhash: Mapped[str | None]


class DeletionHold(Base):
    """Keeps the files of released photos in the blob store."""

    __tablename__ = "deletion_holds"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The couples whose photos are held, and the users whose profile photos are. NULL holds all.
    owner_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    expires_at: Mapped[datetime]
