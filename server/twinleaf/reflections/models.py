from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Reflection(CoupleRecord):
    __tablename__ = "reflections"

    prompt_text: Mapped[str]
    text: Mapped[str]
    shared: Mapped[bool]
