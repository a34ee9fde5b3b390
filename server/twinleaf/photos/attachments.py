"""Attaches each upload to one parent row, whose visibility it then takes."""

from uuid import UUID

from sqlalchemy import and_, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.errors import ApiError
from twinleaf.photos.cleanup import release_photos
from twinleaf.photos.models import Photo


async def set_profile_photo(session: AsyncSession, user_id: UUID, key: UUID | None) -> None:
    await replace_photos(session, user_id, None, "users", user_id, [key] if key else [])


async def replace_photos(
    session: AsyncSession,
    user_id: UUID,
    couple_id: UUID | None,
    parent_table: str,
    parent_id: UUID,
    keys: list[UUID],
) -> None:
    """Make `keys` the photos of the parent row, and release its other photos."""
    is_attached_to_parent = and_(
        Photo.couple_id == couple_id,
        Photo.parent_table == parent_table,
        Photo.parent_id == parent_id,
        Photo.uploader_id.is_not(None),
    )
    is_own_upload = and_(Photo.uploader_id == user_id, Photo.parent_id.is_(None))
    attached_keys = await session.scalars(
        update(Photo)
        .where(Photo.key.in_(keys), or_(is_attached_to_parent, is_own_upload))
        .values(couple_id=couple_id, parent_table=parent_table, parent_id=parent_id)
        .returning(Photo.key)
    )
    if len(attached_keys.all()) != len(keys):
        message = "Each photo key must be distinct, and an unattached upload of the caller"
        raise ApiError(422, "invalid_photo_key", message)
    await release_photos(session, is_attached_to_parent, Photo.key.not_in(keys))
