from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

Caption = Annotated[str, constrain_text(200, min_length=0)]


class VisionCardCreate(RecordCreate):
    image_key: UUID | None = None
    caption: Caption = ""


class VisionCardUpdate(RecordUpdate):
    image_key: UUID | None = None
    caption: Caption | MISSING = MISSING


class VisionCardRead(RecordRead):
    author_id: UUID
    image_key: UUID | None
    caption: str
