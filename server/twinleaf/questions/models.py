from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base
from twinleaf.records.models import CoupleRecord

MAX_CHOICE_COUNT = 4

QuestionCategory = Literal[
    "everyday", "memories", "playful", "about_you", "appreciation", "home", "adventures", "future"
]


class Question(Base):
    __tablename__ = "questions"

    # What answers and phones refer to. It is random in a database that release 0.1.0 created.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The stable id from the data file, which is the same in every database.
    key: Mapped[str] = mapped_column(unique=True)
    day_index: Mapped[int] = mapped_column(unique=True)
    text: Mapped[str]
    category: Mapped[QuestionCategory] = mapped_column(Text)
    # The first date whose question count includes this row.
    available_on: Mapped[date]


class CustomQuestion(CoupleRecord):
    __tablename__ = "custom_questions"

    text: Mapped[str]
    question_date: Mapped[date]
    choices: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    # If set, each reader's app shows the pack's wording in that reader's locale.
    pack_question_id: Mapped[UUID | None]
