"""The files of photos in the blob store."""

import logging
from typing import get_args
from uuid import UUID

from sqlalchemy import select

from twinleaf.core.blob_store import BlobStore, StorageError
from twinleaf.core.context import StorageContext
from twinleaf.photos.models import Photo
from twinleaf.photos.schemas import PhotoSize

logger = logging.getLogger(__name__)

# Distinguishes the store from an empty mount point or a wrong bucket.
MARKER_BLOB_NAME = "twinleaf/store-marker"
SAMPLE_PHOTO_COUNT = 20


def get_blob_name(key: UUID, size: PhotoSize) -> str:
    return f"{key.hex[:2]}/{key}-{size}.jpg"


def list_blob_names(key: UUID) -> list[str]:
    return [get_blob_name(key, size) for size in get_args(PhotoSize)]


async def write_photo_files(store: BlobStore, key: UUID, jpegs: dict[PhotoSize, bytes]) -> None:
    for size, jpeg in jpegs.items():
        await store.put_blob(get_blob_name(key, size), jpeg)


async def delete_photo_files(store: BlobStore, key: UUID) -> None:
    for name in list_blob_names(key):
        await store.delete_blob(name)


async def require_photo_storage(context: StorageContext) -> None:
    """Raise StorageError unless the blob store answers and holds this database's photos.

    The caller must not hold a pooled connection.
    """
    store = context.blob_store
    if await store.find_blob_size(MARKER_BLOB_NAME) is not None:
        return
    async with context.database.autocommit_engine.connect() as connection:
        keys = await connection.scalars(
            select(Photo.key)
            .where(Photo.parent_id.is_not(None))
            .order_by(Photo.uploader_id.is_(None))
            .limit(SAMPLE_PHOTO_COUNT)
        )
    sizes = [await store.find_blob_size(get_blob_name(key, "full")) for key in keys]
    if sizes and not any(sizes):
        message = "MEDIA_DIRECTORY or MEDIA_S3_URL holds none of the database's photos"
        logger.error(message)
        raise StorageError(message)
    await store.put_blob(MARKER_BLOB_NAME, b"")
