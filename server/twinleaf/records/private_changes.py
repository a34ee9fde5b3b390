"""Records a change that only its writer may learn of, and leaves every shared version as it is."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.records.models import CoupleRecord
from twinleaf.records.writes import CoupleWrite

# The couple's lock makes version order equal commit order.
UPSERT_CHANGES = text("""
    INSERT INTO private_changes
        (couple_id, viewer_id, table_name, record_id, is_record_shared, version)
    SELECT :couple_id, :viewer_id, :table_name, id, :is_record_shared, ordinality + (
        SELECT coalesce(max(version), 0) FROM private_changes
        WHERE couple_id = :couple_id AND viewer_id = :viewer_id
    )
    FROM unnest(CAST(:record_ids AS uuid[])) WITH ORDINALITY AS id
    ON CONFLICT ON CONSTRAINT pk_private_changes
    DO UPDATE SET version = excluded.version, is_record_shared = excluded.is_record_shared
""")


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
        await connection.execute(UPSERT_CHANGES, parameters)
