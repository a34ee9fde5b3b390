from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class CheckIn(CoupleRecord):
    __tablename__ = "check_ins"

    mood: Mapped[int]
    note: Mapped[str | None]
