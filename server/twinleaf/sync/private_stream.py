"""Finds a page's range of the viewer's own private changes."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.core.driver_queries import DriverQuery
from twinleaf.couples.cursor import SyncCursor
from twinleaf.records.models import PrivateChange
from twinleaf.sync.shared_stream import PAGE_LIMIT, PAGE_SIZE

SELECT_CHANGES = DriverQuery(
    select(PrivateChange.table_name, PrivateChange.record_id, PrivateChange.version)
    .where(
        PrivateChange.couple_id == bindparam("couple_id"),
        PrivateChange.viewer_id == bindparam("viewer_id"),
        PrivateChange.version > bindparam("since"),
        # A full sync delivers every shared record anyway, with its earlier private changes.
        or_(~PrivateChange.is_record_shared, PrivateChange.version > bindparam("initial_version")),
    )
    .order_by(PrivateChange.version)
    .limit(PAGE_LIMIT)
)


@dataclass(frozen=True)
class PrivateChanges:
    ids_by_table: dict[str, list[UUID]]
    last_version: int


async def find_private_changes(
    connection: AsyncConnection, member: Member, cursor: SyncCursor, latest_version: int
) -> PrivateChanges:
    if cursor.private_version == latest_version:
        return PrivateChanges({}, latest_version)
    parameters = {
        "couple_id": member.couple_id,
        "viewer_id": member.user_id,
        "since": cursor.private_version,
        "initial_version": cursor.initial_private_version,
    }
    changes = await SELECT_CHANGES.fetch_rows(connection, parameters)
    ids_by_table = defaultdict(list)
    for change in changes:
        ids_by_table[change.table_name].append(change.record_id)
    last_version = changes[-1].version if len(changes) == PAGE_SIZE else latest_version
    return PrivateChanges(dict(ids_by_table), last_version)
