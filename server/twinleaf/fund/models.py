from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Fund(CoupleRecord):
    """One savings goal. Its currency is also that of its contributions, and never changes."""

    __tablename__ = "funds"

    goal_name: Mapped[str]
    goal_amount: Mapped[Decimal]
    currency: Mapped[str]
    is_finished: Mapped[bool]
    finished_at: Mapped[datetime | None]


class Contribution(CoupleRecord):
    __tablename__ = "contributions"

    # Not a foreign key: deleting the account of the fund's author keeps the partner's records.
    fund_id: Mapped[UUID]
    amount: Mapped[Decimal]
    note: Mapped[str | None]
