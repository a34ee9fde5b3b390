from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord, build_record_table_args


class Memory(CoupleRecord):
    __tablename__ = "memories"
    __table_args__ = build_record_table_args(
        Index(None, "opens_at", postgresql_where=text("opens_at IS NOT NULL AND opened_at IS NULL"))
    )
    photo_columns = ("photo_keys",)

    title: Mapped[str]
    note: Mapped[str | None]
    happened_on: Mapped[date]
    # The first key is the cover.
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    place_name: Mapped[str | None]
    is_capsule: Mapped[bool]
    opens_at: Mapped[datetime | None]
    # Set once by the job that gives an opened capsule its new version and sends its pushes.
    opened_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
