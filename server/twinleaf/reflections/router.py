from uuid import UUID

from fastapi import APIRouter

from twinleaf.notifications.messages import build_record_notification
from twinleaf.notifications.service import build_partner_push, notify_partner
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, update_record
from twinleaf.records.sharing import require_unused_id
from twinleaf.records.writes import PrivateWriteDep, share_private_write
from twinleaf.reflections.models import Reflection
from twinleaf.reflections.schemas import ReflectionCreate, ReflectionUpdate
from twinleaf.reflections.service import apply_sharing_change, get_own_reflection
from twinleaf.responses.service import delete_with_responses

router = APIRouter(prefix="/couples/{coupleId}/reflections", tags=["reflections"])


@router.post("", status_code=201)
async def create_reflection(body: ReflectionCreate, write: PrivateWriteDep) -> RecordCreated:
    await require_unused_id(write, Reflection, body.id)
    if not body.shared:
        return await create_record(write, Reflection, body, shared_at=None)
    await share_private_write(write)
    push = build_partner_push(write, build_record_notification("reflection", write.member, body.id))
    return await create_record(write, Reflection, body, push, shared_at=write.now)


@router.patch("/{id}", status_code=204)
async def update_reflection(id: UUID, body: ReflectionUpdate, write: PrivateWriteDep) -> None:
    reflection = await get_own_reflection(write, id)
    was_shared = reflection.shared
    if was_shared or body.shared is True:
        await share_private_write(write)
    await update_record(write, reflection, body)
    if reflection.shared != was_shared:
        await apply_sharing_change(write, reflection)
    if reflection.shared and not was_shared:
        await notify_partner(write, build_record_notification("reflection", write.member, id))


@router.delete("/{id}", status_code=204)
async def delete_reflection(id: UUID, write: PrivateWriteDep) -> None:
    reflection = await get_own_reflection(write, id)
    if reflection.shared:
        await share_private_write(write)
    await delete_with_responses(write, reflection)
