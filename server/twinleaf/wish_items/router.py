from uuid import UUID

from fastapi import APIRouter

from twinleaf.core.money import require_currency
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.wish_items.models import WishItem
from twinleaf.wish_items.schemas import WishItemCreate, WishItemUpdate

router = APIRouter(prefix="/couples/{coupleId}/wish-items", tags=["wish-items"])


@router.post("", status_code=201)
async def create_wish_item(body: WishItemCreate, write: CoupleWriteDep) -> RecordCreated:
    require_currency(body.price, body.currency)
    return await create_record(write, WishItem, body)


@router.patch("/{id}", status_code=204)
async def update_wish_item(id: UUID, body: WishItemUpdate, write: CoupleWriteDep) -> None:
    wish = await get_own_record(write, WishItem, id)
    previous_values = (wish.price, wish.currency)
    await update_record(write, wish, body)
    if (wish.price, wish.currency) != previous_values:
        require_currency(wish.price, wish.currency)


@router.delete("/{id}", status_code=204)
async def delete_wish_item(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, WishItem, id))
