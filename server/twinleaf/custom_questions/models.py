from datetime import date

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class CustomQuestion(CoupleRecord):
    __tablename__ = "custom_questions"

    text: Mapped[str]
    question_date: Mapped[date]
