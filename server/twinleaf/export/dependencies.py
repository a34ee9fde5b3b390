"""The resources of one export. FastAPI releases them after the response has been sent."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import AsyncFile, TemporaryFile
from fastapi import Depends

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.auth.sessions import Member
from twinleaf.core.blob_store import translate_storage_errors
from twinleaf.core.context import ContextDep
from twinleaf.core.fair_queue import FairQueue
from twinleaf.export.archive import ArchiveContents
from twinleaf.export.document import ExportDocument, write_document
from twinleaf.export.html_document import write_html_document
from twinleaf.export.snapshot import open_snapshot
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.photos.holds import create_deletion_hold, delete_deletion_holds
from twinleaf.photos.models import DeletionHold
from twinleaf.photos.storage import require_photo_storage
from twinleaf.rate_limits.service import HOUR, RateLimit, record_attempt

MAX_EXPORTS_PER_HOUR = 30
export_queue = FairQueue("exports", max_requests_per_user=3)


async def admit_exporter(member: PairedUserDep, context: ContextDep) -> AsyncIterator[Member]:
    with export_queue.admit_request(member.user_id):
        limit = RateLimit("exports", str(member.user_id), MAX_EXPORTS_PER_HOUR, HOUR)
        await record_attempt(context, limit)
        yield member


ExporterDep = Annotated[Member, Depends(admit_exporter)]


async def hold_photos(member: ExporterDep, context: ContextDep) -> AsyncIterator[None]:
    """Keep the files of the couple's photos. This must precede `open_archive_contents`."""
    await require_photo_storage(context)
    owner_ids = [member.couple_id, member.user_id, member.partner_id]
    hold_id = await create_deletion_hold(context, owner_ids)
    try:
        yield
    finally:
        await delete_deletion_holds(context, DeletionHold.id == hold_id)
        await delete_released_photos(context)


@asynccontextmanager
async def open_temporary_file() -> AsyncIterator[AsyncFile[bytes]]:
    """An export is spooled to disk, so that a slow download holds no memory or connection."""
    with translate_storage_errors("TMPDIR", is_write=True):
        async with TemporaryFile("w+b") as file:
            yield file


async def open_document(member: ExporterDep, context: ContextDep) -> AsyncIterator[ExportDocument]:
    async with open_temporary_file() as file:
        async with (
            export_queue.acquire_slot(member.user_id),
            open_snapshot(context, member) as snapshot,
        ):
            document = await write_document(snapshot, file)
        yield document


async def open_archive_contents(
    member: ExporterDep, context: ContextDep
) -> AsyncIterator[ArchiveContents]:
    async with open_temporary_file() as json_file, open_temporary_file() as html_file:
        async with (
            export_queue.acquire_slot(member.user_id),
            open_snapshot(context, member) as snapshot,
        ):
            document = await write_document(snapshot, json_file)
            contents = ArchiveContents(document, await write_html_document(snapshot, html_file))
        yield contents


DocumentDep = Annotated[ExportDocument, Depends(open_document)]
ArchiveContentsDep = Annotated[ArchiveContents, Depends(open_archive_contents)]
