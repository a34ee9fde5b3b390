from typing import Annotated
from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import RequestModel, constrain_text

CommentText = Annotated[str, constrain_text(500)]


class AnswerCommentCreate(RecordCreate):
    answer_id: UUID
    text: CommentText


class AnswerCommentUpdate(RequestModel):
    text: CommentText


class AnswerCommentRead(RecordRead):
    author_id: UUID
    answer_id: UUID
    text: str
