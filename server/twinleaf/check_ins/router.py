from uuid import UUID

from fastapi import APIRouter

from twinleaf.check_ins.models import CheckIn
from twinleaf.check_ins.schemas import CheckInCreate, CheckInUpdate
from twinleaf.notifications.messages import build_check_in_notification
from twinleaf.notifications.service import build_partner_push
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.responses.service import delete_with_responses

router = APIRouter(prefix="/couples/{coupleId}/check-ins", tags=["check-ins"])


@router.post("", status_code=201)
async def create_check_in(body: CheckInCreate, write: CoupleWriteDep) -> RecordCreated:
    push = build_partner_push(write, build_check_in_notification(write.member, body.id))
    return await create_record(write, CheckIn, body, push)


@router.patch("/{id}", status_code=204)
async def update_check_in(id: UUID, body: CheckInUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_own_record(write, CheckIn, id), body)


@router.delete("/{id}", status_code=204)
async def delete_check_in(id: UUID, write: CoupleWriteDep) -> None:
    await delete_with_responses(write, await get_own_record(write, CheckIn, id))
