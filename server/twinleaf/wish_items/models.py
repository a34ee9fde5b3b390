from decimal import Decimal

from sqlalchemy.orm import Mapped

from twinleaf.records.models import CoupleRecord


class WishItem(CoupleRecord):
    __tablename__ = "wish_items"

    title: Mapped[str]
    link_text: Mapped[str | None]
    price: Mapped[Decimal | None]
    # Null beside a price only in a wish that version 0.1 stored for a couple without a fund.
    currency: Mapped[str | None]
    got: Mapped[bool]
