from uuid import UUID

from twinleaf.couples.models import Couple
from twinleaf.memories.models import Memory
from twinleaf.memories.visibility import MEMORY_RECORD_TYPE
from twinleaf.photos.models import Photo
from twinleaf.records.attachments import list_photo_keys, set_parent_photos
from twinleaf.records.schemas import Viewer
from twinleaf.records.visibility import find_visible_row
from twinleaf.records.writes import CoupleWrite


async def attach_cover_photo(write: CoupleWrite, key: UUID | None) -> None:
    """A memory's photo stays attached to it, and moves to the couple when the memory drops it."""
    keys = [] if key is None or await is_visible_memory_photo(write, key) else [key]
    await set_parent_photos(write, Couple.__tablename__, write.member.couple_id, keys)


async def is_visible_memory_photo(write: CoupleWrite, key: UUID) -> bool:
    photo = await write.session.get(Photo, key)
    if photo is None or photo.parent_id is None:
        return False
    viewer = Viewer(write.member.user_id, write.now)
    memory = await find_visible_row(
        write.connection, MEMORY_RECORD_TYPE, write.member.couple_id, viewer, photo.parent_id
    )
    return memory is not None and key in list_photo_keys(Memory, memory)
