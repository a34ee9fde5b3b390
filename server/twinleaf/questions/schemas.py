from datetime import date, datetime
from uuid import UUID

from twinleaf.core.schemas import ResponseModel
from twinleaf.questions.content import PackId
from twinleaf.questions.models import QuestionCategory


class DailyQuestionRead(ResponseModel):
    question_id: UUID
    question_date: date
    text: str
    category: QuestionCategory
    starts_at: datetime
    ends_at: datetime


class FirstQuestionRead(ResponseModel):
    question_id: UUID
    text: str
    category: QuestionCategory


class PackQuestionRead(ResponseModel):
    id: UUID
    text: str
    choices: list[str] | None


class QuestionPackRead(ResponseModel):
    id: PackId
    title: str
    questions: list[PackQuestionRead]
