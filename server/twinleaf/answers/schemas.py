from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.core.schemas import CalendarDate, constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

AnswerText = Annotated[str, constrain_text(1000)]


class AnswerCreate(RecordCreate):
    question_id: UUID
    question_date: CalendarDate
    text: AnswerText


class AnswerUpdate(RecordUpdate):
    text: AnswerText


class AnswerRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="userId")]
    question_id: UUID
    question_date: date
    text: Annotated[str | None, Field(description="null until the viewer has answered too.")]
    answered_on: date
    revealed_at: datetime | None
    reveal_seen_at: Annotated[
        datetime | None, Field(description="Always null on the partner's answer.")
    ]
    reminded_at: datetime | None
