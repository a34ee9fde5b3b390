from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from twinleaf.core.money import Amount, CurrencyCode
from twinleaf.core.schemas import LinkText, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead


class WishItemCreate(RecordCreate):
    title: Title
    link_text: LinkText | None = None
    price: Amount | None = None
    currency: CurrencyCode | None = None
    got: bool = False


class WishItemUpdate(RecordUpdate):
    title: Title | MISSING = MISSING
    link_text: LinkText | None = None
    price: Amount | None = None
    currency: CurrencyCode | None = None
    got: bool | MISSING = MISSING


class WishItemRead(RecordRead):
    author_id: Annotated[UUID, Field(serialization_alias="ownerId")]
    title: str
    link_text: str | None
    price: Amount | None
    currency: str | None
    got: bool
