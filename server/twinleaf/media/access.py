"""A photo takes the visibility of the row that it is attached to."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.dependencies import require_active_couple
from twinleaf.auth.sessions import Principal
from twinleaf.core.errors import ApiError, ErrorCode
from twinleaf.couples.models import Couple
from twinleaf.photos.models import Photo
from twinleaf.records.attachments import list_photo_keys
from twinleaf.records.schemas import Viewer
from twinleaf.records.visibility import find_visible_row
from twinleaf.registry import RECORD_TYPES
from twinleaf.users.models import User


async def require_photo_access(
    session: AsyncSession, photo: Photo, principal: Principal, now: datetime
) -> None:
    """Raise 403 unless `principal` may see `photo`."""
    if (
        photo.parent_id is None
        or photo.parent_table is None
        or photo.parent_table == User.__tablename__
    ):
        require_personal_photo_access(photo, principal)
        return
    member = require_active_couple(principal)
    if photo.couple_id != member.couple_id:
        raise build_access_error(photo)
    if photo.parent_table == Couple.__tablename__:
        return
    record_type = RECORD_TYPES[photo.parent_table]
    viewer = Viewer(member.user_id, now)
    connection = await session.connection()
    row = await find_visible_row(connection, record_type, member.couple_id, viewer, photo.parent_id)
    if row is None or photo.key not in list_photo_keys(record_type.model, row):
        raise build_access_error(photo, record_type.hidden_photo_error_code)


def require_personal_photo_access(photo: Photo, principal: Principal) -> None:
    """An unattached upload is its uploader's alone. A profile photo is also the partner's."""
    if photo.uploader_id == principal.user_id:
        return
    if photo.parent_id != require_active_couple(principal).partner_id:
        raise build_access_error(photo)


def build_access_error(photo: Photo, code: ErrorCode = "not_member") -> ApiError:
    return ApiError(403, code, f"key={photo.key} is not visible to the caller")
