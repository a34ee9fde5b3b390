from uuid import UUID

from sqlalchemy import delete

from twinleaf.records.models import Tombstone, get_collection_name
from twinleaf.records.service import (
    build_not_found_error,
    create_tombstones,
    get_own_record,
    get_record,
)
from twinleaf.records.writes import CoupleWrite
from twinleaf.reflections.models import Reflection


async def get_own_reflection(write: CoupleWrite, reflection_id: UUID) -> Reflection:
    """Raise 404 instead of 403 for the partner's private reflection, to hide that it exists."""
    reflection = await get_record(write, Reflection, reflection_id)
    if reflection.author_id != write.member.user_id and not reflection.shared:
        raise build_not_found_error(Reflection, reflection_id)
    return await get_own_record(write, Reflection, reflection_id)


async def update_partner_tombstone(write: CoupleWrite, reflection: Reflection) -> None:
    """Match the partner's tombstone to a changed value of `reflection.shared`."""
    if not reflection.shared:
        await create_tombstones(write, reflection, [write.member.partner_id])
        return
    await write.session.execute(
        delete(Tombstone).where(
            Tombstone.couple_id == reflection.couple_id,
            Tombstone.collection == get_collection_name(Reflection),
            Tombstone.id == reflection.id,
        )
    )
