import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING

from twinleaf.core.schemas import CalendarDate, constrain_text
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

AnniversaryTitle = Annotated[str, constrain_text(60)]


class AnniversaryCreate(RecordCreate):
    title: AnniversaryTitle
    date: CalendarDate
    recurs_yearly: bool = True


class AnniversaryUpdate(RecordUpdate):
    title: AnniversaryTitle | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING
    recurs_yearly: bool | MISSING = MISSING


class AnniversaryRead(RecordRead):
    author_id: UUID
    title: str
    date: datetime.date
    recurs_yearly: bool
