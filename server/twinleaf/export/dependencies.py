"""The resources of one export. FastAPI releases them after the response has been sent."""

from collections.abc import AsyncIterator
from typing import Annotated

from anyio import TemporaryFile
from fastapi import Depends

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.auth.sessions import Member
from twinleaf.core.blob_store import translate_storage_errors
from twinleaf.core.context import ContextDep
from twinleaf.core.fair_queue import FairQueue
from twinleaf.export.document import ExportDocument, write_document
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
    """Keep the files of the couple's photos. This must precede `open_document`."""
    await require_photo_storage(context)
    owner_ids = [member.couple_id, member.user_id, member.partner_id]
    hold_id = await create_deletion_hold(context, owner_ids)
    try:
        yield
    finally:
        await delete_deletion_holds(context, DeletionHold.id == hold_id)
        await delete_released_photos(context)


async def open_document(member: ExporterDep, context: ContextDep) -> AsyncIterator[ExportDocument]:
    """Spool the JSON to disk, so that a slow download holds no memory or database connection."""
    with translate_storage_errors("TMPDIR", is_write=True):
        async with TemporaryFile("w+b") as file:
            async with export_queue.acquire_slot(member.user_id):
                document = await write_document(context, member, file)
            yield document


DocumentDep = Annotated[ExportDocument, Depends(open_document)]
