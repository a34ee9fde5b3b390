from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, StringConstraints

from twinleaf.core.money import Amount
from twinleaf.core.schemas import RequestModel, ResponseModel, ShortNote, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead

CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


class FundGoal(RequestModel):
    goal_name: Title
    goal_amount: Amount
    currency: CurrencyCode


class FundUpdate(RecordUpdate):
    goal_name: Title | MISSING = MISSING
    goal_amount: Amount | MISSING = MISSING
    currency: CurrencyCode | MISSING = MISSING


class FundRead(ResponseModel):
    couple_id: UUID
    goal_name: str
    goal_amount: Amount
    currency: str


class ContributionCreate(RecordCreate):
    amount: Amount
    note: ShortNote | None = None


class ContributionUpdate(RecordUpdate):
    amount: Amount | MISSING = MISSING
    note: ShortNote | None = None


class ContributionRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="userId")]
    amount: Amount
    note: str | None
