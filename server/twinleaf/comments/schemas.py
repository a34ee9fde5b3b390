from typing import Annotated

from twinleaf.core.schemas import constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.responses.schemas import ResponseCreate, ResponseRead

CommentText = Annotated[str, constrain_text(500)]


class CommentCreate(ResponseCreate):
    text: CommentText


class CommentUpdate(RecordUpdate):
    text: CommentText


class CommentRead(ResponseRead):
    text: str
