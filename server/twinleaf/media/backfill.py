"""Gives the photos of release 0.1.0 a medium size, dimensions and a placeholder."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.blob_store import read_blob
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import increment_couple_version
from twinleaf.media.conversion import upload_queue
from twinleaf.photos.images import ConvertedPhoto
from twinleaf.photos.models import Photo
from twinleaf.photos.storage import get_blob_name, require_photo_storage
from twinleaf.records.attachments import list_photo_keys
from twinleaf.records.schemas import Viewer
from twinleaf.records.visibility import find_visible_row
from twinleaf.registry import RECORD_TYPES

logger = logging.getLogger(__name__)

NEEDS_BACKFILL = and_(Photo.blurhash.is_(None), Photo.uploader_id.is_not(None))


async def backfill_photos(context: AppContext) -> None:
    # The random order lets several workers share the photos instead of repeating each other.
    query = select(Photo.key).where(NEEDS_BACKFILL).order_by(func.random())
    async with context.database.autocommit_engine.connect() as connection:
        keys = await connection.scalars(query)
    for key in keys:
        await backfill_photo(context, key)


async def backfill_photo(context: AppContext, key: UUID) -> None:
    await require_photo_storage(context)
    async with context.database.sessions.begin() as session:
        photo = await session.scalar(select(Photo).where(Photo.key == key, NEEDS_BACKFILL))
    if photo is None or photo.uploader_id is None:
        return
    content = await read_blob(context.blob_store, get_blob_name(key, "full"))
    try:
        async with upload_queue.acquire_slot(photo.uploader_id):
            converted = await upload_queue.convert_photo(content or b"")
    except ApiError:
        logger.warning("The file of key=%s is missing or corrupt", key)
        return
    medium_name = get_blob_name(key, "medium")
    await context.blob_store.put_blob(medium_name, converted.jpegs["medium"])
    if not await store_preview(context, key, photo.couple_id, converted):
        await context.blob_store.delete_blob(medium_name)


async def store_preview(
    context: AppContext, key: UUID, couple_id: UUID | None, converted: ConvertedPhoto
) -> bool:
    """Return False if the photo has been released since its conversion started."""
    async with context.database.sessions.begin() as session:
        # Like every write, this locks the couple before the photo.
        couple = await session.get(Couple, couple_id, with_for_update=True) if couple_id else None
        photo = await session.get(Photo, key, with_for_update=True)
        if photo is None or photo.uploader_id is None:
            return False
        if photo.blurhash is None:
            photo.width, photo.height = converted.width, converted.height
            photo.blurhash = converted.blurhash
            photo.byte_count += len(converted.jpegs["medium"])
            if couple and couple.status != "dissolved":
                await resync_parent(session, couple, photo, context.clock.get_now())
        return True


async def resync_parent(session: AsyncSession, couple: Couple, photo: Photo, now: datetime) -> None:
    """Give the photo's record a new version, so that sync carries the preview with it."""
    if photo.parent_id is None or photo.parent_table not in RECORD_TYPES:
        return
    record_type = RECORD_TYPES[photo.parent_table]
    model = record_type.model
    connection = await session.connection()
    for member_id in couple.member_ids:
        viewer = Viewer(member_id, now)
        row = await find_visible_row(connection, record_type, couple.id, viewer, photo.parent_id)
        # A new version would reveal that a sealed capsule has photos. It gets one when it opens.
        if row is None or photo.key not in list_photo_keys(model, row):
            return
    version = await increment_couple_version(session, couple.id)
    is_parent = and_(model.couple_id == couple.id, model.id == photo.parent_id)
    await connection.execute(update(model).where(is_parent).values(version=version))
    await publish_event(session, "records_changed", couple.member_ids)
