from datetime import datetime
from typing import Literal
from uuid import UUID

from twinleaf.core.schemas import RequestModel, ResponseModel


class UnpairRequest(RequestModel):
    confirmation: Literal["UNPAIR"]


class DissolvedCoupleRead(ResponseModel):
    id: UUID
    purge_at: datetime
    # False once either account is deleted.
    is_restorable: bool
