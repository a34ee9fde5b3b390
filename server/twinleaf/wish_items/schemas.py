from typing import Annotated
from uuid import UUID

from pydantic import Field

from twinleaf.money import Amount
from twinleaf.records.schemas import RecordCreate, RecordRead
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
    author_id: Annotated[UUID, Field(serialization_alias="ownerId")]
    title: str
    link_text: str | None
    price: Amount | None
    got: bool
