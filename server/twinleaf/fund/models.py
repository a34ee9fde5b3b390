from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.core.database import Base
from twinleaf.records.models import CoupleRecord


class Fund(Base):
    __tablename__ = "funds"

    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    goal_name: Mapped[str]
    goal_amount: Mapped[Decimal]
    currency: Mapped[str]
    version: Mapped[int] = mapped_column(BigInteger)


class Contribution(CoupleRecord):
    __tablename__ = "contributions"

    amount: Mapped[Decimal]
    note: Mapped[str | None]
