from uuid import UUID

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class VisionCard(CoupleRecord):
    __tablename__ = "vision_cards"
    photo_columns = ("image_key",)

    image_key: Mapped[UUID | None]
    caption: Mapped[str]
