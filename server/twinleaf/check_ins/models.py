from uuid import UUID

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class CheckIn(CoupleRecord):
    __tablename__ = "check_ins"
    photo_columns = ("photo_key",)

    mood: Mapped[int]
    note: Mapped[str | None]
    photo_key: Mapped[UUID | None]
