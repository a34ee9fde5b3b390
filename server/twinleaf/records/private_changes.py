"""Records a change that only its writer may learn of, and leaves every shared version as it is."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, Subquery, Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.dml import ReturningInsert

from twinleaf.core.driver_queries import DriverQuery
from twinleaf.records.models import CoupleRecord, PrivateChange
from twinleaf.records.writes import CoupleWrite

COUPLE_ID = bindparam("couple_id", type_=Uuid())
VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def build_changes_upsert(records: Subquery) -> ReturningInsert[int]:
    """Give each `(id, is_record_shared)` of `records` the viewer's next private version."""
    # The couple's lock makes version order equal commit order.
    latest_version = select(func.coalesce(func.max(PrivateChange.version), 0)).where(
        PrivateChange.couple_id == COUPLE_ID, PrivateChange.viewer_id == VIEWER_ID
    )
    changes = select(
        COUPLE_ID.label("couple_id"),
        VIEWER_ID.label("viewer_id"),
        bindparam("table_name", type_=Text()).label("table_name"),
        records.c.id.label("record_id"),
        records.c.is_record_shared,
        (latest_version.scalar_subquery() + func.row_number().over()).label("version"),
    )
    statement = insert(PrivateChange).from_select(changes.selected_columns.keys(), changes)
    return statement.on_conflict_do_update(
        constraint="pk_private_changes",
        set_={name: statement.excluded[name] for name in ("version", "is_record_shared")},
    ).returning(PrivateChange.version)


UPSERT_CHANGES = DriverQuery(
    build_changes_upsert(
        select(
            func.unnest(bindparam("record_ids", type_=ARRAY(Uuid()))).label("id"),
            bindparam("is_record_shared").cast(Boolean).label("is_record_shared"),
        ).subquery()
    )
)


async def store_private_change(
    write: CoupleWrite, model: type[CoupleRecord], record_id: UUID, is_record_shared: bool = False
) -> None:
    """Make the writer's next sync carry the record, or its tombstone if it no longer exists."""
    member = write.member
    await store_private_changes(
        write.connection, member.couple_id, member.user_id, model, [record_id], is_record_shared
    )


async def store_private_changes(
    connection: AsyncConnection,
    couple_id: UUID,
    viewer_id: UUID,
    model: type[CoupleRecord],
    record_ids: Sequence[UUID],
    is_record_shared: bool = False,
) -> None:
    """The transaction must hold the couple's lock, and have given `viewer_id` a new checkpoint."""
    if record_ids:
        parameters = {
            "couple_id": couple_id,
            "viewer_id": viewer_id,
            "table_name": model.__tablename__,
            "record_ids": list(record_ids),
            "is_record_shared": is_record_shared,
        }
        await UPSERT_CHANGES.fetch_rows(connection, parameters)
