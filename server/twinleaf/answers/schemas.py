from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.records.schemas import AuthorId, RecordCreate, RecordRead
from twinleaf.schemas import CalendarDate, RequestModel, constrain_text

AnswerText = Annotated[str, constrain_text(1000)]


class AnswerCreate(RecordCreate):
    question_id: UUID
    question_date: CalendarDate
    text: AnswerText


class AnswerUpdate(RequestModel):
    text: AnswerText


class AnswerRead(RecordRead):
    user_id: AuthorId
    question_id: UUID
    question_date: date
    text: str | None = Field(description="null until the viewer has answered too.")
    answered_on: date
    revealed_at: datetime | None
    reveal_seen_at: datetime | None = Field(description="Always null on the partner's answer.")
    reminded_at: datetime | None
