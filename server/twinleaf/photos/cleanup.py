"""A transaction releases photo rows; their files are deleted only after it commits."""

from datetime import timedelta

from anyio import to_thread
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.context import AppContext
from twinleaf.photos.models import Photo
from twinleaf.photos.storage import delete_photo_files

UNATTACHED_RETENTION = timedelta(days=7)


async def release_photos(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(update(Photo).where(*conditions).values(uploader_id=None))


async def delete_released_photos(context: AppContext) -> None:
    released_keys = (
        select(Photo.key).where(Photo.uploader_id.is_(None)).with_for_update(skip_locked=True)
    )
    async with context.database.sessions.begin() as session:
        deleted_keys = await session.scalars(
            delete(Photo).where(Photo.key.in_(released_keys)).returning(Photo.key)
        )
        # A failure here rolls the rows back, so that the next run retries their files.
        for key in deleted_keys:
            await to_thread.run_sync(delete_photo_files, context.settings, key)


async def delete_unattached_photos(context: AppContext) -> None:
    cutoff = context.clock.get_now() - UNATTACHED_RETENTION
    async with context.database.sessions.begin() as session:
        await release_photos(session, Photo.parent_id.is_(None), Photo.created_at <= cutoff)
    await delete_released_photos(context)
