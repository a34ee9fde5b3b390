"""The one list of record types. It drives sync, export and the isolation tests."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.anniversaries.models import Anniversary
from twinleaf.answer_comments.models import AnswerComment
from twinleaf.answer_reactions.models import AnswerReaction
from twinleaf.answers.models import Answer
from twinleaf.answers.visibility import redact_answer
from twinleaf.check_ins.models import CheckIn
from twinleaf.custom_questions.models import CustomQuestion
from twinleaf.fund.models import Contribution
from twinleaf.gratitudes.models import Gratitude
from twinleaf.memories.models import Memory
from twinleaf.memories.visibility import redact_memory
from twinleaf.plans.models import Plan
from twinleaf.records.models import CoupleRecord
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.reflections.models import Reflection
from twinleaf.reflections.visibility import redact_reflection
from twinleaf.signals.models import Signal
from twinleaf.signals.visibility import redact_signal
from twinleaf.songs.models import Song
from twinleaf.vision_cards.models import VisionCard
from twinleaf.wish_items.models import WishItem


def keep_row(row: RecordRow, viewer: Viewer) -> RecordRow:
    return row


@dataclass(frozen=True)
class RecordType:
    model: type[CoupleRecord]
    # Returns the row as the viewer may see it, or None if the viewer may not know of it.
    redact_row: Callable[[RecordRow, Viewer], RecordRow | None] = keep_row
    # Older records are left out of sync, and stay in the export.
    max_sync_age: timedelta | None = None

    @cached_property
    def rows_query(self) -> Select[Any]:
        """Selects the rows of `couple_id` in version order."""
        # Untyped columns skip SQLAlchemy's copy of each array that psycopg has already decoded.
        columns: list[ColumnElement[Any]] = [column(typed.name) for typed in self.model.__table__.c]
        return (
            select(*columns)
            .where(self.model.couple_id == bindparam("couple_id"))
            .order_by(self.model.version)
        )


# Each key is a table name, and a field of sync.schemas.RecordCollections.
RECORD_TYPES = {
    "anniversaries": RecordType(Anniversary),
    "answer_comments": RecordType(AnswerComment),
    "answer_reactions": RecordType(AnswerReaction),
    "answers": RecordType(Answer, redact_answer),
    "check_ins": RecordType(CheckIn),
    "contributions": RecordType(Contribution),
    "custom_questions": RecordType(CustomQuestion),
    "gratitudes": RecordType(Gratitude),
    "memories": RecordType(Memory, redact_memory),
    "plans": RecordType(Plan),
    "reflections": RecordType(Reflection, redact_reflection),
    "signals": RecordType(Signal, redact_signal, max_sync_age=timedelta(days=30)),
    "songs": RecordType(Song),
    "vision_cards": RecordType(VisionCard),
    "wish_items": RecordType(WishItem),
}


async def load_visible_rows(
    connection: AsyncConnection,
    record_type: RecordType,
    couple_id: UUID,
    viewer: Viewer,
    *conditions: ColumnElement[bool],
) -> list[RecordRow]:
    """Return the matching records as `viewer` may see them. Every read goes through here."""
    query = record_type.rows_query.where(*conditions)
    result = await connection.execute(query, {"couple_id": couple_id})
    column_names = list(result.keys())
    rows = (dict(zip(column_names, values, strict=True)) for values in result.all())
    redacted_rows = (record_type.redact_row(row, viewer) for row in rows)
    return [row for row in redacted_rows if row is not None]
