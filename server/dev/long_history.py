"""Gives a couple enough records that a full sync needs several pages."""

from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy import insert, update

from twinleaf.check_ins.models import CheckIn
from twinleaf.couples.models import Couple
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.sync.shared_stream import PAGE_SIZE

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/couples/{coupleId}/long-history", status_code=204)
async def add_page_of_check_ins(write: CoupleWriteDep) -> None:
    couple_id = write.member.couple_id
    values = {"couple_id": couple_id, "author_id": write.member.user_id, "created_at": write.now}
    versions = range(write.version, write.version + PAGE_SIZE)
    await write.connection.execute(
        insert(CheckIn).values(**values, mood=3),
        [{"id": uuid4(), "version": version} for version in versions],
    )
    await write.connection.execute(
        update(Couple).filter_by(id=couple_id).values(version=versions[-1])
    )
