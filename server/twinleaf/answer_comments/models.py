from uuid import UUID

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class AnswerComment(CoupleRecord):
    """A reply. The comments on both answers of a question form one thread."""

    __tablename__ = "answer_comments"

    answer_id: Mapped[UUID]
    text: Mapped[str]
