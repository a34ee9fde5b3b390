from datetime import date
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import CalendarDate, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.plans.models import PlanStatus
from twinleaf.records.schemas import RecordCreate, RecordRead


class PlanCreate(RecordCreate):
    title: Title
    target_date: CalendarDate | None = None
    status: PlanStatus = "idea"


class PlanUpdate(RecordUpdate):
    title: Title | MISSING = MISSING
    target_date: CalendarDate | None = None
    status: PlanStatus | MISSING = MISSING


class PlanRead(RecordRead):
    author_id: UUID
    title: str
    target_date: date | None
    status: PlanStatus
