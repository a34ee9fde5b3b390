from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.schemas import ShortNote, constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

ReflectionText = Annotated[str, constrain_text(5000)]
# The app defines the prompts, so any id that fits the column is accepted.
PromptId = Annotated[int, Field(ge=1, le=2**31 - 1)]


class ReflectionCreate(RecordCreate):
    prompt_id: PromptId | None = None
    prompt_text: ShortNote
    text: ReflectionText
    shared: bool = False


class ReflectionUpdate(RecordUpdate):
    prompt_id: PromptId | MISSING | None = MISSING
    prompt_text: ShortNote | MISSING = MISSING
    text: ReflectionText | MISSING = MISSING
    shared: bool | MISSING = MISSING


class ReflectionRead(RecordRead):
    author_id: UUID
    prompt_id: int | None
    prompt_text: str
    text: str
    shared: bool
    shared_at: datetime | None
