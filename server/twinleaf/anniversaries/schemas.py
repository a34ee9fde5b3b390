import datetime
from typing import Annotated
from uuid import UUID

from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, CalendarDate, RequestModel, constrain_text

AnniversaryTitle = Annotated[str, constrain_text(60)]


class AnniversaryCreate(RecordCreate):
    title: AnniversaryTitle
    date: CalendarDate
    recurs_yearly: bool = True


class AnniversaryUpdate(RequestModel):
    title: AnniversaryTitle = UNCHANGED
    date: CalendarDate = UNCHANGED
    recurs_yearly: bool = UNCHANGED


class AnniversaryRead(RecordRead):
    author_id: UUID
    title: str
    date: datetime.date
    recurs_yearly: bool
