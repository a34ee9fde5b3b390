from uuid import UUID

from fastapi import APIRouter

from twinleaf.errors import ApiError
from twinleaf.media.attachments import set_record_photos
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
    created = await create_record(write, VisionCard, body)
    if body.image_key is not None:
        await set_record_photos(write, "vision_cards", body.id, [body.image_key])
    return created


@router.patch("/{id}", status_code=204)
async def update_vision_card(id: UUID, body: VisionCardUpdate, write: CoupleWriteDep) -> None:
    card = await get_record(write, VisionCard, id)
    update_record(write, card, body)
    require_content(card)
    await set_record_photos(write, "vision_cards", id, [card.image_key] if card.image_key else [])


@router.delete("/{id}", status_code=204)
async def delete_vision_card(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, VisionCard, id))
    await set_record_photos(write, "vision_cards", id, [])
