from datetime import date
from typing import Literal

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord

PlanStatus = Literal["idea", "planned", "done"]


class Plan(CoupleRecord):
    __tablename__ = "plans"

    title: Mapped[str]
    target_date: Mapped[date | None]
    status: Mapped[PlanStatus] = mapped_column(Text)
