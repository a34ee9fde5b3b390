from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from twinleaf.core.schemas import CalendarDate, constrain_text
from twinleaf.questions.models import MAX_CHOICE_COUNT
from twinleaf.records.schemas import RecordCreate, RecordRead

QuestionText = Annotated[str, constrain_text(200)]
ChoiceText = Annotated[str, constrain_text(80)]
Choices = Annotated[list[ChoiceText], Field(min_length=2, max_length=MAX_CHOICE_COUNT)]


class CustomQuestionCreate(RecordCreate):
    text: QuestionText
    question_date: CalendarDate | None = Field(
        default=None, description="Defaults to the couple's current date."
    )
    choices: Choices | None = Field(default=None, description="Defaults to the pack question's.")
    pack_question_id: UUID | None = None

    @field_validator("choices")
    @classmethod
    def validate_distinct_choices(cls, choices: list[str] | None) -> list[str] | None:
        if choices and len({choice.casefold() for choice in choices}) < len(choices):
            raise ValueError("must be distinct")
        return choices


class CustomQuestionRead(RecordRead):
    author_id: UUID
    text: str
    question_date: date
    choices: list[str] | None
    pack_question_id: UUID | None
