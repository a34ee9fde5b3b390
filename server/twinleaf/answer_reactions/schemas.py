from uuid import UUID

from twinleaf.answer_reactions.models import ReactionKind
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead


class AnswerReactionCreate(RecordCreate):
    answer_id: UUID
    kind: ReactionKind


class AnswerReactionUpdate(RecordUpdate):
    kind: ReactionKind


class AnswerReactionRead(RecordRead):
    author_id: UUID
    answer_id: UUID
    kind: ReactionKind
