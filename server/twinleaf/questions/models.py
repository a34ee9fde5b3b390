from datetime import date
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.database import Base

QuestionCategory = Literal[
    "everyday", "memories", "playful", "about_you", "appreciation", "home", "adventures", "future"
]


class Question(Base):
    __tablename__ = "questions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    day_index: Mapped[int] = mapped_column(unique=True)
    text: Mapped[str]
    category: Mapped[QuestionCategory] = mapped_column(Text)
    # The first date whose question count includes this row.
    available_on: Mapped[date]
