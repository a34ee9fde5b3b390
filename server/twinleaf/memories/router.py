from typing import cast
from uuid import UUID

from fastapi import APIRouter

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.errors import ApiError
from twinleaf.memories.capsules import validate_open_date
from twinleaf.memories.models import Memory
from twinleaf.memories.schemas import MemoryCreate, MemoryRead, MemoryUpdate
from twinleaf.memories.visibility import MEMORY_RECORD_TYPE
from twinleaf.notifications.messages import build_record_notification
from twinleaf.notifications.service import build_partner_push
from twinleaf.records.schemas import RecordCreated, Viewer
from twinleaf.records.service import (
    build_not_found_error,
    create_record,
    get_created_at,
    get_own_record,
    update_record,
)
from twinleaf.records.visibility import find_visible_row
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.responses.service import delete_with_responses

router = APIRouter(prefix="/couples/{coupleId}/memories", tags=["memories"])


def validate_coordinates(memory: Memory | MemoryCreate) -> None:
    if (memory.lat is None) != (memory.lng is None):
        raise ApiError(422, "invalid_request", "lat and lng must be set or cleared together")


@router.post("", status_code=201)
async def create_memory(body: MemoryCreate, write: CoupleWriteDep) -> RecordCreated:
    validate_coordinates(body)
    created_at = get_created_at(write, body)
    if body.opens_at is not None:
        validate_open_date(body.opens_at, created_at, write.member.time_zone)
    notification = build_record_notification("memory", write.member, body.id)
    push = None if body.is_capsule else build_partner_push(write, notification)
    return await create_record(write, Memory, body, push, updated_at=created_at)


@router.get("/{id}")
async def get_memory(
    id: UUID, member: CoupleMemberDep, session: SessionDep, context: ContextDep
) -> MemoryRead:
    viewer = Viewer(member.user_id, context.clock.get_now())
    connection = await session.connection()
    row = await find_visible_row(connection, MEMORY_RECORD_TYPE, member.couple_id, viewer, id)
    if row is None:
        raise build_not_found_error(Memory, id)
    return cast(MemoryRead, row)


@router.patch("/{id}", status_code=204)
async def update_memory(id: UUID, body: MemoryUpdate, write: CoupleWriteDep) -> None:
    memory = await get_own_record(write, Memory, id)
    if memory.is_capsule:
        raise ApiError(409, "capsule_sealed", f"id={id} is a capsule, which cannot be edited")
    await update_record(write, memory, body)
    validate_coordinates(memory)
    memory.updated_at = write.now


@router.delete("/{id}", status_code=204)
async def delete_memory(id: UUID, write: CoupleWriteDep) -> None:
    await delete_with_responses(write, await get_own_record(write, Memory, id))
