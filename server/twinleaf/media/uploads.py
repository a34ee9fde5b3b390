import logging
from typing import BinaryIO
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from sqlalchemy import and_, func, select

from twinleaf.auth.sessions import Member, Principal
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.photos.cleanup import release_photos
from twinleaf.photos.images import convert_photo
from twinleaf.photos.models import Photo
from twinleaf.photos.storage import write_photo_files
from twinleaf.users.service import lock_user, lock_users

logger = logging.getLogger(__name__)

# An unpaired user needs room for profile photos only.
UNPAIRED_QUOTA_BYTES = 20 * 1024 * 1024
# One decode at a time bounds a worker's memory and leaves CPU for other requests.
decode_limiter = CapacityLimiter(1)


async def store_upload(context: AppContext, uploader: Principal, source: BinaryIO) -> UUID:
    jpegs = await to_thread.run_sync(convert_photo, source, limiter=decode_limiter)
    # The row is committed first, so that a crash leaves no file that cleanup cannot find.
    key = await reserve_quota(context, uploader, sum(map(len, jpegs.values())))
    try:
        await to_thread.run_sync(write_photo_files, context.settings, key, jpegs)
    except OSError as error:
        logger.exception("Writing to MEDIA_DIRECTORY failed with errno=%s", error.errno)
        async with context.database.sessions.begin() as session:
            await release_photos(session, Photo.key == key)
        raise ApiError(507, "storage_unavailable", "MEDIA_DIRECTORY is not writable") from error
    return key


async def reserve_quota(context: AppContext, uploader: Principal, byte_count: int) -> UUID:
    """Insert the row of a new photo and return its key, or raise 413 `quota_exceeded`."""
    photo = Photo(
        key=uuid4(),
        uploader_id=uploader.user_id,
        byte_count=byte_count,
        created_at=context.clock.get_now(),
    )
    async with context.database.sessions.begin() as session:
        if isinstance(uploader, Member):
            await lock_users(session, uploader.user_id, uploader.partner_id)
            photo.couple_id = uploader.couple_id
            quota_bytes = context.settings.MEDIA_QUOTA_BYTES
            is_counted = and_(Photo.couple_id == photo.couple_id, Photo.uploader_id.is_not(None))
        else:
            await lock_user(session, uploader.user_id)
            quota_bytes = UNPAIRED_QUOTA_BYTES
            is_counted = and_(Photo.couple_id.is_(None), Photo.uploader_id == uploader.user_id)
        used_bytes = await session.scalar(select(func.sum(Photo.byte_count)).where(is_counted))
        if (used_bytes or 0) + byte_count > quota_bytes:
            message = f"{byte_count} more bytes would exceed the quota of {quota_bytes} bytes"
            raise ApiError(413, "quota_exceeded", message)
        session.add(photo)
    return photo.key
