from typing import Annotated
from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, RequestModel, constrain_text

Caption = Annotated[str, constrain_text(200, min_length=0)]


class VisionCardCreate(RecordCreate):
    image_key: UUID | None = None
    caption: Caption = ""


class VisionCardUpdate(RequestModel):
    image_key: UUID | None = None
    caption: Caption = UNCHANGED


class VisionCardRead(RecordRead):
    author_id: UUID
    image_key: UUID | None
    caption: str
