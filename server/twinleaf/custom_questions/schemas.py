from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.core.schemas import CalendarDate, constrain_text
from twinleaf.records.schemas import RecordCreate, RecordRead

QuestionText = Annotated[str, constrain_text(200)]


class CustomQuestionCreate(RecordCreate):
    text: QuestionText
    question_date: CalendarDate | None = Field(
        default=None, description="Defaults to the couple's current date."
    )


class CustomQuestionRead(RecordRead):
    author_id: UUID
    text: str
    question_date: date
