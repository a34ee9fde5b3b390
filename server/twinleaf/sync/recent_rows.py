"""Loads what a phone needs first: the newest records of each type, with all their responses."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, column, exists, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.records.models import UNSHARED_VERSION, PrivateChange, get_collection_name
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import load_visible_rows
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.shared_stream import PAGE_SIZE, list_age_conditions

# Equals the app's NEWEST_ITEM_COUNT.
RECENT_ROW_COUNT = 60
# Home reads all rows of these tables.
ROW_COUNTS_BY_TABLE = dict.fromkeys(["anniversaries", "signals", "unseen_items"], PAGE_SIZE)
# A thread would be wrong without some of its rows.
RESPONSE_TABLES = ("comments", "reactions")


@dataclass(frozen=True)
class RecentRows:
    rows_by_table: dict[str, list[RecordRow]]
    partial_collections: list[str]


async def list_newest_ids(
    connection: AsyncConnection, table_name: str, couple_id: UUID, viewer: Viewer, limit: int
) -> list[UUID]:
    model = RECORD_TYPES[table_name].model
    # The partner's private rows must not count towards `limit`, which would reveal them.
    is_own_private_row = exists().where(
        PrivateChange.couple_id == couple_id,
        PrivateChange.viewer_id == viewer.user_id,
        PrivateChange.table_name == table_name,
        PrivateChange.record_id == model.id,
    )
    query = (
        select(model.id)
        .where(
            model.couple_id == couple_id,
            or_(model.version != UNSHARED_VERSION, is_own_private_row),
            *list_age_conditions(table_name),
        )
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(limit)
    )
    return list(await connection.scalars(query, {"now": viewer.now}))


async def load_recent_rows(
    connection: AsyncConnection, couple_id: UUID, viewer: Viewer
) -> RecentRows:
    async def load_rows(table_name: str, column_name: str, ids: list[UUID]) -> list[RecordRow]:
        has_id = column(column_name) == any_(literal(ids, ARRAY(Uuid())))
        return await load_visible_rows(
            connection, RECORD_TYPES[table_name], couple_id, viewer, has_id
        )

    rows_by_table = {}
    partial_collections = []
    for table_name in sorted(RECORD_TYPES.keys() - RESPONSE_TABLES):
        row_count = ROW_COUNTS_BY_TABLE.get(table_name, RECENT_ROW_COUNT)
        ids = await list_newest_ids(connection, table_name, couple_id, viewer, row_count + 1)
        rows_by_table[table_name] = await load_rows(table_name, "id", ids[:row_count])
        if len(ids) > row_count:
            partial_collections.append(get_collection_name(RECORD_TYPES[table_name].model))

    target_ids = [row["id"] for rows in rows_by_table.values() for row in rows]
    for table_name in RESPONSE_TABLES:
        rows_by_table[table_name] = await load_rows(table_name, "target_id", target_ids)
    return RecentRows(rows_by_table, partial_collections)
