from fastapi import APIRouter

from twinleaf.couples.models import Couple
from twinleaf.couples.schemas import CoupleUpdate
from twinleaf.couples.service import validate_start_date
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(tags=["couples"])


@router.patch("/couples/{coupleId}", status_code=204)
async def update_couple(body: CoupleUpdate, write: CoupleWriteDep) -> None:
    validate_start_date(body.start_date, write.now, write.member.time_zone)
    couple = await write.session.get_one(Couple, write.member.couple_id)
    body.apply_changes(couple)
    couple.details_version = write.version
