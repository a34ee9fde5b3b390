from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.couples.cursor import SyncCursor, encode_cursor
from twinleaf.couples.models import Checkpoint, Couple
from twinleaf.couples.service import build_dissolved_error, select_checkpoint_id
from twinleaf.photos.previews import load_previews
from twinleaf.records.models import PrivateChange, Tombstone, get_collection_name
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import load_visible_rows
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.photo_keys import list_couple_photo_keys, list_record_photo_keys
from twinleaf.sync.private_stream import PrivateChanges, find_private_changes
from twinleaf.sync.schemas import SyncPage, TombstoneRead
from twinleaf.sync.shared_stream import CREATED_AT, VERSION, SharedChanges, find_shared_changes
from twinleaf.users.models import User

SELECT_COUPLE = select(
    Couple,
    select_checkpoint_id(bindparam("viewer_id")),
    exists()
    .where(Checkpoint.couple_id == Couple.id, Checkpoint.id == bindparam("cursor_checkpoint_id"))
    .label("has_cursor_checkpoint"),
    select(func.coalesce(func.max(PrivateChange.version), 0))
    .where(PrivateChange.couple_id == Couple.id, PrivateChange.viewer_id == bindparam("viewer_id"))
    .label("private_version"),
).where(Couple.id == bindparam("couple_id"))
# Every list of a page is ordered, because an update changes a row's physical position.
SELECT_MEMBERS = select(User).where(User.couple_id == bindparam("couple_id")).order_by(User.id)


async def load_sync_page(
    connection: AsyncConnection, member: Member, cursor: SyncCursor | None, now: datetime
) -> SyncPage:
    """Return the changes after `cursor`. `connection` must read from one snapshot."""
    checkpoint_id = cursor.checkpoint_id if cursor else None
    parameters = {
        "couple_id": member.couple_id,
        "viewer_id": member.user_id,
        "cursor_checkpoint_id": checkpoint_id,
    }
    couple = (await connection.execute(SELECT_COUPLE, parameters)).one()
    if couple.status != "active":
        raise build_dissolved_error(couple.id)

    is_rolled_back = checkpoint_id is not None and not couple.has_cursor_checkpoint
    is_full_sync = cursor is None or is_rolled_back
    if cursor is None or is_rolled_back:
        cursor = build_initial_cursor(couple.private_version)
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
    rows_by_table = await load_changed_rows(connection, couple.id, viewer, shared, private)
    page: dict[str, Any] = {
        "couple_id": couple.id,
        "cursor": encode_cursor(next_cursor),
        "has_more": next_cursor.has_more,
        "is_full_sync": is_full_sync,
        "is_rolled_back": is_rolled_back,
        "progress": delivered_count / total_count,
        "tombstones": await load_tombstones(connection, member, shared, private, rows_by_table),
    }
    if couple.details_version >= shared.first_version:
        page["couple"] = {**couple._asdict(), "member_ids": [couple.creator_id, couple.invitee_id]}
        members = await connection.execute(SELECT_MEMBERS, {"couple_id": couple.id})
        page["members"] = members.all()
    sync_page = SyncPage.model_validate(page).attach_records(rows_by_table)
    photo_keys = list_record_photo_keys(rows_by_table)
    if sync_page.couple:
        photo_keys += list_couple_photo_keys(sync_page.couple)
    sync_page.photo_previews = await load_previews(connection, photo_keys)
    return sync_page


def build_initial_cursor(latest_private_version: int) -> SyncCursor:
    return SyncCursor(
        checkpoint_id=None,
        has_more=True,
        shared_version=0,
        private_version=0,
        initial_private_version=latest_private_version,
    )


async def load_changed_rows(
    connection: AsyncConnection,
    couple_id: UUID,
    viewer: Viewer,
    shared: SharedChanges,
    private: PrivateChanges,
) -> dict[str, list[RecordRow]]:
    rows_by_table = {}
    for table_name in RECORD_TYPES.keys() & {*shared.table_names, *private.ids_by_table}:
        record_type = RECORD_TYPES[table_name]
        is_changed: ColumnElement[bool] = VERSION.between(shared.first_version, shared.last_version)
        if record_ids := private.ids_by_table.get(table_name):
            is_changed = or_(is_changed, record_type.model.id.in_(record_ids))
        conditions = [is_changed]
        if record_type.max_sync_age:
            conditions.append(viewer.now - record_type.max_sync_age < CREATED_AT)
        rows_by_table[table_name] = await load_visible_rows(
            connection, record_type, couple_id, viewer, *conditions
        )
    return rows_by_table


async def load_tombstones(
    connection: AsyncConnection,
    member: Member,
    shared: SharedChanges,
    private: PrivateChanges,
    rows_by_table: dict[str, list[RecordRow]],
) -> list[TombstoneRead]:
    """Return the stored tombstones, and one for each private change that has no row."""
    keys: set[tuple[str, UUID]] = set()
    if Tombstone.__tablename__ in shared.table_names:
        tombstones = await connection.execute(
            select(Tombstone.collection, Tombstone.id).where(
                Tombstone.couple_id == member.couple_id,
                Tombstone.viewer_id == member.user_id,
                Tombstone.version.between(shared.first_version, shared.last_version),
            )
        )
        keys.update((tombstone.collection, tombstone.id) for tombstone in tombstones)
    for table_name, record_ids in private.ids_by_table.items():
        collection = get_collection_name(RECORD_TYPES[table_name].model)
        deleted_ids = set(record_ids) - {row["id"] for row in rows_by_table[table_name]}
        keys.update((collection, record_id) for record_id in deleted_ids)
    return [TombstoneRead(collection=collection, id=id) for collection, id in sorted(keys)]
