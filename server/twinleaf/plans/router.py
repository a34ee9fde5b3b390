from uuid import UUID

from fastapi import APIRouter

from twinleaf.plans.models import Plan, PlanStep
from twinleaf.plans.schemas import PlanCreate, PlanStepCreate, PlanStepUpdate, PlanUpdate
from twinleaf.plans.service import delete_steps
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import (
    create_record,
    delete_record,
    get_created_at,
    get_record,
    update_record,
)
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}", tags=["plans"])


@router.post("/plans", status_code=201)
async def create_plan(body: PlanCreate, write: CoupleWriteDep) -> RecordCreated:
    done_at = get_created_at(write, body) if body.status == "done" else None
    return await create_record(write, Plan, body, done_at=done_at)


@router.patch("/plans/{id}", status_code=204)
async def update_plan(id: UUID, body: PlanUpdate, write: CoupleWriteDep) -> None:
    plan = await get_record(write, Plan, id)
    previous_status = plan.status
    await update_record(write, plan, body)
    if plan.status != previous_status:
        plan.done_at = write.now if plan.status == "done" else None


@router.delete("/plans/{id}", status_code=204)
async def delete_plan(id: UUID, write: CoupleWriteDep) -> None:
    plan = await get_record(write, Plan, id)
    await delete_steps(write, plan)
    await delete_record(write, plan)


@router.post("/plan-steps", status_code=201)
async def create_plan_step(body: PlanStepCreate, write: CoupleWriteDep) -> RecordCreated:
    await get_record(write, Plan, body.plan_id)
    return await create_record(write, PlanStep, body)


@router.patch("/plan-steps/{id}", status_code=204)
async def update_plan_step(id: UUID, body: PlanStepUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_record(write, PlanStep, id), body)


@router.delete("/plan-steps/{id}", status_code=204)
async def delete_plan_step(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, PlanStep, id))
