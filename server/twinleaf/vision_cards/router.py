from uuid import UUID

from fastapi import APIRouter

from twinleaf.core.errors import ApiError
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_record, update_record
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.vision_cards.models import VisionCard
from twinleaf.vision_cards.schemas import VisionCardCreate, VisionCardUpdate

router = APIRouter(prefix="/couples/{coupleId}/vision-cards", tags=["vision-cards"])


def require_content(card: VisionCard | VisionCardCreate) -> None:
    if card.image_key is None and not card.caption:
        raise ApiError(422, "invalid_request", "A vision card needs an imageKey or a caption")


@router.post("", status_code=201)
async def create_vision_card(body: VisionCardCreate, write: CoupleWriteDep) -> RecordCreated:
    require_content(body)
    return await create_record(write, VisionCard, body)


@router.patch("/{id}", status_code=204)
async def update_vision_card(id: UUID, body: VisionCardUpdate, write: CoupleWriteDep) -> None:
    card = await get_record(write, VisionCard, id)
    await update_record(write, card, body)
    require_content(card)


@router.delete("/{id}", status_code=204)
async def delete_vision_card(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, VisionCard, id))
