from uuid import UUID

from fastapi import APIRouter

from twinleaf.core.errors import ApiError
from twinleaf.fund.models import Contribution, Fund
from twinleaf.fund.schemas import ContributionCreate, ContributionUpdate, FundGoal, FundUpdate
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_own_record, update_record
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(prefix="/couples/{coupleId}", tags=["fund"])


@router.put("/fund", status_code=204)
async def set_fund(body: FundGoal, write: CoupleWriteDep) -> None:
    fund = Fund(couple_id=write.member.couple_id, version=write.version, **body.model_dump())
    await write.session.merge(fund)


@router.patch("/fund", status_code=204)
async def update_fund(body: FundUpdate, write: CoupleWriteDep) -> None:
    fund = await write.session.get(Fund, write.member.couple_id)
    if fund is None:
        raise ApiError(404, "not_found", f"coupleId={write.member.couple_id} has no fund")
    body.apply_changes(fund)
    fund.version = write.version


@router.post("/contributions", status_code=201)
async def create_contribution(body: ContributionCreate, write: CoupleWriteDep) -> RecordCreated:
    return await create_record(write, Contribution, body)


@router.patch("/contributions/{id}", status_code=204)
async def update_contribution(id: UUID, body: ContributionUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_own_record(write, Contribution, id), body)


@router.delete("/contributions/{id}", status_code=204)
async def delete_contribution(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_own_record(write, Contribution, id))
