from datetime import datetime
from typing import Literal
from uuid import UUID

from twinleaf.schemas import RequestModel, ResponseModel


class UnpairRequest(RequestModel):
    confirmation: Literal["UNPAIR"]


class DissolvedCoupleRead(ResponseModel):
    id: UUID
    purge_at: datetime
