from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.schemas import constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

Mood = Annotated[int, Field(ge=1, le=5)]
CheckInNote = Annotated[str, constrain_text(280, min_length=0)]


class CheckInCreate(RecordCreate):
    mood: Mood
    note: CheckInNote | None = None
    photo_key: UUID | None = None


class CheckInUpdate(RecordUpdate):
    mood: Mood | MISSING = MISSING
    note: CheckInNote | None = None
    photo_key: UUID | None = None


class CheckInRead(RecordRead):
    author_id: UUID
    mood: int
    note: str | None
    photo_key: UUID | None
