from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select

from twinleaf.records.models import UNSHARED_VERSION, Tombstone, get_collection_name
from twinleaf.records.private_changes import store_private_change
from twinleaf.records.service import (
    build_duplicate_error,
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


async def require_unused_id(write: CoupleWrite, reflection_id: UUID) -> None:
    """Refuse the id of a once shared reflection, whether or not its author has since deleted it."""
    if await write.session.scalar(select(exists().where(match_tombstones(write, reflection_id)))):
        raise build_duplicate_error(Reflection, reflection_id)


async def apply_sharing_change(write: CoupleWrite, reflection: Reflection) -> None:
    """Match each partner's sync to a changed value of `reflection.shared`."""
    if reflection.shared:
        await write.session.execute(delete(Tombstone).where(match_tombstones(write, reflection.id)))
    else:
        await create_tombstones(write, reflection, [write.member.partner_id])
        reflection.version = UNSHARED_VERSION
        await store_private_change(write, Reflection, reflection.id)


def match_tombstones(write: CoupleWrite, reflection_id: UUID) -> ColumnElement[bool]:
    return and_(
        Tombstone.couple_id == write.member.couple_id,
        Tombstone.collection == get_collection_name(Reflection),
        Tombstone.id == reflection_id,
    )
