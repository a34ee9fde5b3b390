from datetime import date, datetime
from uuid import UUID

from twinleaf.core.schemas import ResponseModel
from twinleaf.questions.models import QuestionCategory


class DailyQuestionRead(ResponseModel):
    question_id: UUID
    question_date: date
    text: str
    category: QuestionCategory
    starts_at: datetime
    ends_at: datetime
