from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from twinleaf.core.schemas import CalendarDate, RequestModel, ResponseModel
from twinleaf.couples.models import CoupleStatus


class CoupleRead(ResponseModel):
    id: UUID
    member_ids: list[UUID] = Field(description="The creating partner is first.")
    start_date: date
    created_at: datetime
    created_on: date = Field(description="The date of the first daily question.")
    status: CoupleStatus


class CoupleUpdate(RequestModel):
    start_date: CalendarDate
