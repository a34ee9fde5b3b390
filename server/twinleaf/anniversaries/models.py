import datetime

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Anniversary(CoupleRecord):
    __tablename__ = "anniversaries"

    title: Mapped[str]
    date: Mapped[datetime.date]
    recurs_yearly: Mapped[bool]
