"""Builds a ZIP of known length that holds one photo in memory at a time."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from anyio import to_thread
from starlette.concurrency import iterate_in_threadpool
from zipstream import ZipStream

from twinleaf.core.blob_store import BlobStore
from twinleaf.export.document import ExportDocument
from twinleaf.export.download import Download, SpooledFile
from twinleaf.photos.storage import get_blob_name

CONCURRENT_SIZE_LOOKUPS = 8
MISSING_PHOTOS_TEXT = "These photos are no longer on the server, so they are not in this export:"


@dataclass(frozen=True)
class ArchiveContents:
    document: ExportDocument
    html_file: SpooledFile


def get_archive_path(photo_key: UUID) -> str:
    return f"photos/{photo_key}.jpg"


async def build_archive(store: BlobStore, contents: ArchiveContents) -> Download:
    document, html_file = contents.document, contents.html_file
    archive = ZipStream(sized=True)
    # ZipStream cannot await, so each photo's entry reads this list, which is refilled before it.
    photo_chunks: list[bytes] = []
    stored_keys, missing_paths = [], []
    async for key, byte_count in stream_photo_sizes(store, document.photo_keys):
        path = get_archive_path(key)
        if byte_count is None:
            missing_paths.append(path)
        else:
            stored_keys.append(key)
            archive.add(iter(photo_chunks), path, size=byte_count)
    archive.add(document.file.read_chunks(), "twinleaf.json", size=document.file.byte_count)
    archive.add(html_file.read_chunks(), "index.html", size=html_file.byte_count)
    if missing_paths:
        archive.add("\n".join([MISSING_PHOTOS_TEXT, *missing_paths]), "missing-photos.txt")

    async def stream_archive() -> AsyncIterator[bytes]:
        for key in stored_keys:
            name = get_blob_name(key, "full")
            photo_chunks[:] = [chunk async for chunk in store.stream_blob(name)]
            for chunk in archive.file():
                yield chunk
        async for chunk in iterate_in_threadpool(archive.finalize()):
            yield chunk

    return Download(stream_archive(), await to_thread.run_sync(len, archive))


async def stream_photo_sizes(
    store: BlobStore, keys: list[UUID]
) -> AsyncIterator[tuple[UUID, int | None]]:
    for index in range(0, len(keys), CONCURRENT_SIZE_LOOKUPS):
        batch = keys[index : index + CONCURRENT_SIZE_LOOKUPS]
        lookups = (store.find_blob_size(get_blob_name(key, "full")) for key in batch)
        for key, byte_count in zip(batch, await asyncio.gather(*lookups), strict=True):
            yield key, byte_count
