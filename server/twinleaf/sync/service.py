from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    bindparam,
    column,
    func,
    literal_column,
    select,
    table,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.couples.cursor import SyncCursor, encode_cursor
from twinleaf.couples.models import Couple
from twinleaf.couples.service import build_dissolved_error
from twinleaf.fund.models import Fund
from twinleaf.records.models import Tombstone
from twinleaf.records.schemas import Viewer
from twinleaf.records.visibility import load_visible_rows
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.schemas import SyncPage
from twinleaf.users.models import User

PAGE_SIZE = 500
PAGE_LIMIT = literal_column(str(PAGE_SIZE), Integer)
VERSION = column("version", BigInteger)
CREATED_AT = column("created_at", DateTime(timezone=True))


def build_changes_query() -> Select[str, int, int]:
    """Select each table of the next page, with its row count and last version."""
    queries = []
    for table_name in [*RECORD_TYPES, Tombstone.__tablename__, Fund.__tablename__]:
        # Unqualified columns keep the statement within the 4 KB whose parsing psycopg caches.
        query: Any = (
            select(literal_column(f"'{table_name}'").label("table_name"), VERSION)
            .select_from(table(table_name))
            .where(column("couple_id") == bindparam("couple_id"), bindparam("since") < VERSION)
        )
        record_type = RECORD_TYPES.get(table_name)
        if record_type and record_type.max_sync_age:
            query = query.where(CREATED_AT + record_type.max_sync_age > bindparam("now"))
        queries.append(query.order_by(VERSION).fetch(PAGE_LIMIT, with_ties=True))
    # WITH TIES keeps the rows of one version on one page.
    changes = union_all(*queries).order_by(VERSION).fetch(PAGE_LIMIT, with_ties=True).subquery()
    return select(
        changes.c.table_name,
        func.count().label("row_count"),
        func.max(changes.c.version).label("last_version"),
    ).group_by(changes.c.table_name)


SELECT_CHANGES = build_changes_query()
SELECT_COUPLE = select(Couple).where(Couple.id == bindparam("couple_id"))
SELECT_MEMBERS = select(User).where(User.couple_id == bindparam("couple_id"))


async def load_sync_page(
    connection: AsyncConnection, member: Member, synced_version: int, now: datetime
) -> SyncPage:
    """Return the changes after `synced_version`. `connection` must read from one snapshot."""
    result = await connection.execute(SELECT_COUPLE, {"couple_id": member.couple_id})
    couple = result.one()
    if couple.status != "active":
        raise build_dissolved_error(couple.id)

    parameters = {"couple_id": couple.id, "since": synced_version, "now": now}
    changes = (await connection.execute(SELECT_CHANGES, parameters)).all()
    is_page_full = sum(change.row_count for change in changes) >= PAGE_SIZE
    last_version = (
        max(change.last_version for change in changes) if is_page_full else couple.version
    )
    table_names = {change.table_name for change in changes}

    page: dict[str, Any] = {
        "couple_id": couple.id,
        "cursor": encode_cursor(SyncCursor(couple.sync_epoch, last_version)),
        "has_more": last_version < couple.version,
        "is_full_sync": synced_version == 0,
        "progress": last_version / couple.version,
    }
    if couple.details_version > synced_version:
        page["couple"] = {**couple._asdict(), "member_ids": [couple.creator_id, couple.invitee_id]}
        members = await connection.execute(SELECT_MEMBERS, {"couple_id": couple.id})
        page["members"] = members.all()
    if "funds" in table_names:
        funds = await connection.execute(
            select(Fund).where(Fund.couple_id == couple.id, Fund.version > synced_version)
        )
        page["fund"] = funds.first()
    if "tombstones" in table_names:
        tombstones = await connection.execute(
            select(Tombstone.collection, Tombstone.id).where(
                Tombstone.couple_id == couple.id,
                Tombstone.viewer_id == member.user_id,
                Tombstone.version.between(synced_version + 1, last_version),
            )
        )
        page["tombstones"] = tombstones.all()
    viewer = Viewer(member.user_id, now)
    version_condition = VERSION.between(synced_version + 1, last_version)
    rows_by_table = {}
    for table_name in table_names & RECORD_TYPES.keys():
        record_type = RECORD_TYPES[table_name]
        conditions: list[ColumnElement[bool]] = [version_condition]
        if record_type.max_sync_age:
            conditions.append(now - record_type.max_sync_age < CREATED_AT)
        rows_by_table[table_name] = await load_visible_rows(
            connection, record_type, couple.id, viewer, *conditions
        )
    return SyncPage.model_validate(page).attach_records(rows_by_table)
