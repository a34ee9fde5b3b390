from datetime import date
from uuid import UUID

from twinleaf.plans.models import PlanStatus
from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, CalendarDate, RequestModel, Title


class PlanCreate(RecordCreate):
    title: Title
    target_date: CalendarDate | None = None
    status: PlanStatus = "idea"


class PlanUpdate(RequestModel):
    title: Title = UNCHANGED
    target_date: CalendarDate | None = None
    status: PlanStatus = UNCHANGED


class PlanRead(RecordRead):
    author_id: UUID
    title: str
    target_date: date | None
    status: PlanStatus
