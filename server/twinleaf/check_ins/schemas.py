from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, RequestModel, constrain_text

Mood = Annotated[int, Field(ge=1, le=5)]
CheckInNote = Annotated[str, constrain_text(280, min_length=0)]


class CheckInCreate(RecordCreate):
    mood: Mood
    note: CheckInNote | None = None


class CheckInUpdate(RequestModel):
    mood: Mood = UNCHANGED
    note: CheckInNote | None = None


class CheckInRead(RecordRead):
    author_id: UUID
    mood: int
    note: str | None
