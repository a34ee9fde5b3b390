from uuid import UUID

from fastapi import APIRouter

from twinleaf.anniversaries.models import Anniversary
from twinleaf.anniversaries.schemas import AnniversaryCreate, AnniversaryUpdate
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_record, update_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}/anniversaries", tags=["anniversaries"])


@router.post("", status_code=201)
async def create_anniversary(body: AnniversaryCreate, write: CoupleWriteDep) -> RecordCreated:
    return await create_record(write, Anniversary, body)


@router.patch("/{id}", status_code=204)
async def update_anniversary(id: UUID, body: AnniversaryUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_record(write, Anniversary, id), body)


@router.delete("/{id}", status_code=204)
async def delete_anniversary(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, Anniversary, id))
