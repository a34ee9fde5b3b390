from typing import Literal
from uuid import UUID

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord, build_record_table_args

ReactionKind = Literal["love", "laugh", "wow"]


class AnswerReaction(CoupleRecord):
    __tablename__ = "answer_reactions"
    __table_args__ = build_record_table_args(UniqueConstraint("couple_id", "answer_id"))

    answer_id: Mapped[UUID]
    kind: Mapped[ReactionKind] = mapped_column(Text)
