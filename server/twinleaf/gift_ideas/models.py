from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class GiftIdea(CoupleRecord):
    __tablename__ = "gift_ideas"

    title: Mapped[str]
    note: Mapped[str | None]
    link_text: Mapped[str | None]
    price: Mapped[Decimal | None]
    currency: Mapped[str | None]
    # The partner's wish that this fulfils. It is never checked, because the idea outlives the wish.
    wish_item_id: Mapped[UUID | None]
