"""Copies the photos that the database lists between the blob store and a tar stream."""

import posixpath
import tarfile
from io import BytesIO
from typing import BinaryIO

from sqlalchemy import and_, exists, select

from twinleaf.core.blob_store import read_blob
from twinleaf.core.context import StorageContext
from twinleaf.photos.holds import create_deletion_hold, delete_deletion_holds
from twinleaf.photos.models import DeletionHold, Photo
from twinleaf.photos.storage import list_blob_names, require_photo_storage


class BackupError(Exception):
    pass


async def begin_backup(context: StorageContext) -> None:
    """Keep every photo that a database dump started after this call refers to."""
    await require_photo_storage(context)
    await create_deletion_hold(context, owner_ids=None)


async def list_database_blob_names(context: StorageContext) -> list[str]:
    async with context.database.autocommit_engine.connect() as connection:
        keys = await connection.scalars(select(Photo.key))
    return [name for key in keys for name in list_blob_names(key)]


async def dump_photos(context: StorageContext, output: BinaryIO) -> None:
    """Write the photos, and end the hold of `begin_backup`."""
    await require_photo_storage(context)
    with tarfile.open(fileobj=output, mode="w|") as archive:
        for name in await list_database_blob_names(context):
            # An upload in progress has its row before its files.
            if (content := await read_blob(context.blob_store, name)) is not None:
                member = tarfile.TarInfo(name)
                member.size = len(content)
                member.mtime = int(context.clock.get_now().timestamp())
                archive.addfile(member, BytesIO(content))
    await end_backup(context)


async def end_backup(context: StorageContext) -> None:
    is_backup_hold = DeletionHold.owner_ids.is_(None)
    is_active = and_(is_backup_hold, DeletionHold.expires_at > context.clock.get_now())
    async with context.database.autocommit_engine.connect() as connection:
        if not await connection.scalar(select(exists().where(is_active))):
            raise BackupError("Photos may be missing: `begin` was not run, or its hold expired")
    await delete_deletion_holds(context, is_backup_hold)


async def restore_photos(context: StorageContext, source: BinaryIO) -> None:
    """Skip the photos that are newer than the database, because nothing would ever delete them."""
    expected_names = set(await list_database_blob_names(context))
    with tarfile.open(fileobj=source, mode="r|") as archive:
        for member in archive:
            # An archive of MEDIA_DIRECTORY by `tar` has names that start with "./".
            name = posixpath.normpath(member.name)
            if name in expected_names and (file := archive.extractfile(member)):
                await context.blob_store.put_blob(name, file.read())
