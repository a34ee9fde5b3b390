from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.core.driver_queries import DriverQuery
from twinleaf.couples.cursor import SyncCursor, encode_cursor
from twinleaf.couples.models import Checkpoint, Couple
from twinleaf.couples.service import build_dissolved_error, select_checkpoint_id
from twinleaf.photos.previews import load_previews
from twinleaf.records.models import PrivateChange
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.sync.changed_rows import load_changed_rows, load_stored_tombstones, load_tombstones
from twinleaf.sync.photo_keys import list_couple_photo_keys, list_record_photo_keys
from twinleaf.sync.private_stream import find_private_changes
from twinleaf.sync.recent_rows import load_recent_rows
from twinleaf.sync.schemas import SyncPage
from twinleaf.sync.shared_stream import PAGE_SIZE, find_shared_changes
from twinleaf.users.models import User

SELECT_COUPLE = DriverQuery(
    select(
        Couple,
        select_checkpoint_id(bindparam("viewer_id")),
        exists()
        .where(
            Checkpoint.couple_id == Couple.id, Checkpoint.id == bindparam("cursor_checkpoint_id")
        )
        .label("has_cursor_checkpoint"),
        select(func.coalesce(func.max(PrivateChange.version), 0))
        .where(
            PrivateChange.couple_id == Couple.id, PrivateChange.viewer_id == bindparam("viewer_id")
        )
        .label("private_version"),
    ).where(Couple.id == bindparam("couple_id"))
)
# Every list of a page is ordered, because an update changes a row's physical position.
SELECT_MEMBERS = DriverQuery(
    select(User.id, User.display_name, User.photo_key, User.time_zone)
    .where(User.couple_id == bindparam("couple_id"))
    .order_by(User.id)
)


async def load_sync_page(
    connection: AsyncConnection,
    member: Member,
    cursor: SyncCursor | None,
    now: datetime,
    is_recent_first: bool,
) -> SyncPage:
    """Return the changes after `cursor`. `connection` must read from one snapshot."""
    checkpoint_id = cursor.checkpoint_id if cursor else None
    parameters = {
        "couple_id": member.couple_id,
        "viewer_id": member.user_id,
        "cursor_checkpoint_id": checkpoint_id,
    }
    couple = await SELECT_COUPLE.fetch_first_row(connection, parameters)
    if couple.status != "active":
        raise build_dissolved_error(couple.id)

    is_rolled_back = checkpoint_id is not None and not couple.has_cursor_checkpoint
    is_full_sync = cursor is None or is_rolled_back
    if cursor is None or is_rolled_back:
        cursor = build_initial_cursor(couple)
    shared = await find_shared_changes(
        connection, member, cursor.shared_version, couple.version, now
    )
    private = await find_private_changes(connection, member, cursor, couple.private_version)
    delivered_count = shared.last_version + private.last_version
    total_count = couple.version + couple.private_version
    next_cursor = SyncCursor(
        checkpoint_id=couple.checkpoint_id,
        has_more=delivered_count < total_count,
        shared_version=shared.last_version,
        private_version=private.last_version,
        initial_private_version=cursor.initial_private_version,
    )

    viewer = Viewer(member.user_id, now)
    page: dict[str, Any] = {
        "couple_id": couple.id,
        "is_full_sync": is_full_sync,
        "is_rolled_back": is_rolled_back,
    }
    if couple.details_version >= shared.first_version:
        page["couple"] = {**couple._asdict(), "member_ids": [couple.creator_id, couple.invitee_id]}
        page["members"] = await SELECT_MEMBERS.fetch_dicts(connection, {"couple_id": couple.id})

    if is_recent_first and is_full_sync and next_cursor.has_more:
        recent = await load_recent_rows(connection, couple.id, viewer)
        page |= {
            "cursor": encode_cursor(build_latest_cursor(couple)),
            "history_cursor": encode_cursor(cursor),
            "partial_collections": recent.partial_collections,
            "progress": 0,
            # An upgraded phone shows its earlier records until the history has arrived.
            "tombstones": await load_stored_tombstones(
                connection, member, couple.version - PAGE_SIZE, couple.version
            ),
        }
        return await build_page(connection, page, recent.rows_by_table)

    rows_by_table = await load_changed_rows(connection, couple.id, viewer, shared, private)
    page |= {
        "cursor": encode_cursor(next_cursor),
        "has_more": next_cursor.has_more,
        "progress": delivered_count / total_count,
        "tombstones": await load_tombstones(connection, member, shared, private, rows_by_table),
    }
    return await build_page(connection, page, rows_by_table)


async def build_page(
    connection: AsyncConnection, fields: dict[str, Any], rows_by_table: dict[str, list[RecordRow]]
) -> SyncPage:
    sync_page = SyncPage.model_validate(fields).attach_records(rows_by_table)
    photo_keys = list_record_photo_keys(rows_by_table)
    if sync_page.couple:
        photo_keys += list_couple_photo_keys(sync_page.couple)
    sync_page.photo_previews = await load_previews(connection, photo_keys)
    return sync_page


def build_latest_cursor(couple: Any) -> SyncCursor:
    """`couple` is a row of SELECT_COUPLE."""
    return SyncCursor(
        checkpoint_id=couple.checkpoint_id,
        has_more=False,
        shared_version=couple.version,
        private_version=couple.private_version,
        initial_private_version=couple.private_version,
    )


def build_initial_cursor(couple: Any) -> SyncCursor:
    """The checkpoint lets the history's first page detect a rollback since the recent page."""
    return SyncCursor(
        checkpoint_id=couple.checkpoint_id,
        has_more=True,
        shared_version=0,
        private_version=0,
        initial_private_version=couple.private_version,
    )
