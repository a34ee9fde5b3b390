from twinleaf.money import Amount
from twinleaf.records.schemas import AuthorId, RecordCreate, RecordRead
from twinleaf.schemas import UNCHANGED, LinkText, RequestModel, Title


class WishItemCreate(RecordCreate):
    title: Title
    link_text: LinkText | None = None
    price: Amount | None = None
    got: bool = False


class WishItemUpdate(RequestModel):
    title: Title = UNCHANGED
    link_text: LinkText | None = None
    price: Amount | None = None
    got: bool = UNCHANGED


class WishItemRead(RecordRead):
    owner_id: AuthorId
    title: str
    link_text: str | None
    price: Amount | None
    got: bool
