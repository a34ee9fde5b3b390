from typing import Annotated
from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, RequestModel, constrain_text

GratitudeText = Annotated[str, constrain_text(500)]


class GratitudeCreate(RecordCreate):
    text: GratitudeText


class GratitudeUpdate(RequestModel):
    text: GratitudeText = UNCHANGED


class GratitudeRead(RecordRead):
    author_id: UUID
    text: str
