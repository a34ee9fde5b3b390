from datetime import datetime

from twinleaf.auth.schemas import TypedCode
from twinleaf.core.schemas import CalendarDate, RequestModel, ResponseModel


class InviteRead(ResponseModel):
    code: str
    expires_at: datetime


class InviteAcceptance(RequestModel):
    code: TypedCode
    start_date: CalendarDate
