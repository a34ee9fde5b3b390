from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.dependencies import require_active_couple
from twinleaf.auth.sessions import Principal
from twinleaf.errors import ApiError
from twinleaf.media.models import Photo
from twinleaf.memories.service import load_visible_memory


async def require_photo_access(
    session: AsyncSession, photo: Photo, principal: Principal, now: datetime
) -> None:
    """Raise 403 unless `principal` may see the row that `photo` is attached to."""
    is_record_photo = photo.parent_table in ("memories", "vision_cards")
    if not is_record_photo and photo.uploader_id == principal.user_id:
        return
    member = require_active_couple(principal)
    if photo.parent_table == "users" and photo.parent_id == member.partner_id:
        return
    if not is_record_photo or photo.parent_id is None or photo.couple_id != member.couple_id:
        raise ApiError(403, "not_member", f"key={photo.key} is not shared with the caller")
    if photo.parent_table == "memories":
        memory = await load_visible_memory(session, member, photo.parent_id, now)
        if photo.key not in memory["photo_keys"]:
            raise ApiError(403, "capsule_sealed", f"key={photo.key} is in a sealed capsule")
