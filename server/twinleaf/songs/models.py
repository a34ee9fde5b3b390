from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class Song(CoupleRecord):
    __tablename__ = "songs"

    title: Mapped[str]
    artist: Mapped[str]
    link: Mapped[str | None]
    note: Mapped[str | None]
