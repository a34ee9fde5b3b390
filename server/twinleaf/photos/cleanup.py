"""A transaction releases photo rows; their files are deleted only after it commits."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from anyio import CapacityLimiter
from sqlalchemy import ColumnElement, any_, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.blob_store import StorageError
from twinleaf.core.context import StorageContext
from twinleaf.photos.models import DeletionHold, Photo
from twinleaf.photos.storage import delete_photo_files, require_photo_storage

UNATTACHED_RETENTION = timedelta(days=7)
DELETION_BATCH_SIZE = 100
# Concurrent runs would delete the same batch.
deletion_limiter = CapacityLimiter(1)


async def release_photos(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(update(Photo).where(*conditions).values(uploader_id=None))


async def list_deletable_keys(context: StorageContext) -> Sequence[UUID]:
    owner_id = func.coalesce(Photo.couple_id, Photo.parent_id)
    is_held = exists().where(
        DeletionHold.expires_at > context.clock.get_now(),
        or_(DeletionHold.owner_ids.is_(None), owner_id == any_(DeletionHold.owner_ids)),
    )
    query = select(Photo.key).where(Photo.uploader_id.is_(None), ~is_held)
    async with context.database.autocommit_engine.connect() as connection:
        return (await connection.scalars(query.limit(DELETION_BATCH_SIZE))).all()


async def delete_released_photos(context: StorageContext) -> None:
    # A StorageError is already logged. The rows stay, so that the next run retries their files.
    with suppress(StorageError):
        async with deletion_limiter:
            while keys := await list_deletable_keys(context):
                await require_photo_storage(context)
                for key in keys:
                    await delete_photo_files(context.blob_store, key)
                async with context.database.autocommit_engine.connect() as connection:
                    await connection.execute(delete(Photo).where(Photo.key.in_(keys)))


async def delete_unattached_photos(context: StorageContext) -> None:
    cutoff = context.clock.get_now() - UNATTACHED_RETENTION
    async with context.database.sessions.begin() as session:
        await release_photos(session, Photo.parent_id.is_(None), Photo.created_at <= cutoff)
    await delete_released_photos(context)
