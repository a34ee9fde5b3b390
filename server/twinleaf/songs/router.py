from uuid import UUID

from fastapi import APIRouter

from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, delete_record, get_record, update_record
from twinleaf.records.writes import CoupleWriteDep
from twinleaf.songs.models import Song
from twinleaf.songs.schemas import SongCreate, SongUpdate

router = APIRouter(prefix="/couples/{coupleId}/songs", tags=["songs"])


@router.post("", status_code=201)
async def create_song(body: SongCreate, write: CoupleWriteDep) -> RecordCreated:
    return await create_record(write, Song, body)


@router.patch("/{id}", status_code=204)
async def update_song(id: UUID, body: SongUpdate, write: CoupleWriteDep) -> None:
    await update_record(write, await get_record(write, Song, id), body)


@router.delete("/{id}", status_code=204)
async def delete_song(id: UUID, write: CoupleWriteDep) -> None:
    await delete_record(write, await get_record(write, Song, id))
