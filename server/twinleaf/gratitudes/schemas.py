from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

GratitudeText = Annotated[str, constrain_text(500)]


class GratitudeCreate(RecordCreate):
    text: GratitudeText


class GratitudeUpdate(RecordUpdate):
    text: GratitudeText | MISSING = MISSING


class GratitudeRead(RecordRead):
    author_id: UUID
    text: str
