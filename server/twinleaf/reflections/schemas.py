from typing import Annotated
from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, RequestModel, ShortNote, constrain_text

ReflectionText = Annotated[str, constrain_text(5000)]


class ReflectionCreate(RecordCreate):
    prompt_text: ShortNote
    text: ReflectionText
    shared: bool = False


class ReflectionUpdate(RequestModel):
    prompt_text: ShortNote = UNCHANGED
    text: ReflectionText = UNCHANGED
    shared: bool = UNCHANGED


class ReflectionRead(RecordRead):
    author_id: UUID
    prompt_text: str
    text: str
    shared: bool
