from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column
from sqlalchemy.schema import SchemaItem

from twinleaf.core.database import Base

# The version of a record that only its author can see. It precedes every cursor.
UNSHARED_VERSION = 0


def build_record_table_args(*constraints: SchemaItem) -> tuple[SchemaItem, ...]:
    """Return the key and sync index of a record table, followed by its own `constraints`."""
    # Clients choose ids, so the key includes couple_id: no id can collide across couples.
    return (
        PrimaryKeyConstraint("couple_id", "id"),
        Index(None, "couple_id", "version"),
        *constraints,
    )


class CoupleRecord(Base):
    """The columns of every record that belongs to a couple and reaches phones by sync."""

    __abstract__ = True
    # The columns that hold a photo key or an array of them. Attachment, access, export and
    # deletion of the photos all follow from this declaration.
    photo_columns: ClassVar[tuple[str, ...]] = ()

    couple_id: Mapped[UUID] = mapped_column(ForeignKey("couples.id", ondelete="CASCADE"))
    id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The couple's version at the last change that both members can see, or UNSHARED_VERSION.
    version: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]

    @declared_attr.directive
    def __table_args__(cls) -> Any:
        return build_record_table_args()


class Tombstone(Base):
    """Tells phones to drop a record. It holds no content."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "couple_id", "version"),)

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Each member who could see the record has a row of their own.
    viewer_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    version: Mapped[int] = mapped_column(BigInteger)


class PrivateChange(Base):
    """A member's last change to a record that the partner may not learn of."""

    __tablename__ = "private_changes"
    __table_args__ = (Index(None, "viewer_id", "couple_id", "version"),)

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    viewer_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    table_name: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its record, and is then synced as a tombstone.
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Counts the private changes of this viewer in this couple.
    version: Mapped[int] = mapped_column(BigInteger)
    # True if only hidden columns of a shared record changed.
    is_record_shared: Mapped[bool]


class IdempotencyKey(Base):
    """A committed write. It lives as long as its couple: a phone can be offline for any time."""

    __tablename__ = "idempotency_keys"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    # A digest of the user id, method, path and Idempotency-Key header.
    request_digest: Mapped[bytes] = mapped_column(primary_key=True)


def get_collection_name(model: type[CoupleRecord]) -> str:
    """Return the name of `model` in routes and tombstones, such as `check-ins`."""
    return str(model.__tablename__).replace("_", "-")
