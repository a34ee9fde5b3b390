from datetime import date, datetime
from typing import ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base

# A couple is suspended from a restore until both partners have chosen to continue.
CoupleStatus = Literal["active", "suspended", "dissolved"]


def build_membership_constraint(member_column: str) -> ForeignKeyConstraint:
    """Require that `users.couple_id` of an active couple's member names that couple.

    A user has one `couple_id`, and therefore at most one active couple.
    """
    return ForeignKeyConstraint(
        [member_column, "active_id"],
        ["users.id", "users.couple_id"],
        deferrable=True,
        initially="DEFERRED",
    )


class Couple(Base):
    __tablename__ = "couples"
    __table_args__ = (
        CheckConstraint(
            "status = 'dissolved' OR (creator_id <> invitee_id) IS TRUE", name="two_members"
        ),
        build_membership_constraint("creator_id"),
        build_membership_constraint("invitee_id"),
    )
    # The columns that hold a photo key. Sync and the archive include their photos.
    photo_columns: ClassVar[tuple[str, ...]] = ("cover_photo_key",)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # A member column is NULL only in a dissolved couple, after that account is deleted.
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    invitee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[CoupleStatus] = mapped_column(Text, default="active")
    active_id: Mapped[UUID | None] = mapped_column(
        Computed("CASE WHEN status = 'active' THEN id END", persisted=True)
    )
    start_date: Mapped[date]
    # The photo is attached to the couple, or to the memory from which it was chosen.
    cover_photo_key: Mapped[UUID | None]
    created_at: Mapped[datetime]
    # Day 0 of the question schedule. It is stored so that a time zone change cannot move it.
    created_on: Mapped[date]
    # The latest day that was current before a change of the creator's time zone.
    shown_until: Mapped[date | None]
    dissolved_at: Mapped[datetime | None]
    # The Checkpoint of the last write that each member can see. NULL before the first.
    creator_checkpoint_id: Mapped[UUID | None]
    invitee_checkpoint_id: Mapped[UUID | None]
    # Incremented by every write that both members can see.
    version: Mapped[int] = mapped_column(BigInteger, default=1)
    # The version of the last change to this row or to a member's profile.
    details_version: Mapped[int] = mapped_column(BigInteger, default=1)

    @property
    def member_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.creator_id, self.invitee_id) if user_id is not None]


class Checkpoint(Base):
    """The random id of a committed write. A cursor that names an unknown one was rolled back."""

    __tablename__ = "checkpoints"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
