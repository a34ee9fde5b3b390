from uuid import UUID

from fastapi import APIRouter

from twinleaf.plans.models import Plan
from twinleaf.plans.schemas import PlanCreate, PlanUpdate
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_record, update_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}/plans", tags=["plans"])


@router.post("", status_code=201)
async def create_plan(body: PlanCreate, write: CoupleWriteDep) -> RecordCreated:
    return await create_record(write, Plan, body)


@router.patch("/{id}", status_code=204)
async def update_plan(id: UUID, body: PlanUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_record(write, Plan, id), body)


@router.delete("/{id}", status_code=204)
async def delete_plan(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, Plan, id))
