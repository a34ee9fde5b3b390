from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, bindparam, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.auth.sessions import Member
from twinleaf.couples.models import Couple
from twinleaf.errors import ApiError
from twinleaf.fund.models import Fund
from twinleaf.records.models import Tombstone
from twinleaf.records.record_types import RECORD_TYPES, load_visible_rows
from twinleaf.records.schemas import Viewer
from twinleaf.sync.cursor import SyncCursor, encode_cursor
from twinleaf.sync.schemas import SyncPage
from twinleaf.users.models import User

PAGE_SIZE = 500


def build_changes_query() -> CompoundSelect[Any]:
    """Select the table name and version of the next changed rows, in version order."""
    record_tables = [record_type.model.__table__ for record_type in RECORD_TYPES.values()]
    queries = []
    for table in [*record_tables, Tombstone.__table__, Fund.__table__]:
        query: Any = select(
            literal_column(f"'{table.description}'").label("table_name"), table.c.version
        ).where(table.c.couple_id == bindparam("couple_id"), table.c.version > bindparam("since"))
        record_type = RECORD_TYPES.get(table.description)
        if record_type and record_type.max_sync_age:
            query = query.where(table.c.created_at + record_type.max_sync_age > bindparam("now"))
        queries.append(query.order_by(table.c.version).fetch(PAGE_SIZE, with_ties=True))
    # WITH TIES keeps the rows of one version on one page.
    return union_all(*queries).order_by("version").fetch(PAGE_SIZE, with_ties=True)


SELECT_CHANGES = build_changes_query()


async def load_sync_page(
    connection: AsyncConnection, member: Member, synced_version: int, now: datetime
) -> SyncPage:
    """Return the changes after `synced_version`. `connection` must read from one snapshot."""
    result = await connection.execute(select(Couple).where(Couple.id == member.couple_id))
    couple = result.one()
    if couple.status != "active":
        raise ApiError(403, "not_paired", f"coupleId={couple.id} is dissolved")

    parameters = {"couple_id": couple.id, "since": synced_version, "now": now}
    changes = (await connection.execute(SELECT_CHANGES, parameters)).all()
    last_version = changes[-1].version if len(changes) >= PAGE_SIZE else couple.version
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
        members = await connection.execute(select(User).where(User.couple_id == couple.id))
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
    for table_name in table_names & RECORD_TYPES.keys():
        record_type = RECORD_TYPES[table_name]
        conditions: list[ColumnElement[bool]] = [
            record_type.model.version.between(synced_version + 1, last_version)
        ]
        if record_type.max_sync_age:
            conditions.append(record_type.model.created_at > now - record_type.max_sync_age)
        page[table_name] = await load_visible_rows(
            connection, record_type, couple.id, viewer, *conditions
        )
    return SyncPage.model_validate(page)
