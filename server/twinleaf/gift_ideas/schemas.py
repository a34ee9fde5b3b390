from uuid import UUID

from pydantic import MISSING

from twinleaf.core.money import Amount, CurrencyCode
from twinleaf.core.schemas import LinkText, ShortNote, Title
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.schemas import RecordCreate, RecordRead


class GiftIdeaCreate(RecordCreate):
    title: Title
    note: ShortNote | None = None
    link_text: LinkText | None = None
    price: Amount | None = None
    currency: CurrencyCode | None = None
    wish_item_id: UUID | None = None


class GiftIdeaUpdate(RecordUpdate):
    title: Title | MISSING = MISSING
    note: ShortNote | None = None
    link_text: LinkText | None = None
    price: Amount | None = None
    currency: CurrencyCode | None = None
    wish_item_id: UUID | None = None


class GiftIdeaRead(RecordRead):
    author_id: UUID
    title: str
    note: str | None
    link_text: str | None
    price: Amount | None
    currency: str | None
    wish_item_id: UUID | None
