from uuid import UUID

from fastapi import APIRouter

from twinleaf.fund.models import Contribution, Fund
from twinleaf.fund.schemas import ContributionCreate, ContributionUpdate, FundCreate, FundUpdate
from twinleaf.fund.service import delete_contributions
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import (
    create_record,
    delete_record,
    get_created_at,
    get_own_record,
    get_record,
    update_record,
)
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}", tags=["fund"])


@router.post("/funds", status_code=201)
async def create_fund(body: FundCreate, write: CoupleWriteDep) -> RecordCreated:
    finished_at = get_created_at(write, body) if body.is_finished else None
    return await create_record(write, Fund, body, finished_at=finished_at)


@router.patch("/funds/{id}", status_code=204)
async def update_fund(id: UUID, body: FundUpdate, write: CoupleWriteDep) -> None:
    fund = await get_record(write, Fund, id)
    await update_record(write, fund, body)
    fund.finished_at = (fund.finished_at or write.now) if fund.is_finished else None


@router.delete("/funds/{id}", status_code=204)
async def delete_fund(id: UUID, write: CoupleWriteDep) -> None:
    fund = await get_record(write, Fund, id)
    await delete_contributions(write, fund)
    await delete_record(write, fund)


@router.post("/contributions", status_code=201)
async def create_contribution(body: ContributionCreate, write: CoupleWriteDep) -> RecordCreated:
    # A finished fund accepts it too: the phone may have been offline when the partner finished it.
    await get_record(write, Fund, body.fund_id)
    return await create_record(write, Contribution, body)


@router.patch("/contributions/{id}", status_code=204)
async def update_contribution(id: UUID, body: ContributionUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_own_record(write, Contribution, id), body)


@router.delete("/contributions/{id}", status_code=204)
async def delete_contribution(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, Contribution, id))
