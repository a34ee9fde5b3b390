from datetime import datetime

from twinleaf.auth.schemas import TypedCode
from twinleaf.core.schemas import CalendarDate, RequestModel, ResponseModel


class InviteRead(ResponseModel):
    code: str
    expires_at: datetime
    notify_on_join: bool


class InviteUpdate(RequestModel):
    notify_on_join: bool


class InviteAcceptance(RequestModel):
    """A new couple requires `startDate`. A restored couple keeps its own."""

    code: TypedCode
    start_date: CalendarDate | None = None
