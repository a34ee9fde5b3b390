from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.money import Amount, CurrencyCode
from twinleaf.core.schemas import ShortNote, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead


class FundCreate(RecordCreate):
    goal_name: Title
    goal_amount: Amount
    currency: CurrencyCode
    is_finished: bool = False


class FundUpdate(RecordUpdate):
    goal_name: Title | MISSING = MISSING
    goal_amount: Amount | MISSING = MISSING
    is_finished: bool | MISSING = MISSING


class FundRead(RecordRead):
    author_id: UUID
    goal_name: str
    goal_amount: Amount
    currency: str
    is_finished: bool
    finished_at: datetime | None


class ContributionCreate(RecordCreate):
    fund_id: UUID
    amount: Amount
    note: ShortNote | None = None


class ContributionUpdate(RecordUpdate):
    amount: Amount | MISSING = MISSING
    note: ShortNote | None = None


class ContributionRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="userId")]
    fund_id: UUID
    amount: Amount
    note: str | None
