from uuid import UUID

from fastapi import APIRouter

from twinleaf.gratitudes.models import Gratitude
from twinleaf.gratitudes.schemas import GratitudeCreate, GratitudeUpdate
from twinleaf.notifications.messages import build_record_notification
from twinleaf.notifications.service import build_partner_push
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.responses.service import delete_with_responses

router = APIRouter(prefix="/couples/{coupleId}/gratitudes", tags=["gratitudes"])


@router.post("", status_code=201)
async def create_gratitude(body: GratitudeCreate, write: CoupleWriteDep) -> RecordCreated:
    push = build_partner_push(write, build_record_notification("gratitude", write.member, body.id))
    return await create_record(write, Gratitude, body, push)


@router.patch("/{id}", status_code=204)
async def update_gratitude(id: UUID, body: GratitudeUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_own_record(write, Gratitude, id), body)


@router.delete("/{id}", status_code=204)
async def delete_gratitude(id: UUID, write: CoupleWriteDep) -> None:
    await delete_with_responses(write, await get_own_record(write, Gratitude, id))
