from typing import Annotated

from fastapi import APIRouter, Query

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.couples.cursor import decode_cursor, encode_cursor
from twinleaf.sync.schemas import SyncPage
from twinleaf.sync.service import load_sync_page

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_page(
    member: PairedUserDep,
    context: ContextDep,
    since: Annotated[str | None, Query(max_length=1000)] = None,
    is_recent_first: Annotated[
        bool,
        Query(
            alias="recentFirst",
            description="A full sync of several pages starts with the newest records.",
        ),
    ] = False,
) -> SyncPage:
    cursor = decode_cursor(since)
    if cursor and cursor.is_current(member.checkpoint_id):
        return SyncPage(cursor=encode_cursor(cursor), couple_id=member.couple_id)
    # begin() ends with COMMIT. A ROLLBACK would make psycopg discard its prepared statements.
    async with context.database.snapshot_engine.begin() as connection:
        now = context.clock.get_now()
        return await load_sync_page(connection, member, cursor, now, is_recent_first)
