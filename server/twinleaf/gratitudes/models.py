from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Gratitude(CoupleRecord):
    __tablename__ = "gratitudes"

    text: Mapped[str]
