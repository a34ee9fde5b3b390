from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import CalendarDate, ShortNote, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.plans.models import PlanStatus
from twinleaf.records.schemas import RecordCreate, RecordRead


class PlanCreate(RecordCreate):
    title: Title
    note: ShortNote | None = None
    target_date: CalendarDate | None = None
    status: PlanStatus = "idea"


class PlanUpdate(RecordUpdate):
    title: Title | MISSING = MISSING
    note: ShortNote | None = None
    target_date: CalendarDate | None = None
    status: PlanStatus | MISSING = MISSING


class PlanRead(RecordRead):
    author_id: UUID
    title: str
    note: str | None
    target_date: date | None
    status: PlanStatus
    done_at: datetime | None


class PlanStepCreate(RecordCreate):
    plan_id: UUID
    text: Title
    is_done: bool = False


class PlanStepUpdate(RecordUpdate):
    text: Title | MISSING = MISSING
    is_done: bool | MISSING = MISSING


class PlanStepRead(RecordRead):
    author_id: UUID
    plan_id: UUID
    text: str
    is_done: bool
