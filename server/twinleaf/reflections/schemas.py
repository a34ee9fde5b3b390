from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import RequestModel, ShortNote, constrain_text
from twinleaf.records.schemas import RecordCreate, RecordRead

ReflectionText = Annotated[str, constrain_text(5000)]


class ReflectionCreate(RecordCreate):
    prompt_text: ShortNote
    text: ReflectionText
    shared: bool = False


class ReflectionUpdate(RequestModel):
    prompt_text: ShortNote | MISSING = MISSING
    text: ReflectionText | MISSING = MISSING
    shared: bool | MISSING = MISSING


class ReflectionRead(RecordRead):
    author_id: UUID
    prompt_text: str
    text: str
    shared: bool
