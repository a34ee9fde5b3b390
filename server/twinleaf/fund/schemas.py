from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from twinleaf.money import Amount
from twinleaf.records.schemas import RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, RequestModel, ResponseModel, ShortNote, Title

CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


class FundGoal(RequestModel):
    goal_name: Title
    goal_amount: Amount
    currency: CurrencyCode


class FundUpdate(RequestModel):
    goal_name: Title = UNCHANGED
    goal_amount: Amount = UNCHANGED
    currency: CurrencyCode = UNCHANGED


class FundRead(ResponseModel):
    couple_id: UUID
    goal_name: str
    goal_amount: Amount
    currency: str


class ContributionCreate(RecordCreate):
    amount: Amount
    note: ShortNote | None = None


class ContributionUpdate(RequestModel):
    amount: Amount = UNCHANGED
    note: ShortNote | None = None


class ContributionRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="userId")]
    amount: Amount
    note: str | None
