from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from twinleaf.core.schemas import CalendarDate, constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.questions.models import MAX_CHOICE_COUNT
from twinleaf.records.schemas import RecordCreate, RecordRead

# Blank text is stored as null.
AnswerText = Annotated[
    str, constrain_text(1000, min_length=0), AfterValidator(lambda text: text or None)
]
ChoiceIndex = Annotated[int, Field(ge=0, lt=MAX_CHOICE_COUNT, strict=True)]


class AnswerCreate(RecordCreate):
    """An answer needs at least one of `text`, `photoKey` and `choiceIndex`."""

    question_id: UUID
    question_date: CalendarDate
    text: AnswerText | None = None
    photo_key: UUID | None = None
    choice_index: ChoiceIndex | None = None


class AnswerUpdate(RecordUpdate):
    text: AnswerText | None = None
    photo_key: UUID | None = None
    choice_index: ChoiceIndex | None = None


class AnswerRead(RecordRead):
    """The partner's `text`, `photoKey` and `choiceIndex` are null until both have answered."""

    author_id: Annotated[UUID, Field(serialization_alias="userId")]
    question_id: UUID
    question_date: date
    text: str | None
    photo_key: UUID | None
    choice_index: int | None
    answered_on: date
    revealed_at: datetime | None
    reveal_seen_at: Annotated[
        datetime | None, Field(description="Always null on the partner's answer.")
    ]
    reminded_at: datetime | None
