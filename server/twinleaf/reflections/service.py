from uuid import UUID

from twinleaf.records.service import build_not_found_error, get_own_record, get_record
from twinleaf.records.sharing import share_record, unshare_record
from twinleaf.records.unseen_items import announce_record
from twinleaf.records.writes import CoupleWrite
from twinleaf.reflections.models import Reflection
from twinleaf.responses.service import list_responses


async def get_own_reflection(write: CoupleWrite, reflection_id: UUID) -> Reflection:
    """Raise 404 instead of 403 for the partner's private reflection, to hide that it exists."""
    reflection = await get_record(write, Reflection, reflection_id)
    if reflection.author_id != write.member.user_id and not reflection.shared:
        raise build_not_found_error(Reflection, reflection_id)
    return await get_own_record(write, Reflection, reflection_id)


async def apply_sharing_change(write: CoupleWrite, reflection: Reflection) -> None:
    """Match each partner's sync to a changed value of `reflection.shared`."""
    reflection.shared_at = write.now if reflection.shared else None
    if reflection.shared:
        await announce_record(write, write.member.partner_id, Reflection, reflection.id)
    change_visibility = share_record if reflection.shared else unshare_record
    await change_visibility(write, reflection)
    for response in await list_responses(write, reflection):
        response.is_target_private = not reflection.shared
        await change_visibility(write, response)
