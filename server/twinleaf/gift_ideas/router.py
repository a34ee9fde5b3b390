from uuid import UUID

from fastapi import APIRouter

from twinleaf.core.money import require_currency
from twinleaf.gift_ideas.models import GiftIdea
from twinleaf.gift_ideas.schemas import GiftIdeaCreate, GiftIdeaUpdate
from twinleaf.gift_ideas.service import get_own_gift_idea
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, update_record
from twinleaf.records.writes import PrivateWriteDep

router = APIRouter(prefix="/couples/{coupleId}/gift-ideas", tags=["gift-ideas"])


@router.post("", status_code=201)
async def create_gift_idea(body: GiftIdeaCreate, write: PrivateWriteDep) -> RecordCreated:
    require_currency(body.price, body.currency)
    return await create_record(write, GiftIdea, body)


@router.patch("/{id}", status_code=204)
async def update_gift_idea(id: UUID, body: GiftIdeaUpdate, write: PrivateWriteDep) -> None:
    gift_idea = await get_own_gift_idea(write, id)
    await update_record(write, gift_idea, body)
    require_currency(gift_idea.price, gift_idea.currency)


@router.delete("/{id}", status_code=204)
async def delete_gift_idea(id: UUID, write: PrivateWriteDep) -> None:
    await delete_record(write, await get_own_gift_idea(write, id))
