"""A response is a comment or a reaction on another record, which is its target."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord, build_record_table_args

TargetCollection = Literal["answers", "check-ins", "gratitudes", "memories", "reflections"]
ReactionKind = Literal["love", "laugh", "wow"]


class ResponseRecord(CoupleRecord):
    __abstract__ = True

    target_collection: Mapped[TargetCollection] = mapped_column(Text)
    target_id: Mapped[UUID]
    # Deleting this account deletes the target, and through this key its responses.
    target_author_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # True while the target is an unshared reflection.
    is_target_private: Mapped[bool] = mapped_column(server_default=false())


class Comment(ResponseRecord):
    """A reply. The comments on both answers of a question form one thread."""

    __tablename__ = "comments"
    __table_args__ = build_record_table_args(Index(None, "couple_id", "target_id"))

    text: Mapped[str]


class Reaction(ResponseRecord):
    __tablename__ = "reactions"
    __table_args__ = build_record_table_args(
        UniqueConstraint("couple_id", "target_id", "target_collection")
    )

    kind: Mapped[ReactionKind] = mapped_column(Text)
