from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base
from twinleaf.records.models import CoupleRecord, build_record_table_args


class Answer(CoupleRecord):
    __tablename__ = "answers"
    __table_args__ = build_record_table_args(
        UniqueConstraint("couple_id", "question_date", "question_id", "author_id")
    )

    photo_columns = ("photo_key",)

    # The id of a bank question or of a custom question.
    question_id: Mapped[UUID]
    question_date: Mapped[date]
    # At least one of these three is set.
    text: Mapped[str | None]
    photo_key: Mapped[UUID | None]
    choice_index: Mapped[int | None]
    answered_on: Mapped[date]
    # Set on both answers by the second one, after which neither can change.
    revealed_at: Mapped[datetime | None]
    reveal_seen_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]


class QuestionReminder(Base):
    """The one reminder of a question. It outlives an answer that is withdrawn."""

    __tablename__ = "question_reminders"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    question_date: Mapped[date] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    sender_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sent_at: Mapped[datetime]
