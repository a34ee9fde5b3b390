from typing import Annotated
from uuid import UUID

from twinleaf.core.schemas import constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

CommentText = Annotated[str, constrain_text(500)]


class AnswerCommentCreate(RecordCreate):
    answer_id: UUID
    text: CommentText


class AnswerCommentUpdate(RecordUpdate):
    text: CommentText


class AnswerCommentRead(RecordRead):
    author_id: UUID
    answer_id: UUID
    text: str
