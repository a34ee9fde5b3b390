from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from twinleaf.auth.sessions import Member, Principal
from twinleaf.core.blob_store import StorageError
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.media.conversion import convert_upload
from twinleaf.media.quota import match_counted_photos
from twinleaf.photos.cleanup import release_photos
from twinleaf.photos.images import ConvertedPhoto
from twinleaf.photos.models import Photo
from twinleaf.photos.storage import require_photo_storage, write_photo_files
from twinleaf.rate_limits.service import build_rate_limit_error
from twinleaf.users.service import lock_user, lock_users

# An unpaired user needs room for profile photos only.
UNPAIRED_QUOTA_BYTES = 20 * 1024 * 1024
MAX_UNATTACHED_UPLOADS = 2000


async def store_upload(context: AppContext, uploader: Principal, file: UploadFile) -> UUID:
    await require_photo_storage(context)
    converted = await convert_upload(uploader.user_id, file)
    # The row is committed first, so that a crash leaves no file that cleanup cannot find.
    key = await reserve_quota(context, uploader, converted)
    try:
        await write_photo_files(context.blob_store, key, converted.jpegs)
    except StorageError:
        async with context.database.sessions.begin() as session:
            await release_photos(session, Photo.key == key)
        raise
    return key


async def reserve_quota(
    context: AppContext, uploader: Principal, converted: ConvertedPhoto
) -> UUID:
    """Insert the row of a new photo and return its key, or raise 413 `quota_exceeded`."""
    byte_count = sum(map(len, converted.jpegs.values()))
    photo = Photo(
        key=uuid4(),
        uploader_id=uploader.user_id,
        byte_count=byte_count,
        created_at=context.clock.get_now(),
        width=converted.width,
        height=converted.height,
        blurhash=converted.blurhash,
    )
    async with context.database.sessions.begin() as session:
        if isinstance(uploader, Member):
            await lock_users(session, uploader.user_id, uploader.partner_id)
            photo.couple_id = uploader.couple_id
            quota_bytes = context.settings.MEDIA_QUOTA_BYTES
            is_counted = match_counted_photos(uploader)
        else:
            await lock_user(session, uploader.user_id)
            quota_bytes = UNPAIRED_QUOTA_BYTES
            is_counted = and_(Photo.couple_id.is_(None), Photo.uploader_id == uploader.user_id)
        used_bytes = await session.scalar(select(func.sum(Photo.byte_count)).where(is_counted))
        if (used_bytes or 0) + byte_count > quota_bytes:
            message = f"{byte_count} more bytes would exceed the quota of {quota_bytes} bytes"
            raise ApiError(413, "quota_exceeded", message)
        await limit_unattached_uploads(session, uploader.user_id)
        session.add(photo)
    return photo.key


async def limit_unattached_uploads(session: AsyncSession, user_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(Photo.uploader_id == user_id, Photo.parent_id.is_(None))
    )
    if result.scalar_one() >= MAX_UNATTACHED_UPLOADS:
        retry_after = timedelta(minutes=1)
        raise build_rate_limit_error("unattached_uploads", MAX_UNATTACHED_UPLOADS, retry_after)
