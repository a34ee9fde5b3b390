from uuid import UUID

from fastapi import APIRouter

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.context import ContextDep, SessionDep
from twinleaf.errors import ApiError
from twinleaf.media.attachments import set_record_photos
from twinleaf.memories.capsules import validate_open_date
from twinleaf.memories.models import Memory
from twinleaf.memories.schemas import MemoryCreate, MemoryRead, MemoryUpdate
from twinleaf.memories.service import load_visible_memory
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import (
    create_record,
    delete_record,
    get_created_at,
    get_own_record,
    update_record,
)
from twinleaf.records.writes import CoupleWriteDep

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
    created = await create_record(write, Memory, body, updated_at=created_at)
    if body.photo_keys:
        await set_record_photos(write, "memories", body.id, body.photo_keys)
    return created


@router.get("/{id}")
async def get_memory(
    id: UUID, member: CoupleMemberDep, session: SessionDep, context: ContextDep
) -> MemoryRead:
    return await load_visible_memory(session, member, id, context.clock.get_now())


@router.patch("/{id}", status_code=204)
async def update_memory(id: UUID, body: MemoryUpdate, write: CoupleWriteDep) -> None:
    memory = await get_own_record(write, Memory, id)
    if memory.is_capsule:
        raise ApiError(409, "capsule_sealed", f"id={id} is a capsule, which cannot be edited")
    if "photo_keys" in body.model_fields_set:
        await set_record_photos(write, "memories", id, body.photo_keys)
    update_record(write, memory, body)
    validate_coordinates(memory)
    memory.updated_at = write.now


@router.delete("/{id}", status_code=204)
async def delete_memory(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, Memory, id))
    await set_record_photos(write, "memories", id, [])
