from typing import Annotated

from fastapi import APIRouter, Query

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.couples.cursor import encode_cursor, get_synced_version
from twinleaf.sync.schemas import SyncPage
from twinleaf.sync.service import load_sync_page

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_page(
    member: PairedUserDep,
    context: ContextDep,
    since: Annotated[str | None, Query(max_length=200)] = None,
) -> SyncPage:
    synced_version = get_synced_version(since, member.latest_cursor)
    if synced_version == member.latest_cursor.version:
        return SyncPage(cursor=encode_cursor(member.latest_cursor), couple_id=member.couple_id)
    # begin() ends with COMMIT. A ROLLBACK would make psycopg discard its prepared statements.
    async with context.database.snapshot_engine.begin() as connection:
        return await load_sync_page(connection, member, synced_version, context.clock.get_now())
