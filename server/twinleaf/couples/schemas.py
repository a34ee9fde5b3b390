from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.schemas import CalendarDate, ResponseModel
from twinleaf.core.updates import RecordUpdate
from twinleaf.couples.models import CoupleStatus


class CoupleRead(ResponseModel):
    id: UUID
    member_ids: list[UUID] = Field(description="The creating partner is first.")
    start_date: date
    cover_photo_key: UUID | None
    created_at: datetime
    created_on: date = Field(description="The date of the first daily question.")
    shown_until: date | None = Field(
        description="Daily questions up to this date stay answerable after a move west."
    )
    status: CoupleStatus


class CoupleUpdate(RecordUpdate):
    start_date: CalendarDate | MISSING = MISSING
    cover_photo_key: UUID | None = Field(
        default=None,
        description="An upload of the caller, or a photo of a memory that is not sealed.",
    )
