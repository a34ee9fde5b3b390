from typing import Literal
from uuid import UUID

from twinleaf.core.schemas import ResponseModel

PhotoSize = Literal["full", "thumbnail"]


class PhotoCreated(ResponseModel):
    key: UUID
