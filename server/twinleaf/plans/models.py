from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord

PlanStatus = Literal["idea", "planned", "done"]


class Plan(CoupleRecord):
    __tablename__ = "plans"

    title: Mapped[str]
    note: Mapped[str | None]
    target_date: Mapped[date | None]
    status: Mapped[PlanStatus] = mapped_column(Text)
    # None also for a plan that was marked as done before version 0.2.0.
    done_at: Mapped[datetime | None]


class PlanStep(CoupleRecord):
    """One item of a plan's checklist."""

    __tablename__ = "plan_steps"

    # Not a foreign key: deleting the account of the plan's author keeps the partner's records.
    plan_id: Mapped[UUID]
    text: Mapped[str]
    is_done: Mapped[bool]
