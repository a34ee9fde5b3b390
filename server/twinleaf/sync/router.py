from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import TypeAdapter

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.core.driver_queries import begin_driver_transaction
from twinleaf.couples.cursor import decode_cursor, encode_cursor
from twinleaf.sync.schemas import SyncPage
from twinleaf.sync.service import load_sync_page

SYNC_PAGE_ADAPTER = TypeAdapter(SyncPage)

router = APIRouter(tags=["sync"])


def serialize_page(page: SyncPage) -> Response:
    return Response(SYNC_PAGE_ADAPTER.dump_json(page), media_type="application/json")


@router.get("/sync", response_model=SyncPage)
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
) -> SyncPage | Response:
    cursor = decode_cursor(since)
    if cursor and cursor.is_current(member.checkpoint_id):
        return SyncPage(cursor=encode_cursor(cursor), couple_id=member.couple_id)
    # This ends with COMMIT. A ROLLBACK would make psycopg discard its prepared statements.
    async with begin_driver_transaction(context.database.snapshot_engine) as connection:
        now = context.clock.get_now()
        # Serializing here frees the rows before other requests run and load theirs.
        return serialize_page(
            await load_sync_page(connection, member, cursor, now, is_recent_first)
        )
