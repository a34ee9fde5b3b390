from fastapi import APIRouter
from pydantic import MISSING

from twinleaf.couple_details.cover import attach_cover_photo
from twinleaf.couples.models import Couple
from twinleaf.couples.schemas import CoupleUpdate
from twinleaf.couples.service import validate_start_date
from twinleaf.records.writes import CoupleWriteDep

router = APIRouter(tags=["couples"])


@router.patch("/couples/{coupleId}", status_code=204)
async def update_couple(body: CoupleUpdate, write: CoupleWriteDep) -> None:
    if body.start_date is not MISSING:
        validate_start_date(body.start_date, write.now, write.member.time_zone)
    couple = await write.session.get_one(Couple, write.member.couple_id)
    body.apply_changes(couple)
    if "cover_photo_key" in body.model_fields_set:
        await attach_cover_photo(write, body.cover_photo_key)
    couple.details_version = write.version
