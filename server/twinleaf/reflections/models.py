from datetime import datetime

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Reflection(CoupleRecord):
    __tablename__ = "reflections"

    # Null in a reflection that version 0.1 wrote.
    prompt_id: Mapped[int | None]
    prompt_text: Mapped[str]
    text: Mapped[str]
    shared: Mapped[bool]
    # When the server last made it visible to the partner. Null while it is private.
    shared_at: Mapped[datetime | None]
