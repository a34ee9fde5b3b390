"""Loads the records and tombstones in a page's ranges."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.records.models import Tombstone, get_collection_name
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import VisibleRowsQuery
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.private_stream import PrivateChanges
from twinleaf.sync.schemas import TombstoneRead
from twinleaf.sync.shared_stream import VERSION, SharedChanges, list_age_conditions

IS_SHARED_CHANGE = VERSION.between(bindparam("first_version"), bindparam("last_version"))
IS_PRIVATE_CHANGE = (column("id") == any_(bindparam("record_ids"))) & ~IS_SHARED_CHANGE


@cache
def build_rows_query(table_name: str, condition: ColumnElement[bool]) -> VisibleRowsQuery:
    return VisibleRowsQuery(RECORD_TYPES[table_name], condition, *list_age_conditions(table_name))


async def load_changed_rows(
    connection: AsyncConnection,
    couple_id: UUID,
    viewer: Viewer,
    shared: SharedChanges,
    private: PrivateChanges,
) -> dict[str, list[RecordRow]]:
    parameters = {
        "couple_id": couple_id,
        "first_version": shared.first_version,
        "last_version": shared.last_version,
        "now": viewer.now,
    }
    rows_by_table = {}
    for table_name, record_ids in private.ids_by_table.items():
        query = build_rows_query(table_name, IS_PRIVATE_CHANGE)
        rows_by_table[table_name] = await query.load_rows(
            connection, viewer, {**parameters, "record_ids": record_ids}
        )
    for table_name in shared.table_names & RECORD_TYPES.keys():
        query = build_rows_query(table_name, IS_SHARED_CHANGE)
        rows = await query.load_rows(connection, viewer, parameters)
        rows_by_table.setdefault(table_name, []).extend(rows)
    return rows_by_table


async def load_stored_tombstones(
    connection: AsyncConnection, member: Member, first_version: int, last_version: int
) -> list[TombstoneRead]:
    tombstones = await connection.execute(
        select(Tombstone.collection, Tombstone.id)
        .where(
            Tombstone.couple_id == member.couple_id,
            Tombstone.viewer_id == member.user_id,
            Tombstone.version.between(first_version, last_version),
        )
        .order_by(Tombstone.collection, Tombstone.id)
    )
    return [TombstoneRead.model_validate(tombstone) for tombstone in tombstones]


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
        tombstones = await load_stored_tombstones(
            connection, member, shared.first_version, shared.last_version
        )
        keys.update((tombstone.collection, tombstone.id) for tombstone in tombstones)
    for table_name, record_ids in private.ids_by_table.items():
        collection = get_collection_name(RECORD_TYPES[table_name].model)
        deleted_ids = set(record_ids) - {row["id"] for row in rows_by_table[table_name]}
        keys.update((collection, record_id) for record_id in deleted_ids)
    return [TombstoneRead(collection=collection, id=id) for collection, id in sorted(keys)]
