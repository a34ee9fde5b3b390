"""Records a change that only its writer may learn of, and leaves every shared version as it is."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from twinleaf.records.models import CoupleRecord, PrivateChange
from twinleaf.records.writes import CoupleWrite


async def store_private_change(
    write: CoupleWrite, model: type[CoupleRecord], record_id: UUID, is_record_shared: bool = False
) -> None:
    """Make the writer's next sync carry the record, or its tombstone if it no longer exists."""
    stream = {"couple_id": write.member.couple_id, "viewer_id": write.member.user_id}
    # The couple lock of `write` makes version order equal commit order.
    next_version = select(func.coalesce(func.max(PrivateChange.version), 0) + 1).filter_by(**stream)
    change = {"version": next_version.scalar_subquery(), "is_record_shared": is_record_shared}
    await write.connection.execute(
        insert(PrivateChange)
        .values(**stream, **change, table_name=model.__tablename__, record_id=record_id)
        .on_conflict_do_update(constraint="pk_private_changes", set_=change)
    )
