"""Moves a record between the sync of both members and that of the writer alone."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select

from twinleaf.records.models import UNSHARED_VERSION, CoupleRecord, Tombstone, get_collection_name
from twinleaf.records.private_changes import store_private_change
from twinleaf.records.service import build_duplicate_error, create_tombstones
from twinleaf.records.unseen_items import retract_record
from twinleaf.records.writes import CoupleWrite


async def share_record(write: CoupleWrite, record: CoupleRecord) -> None:
    await write.session.execute(
        delete(Tombstone).where(match_tombstones(write, type(record), record.id))
    )
    record.version = write.version


async def unshare_record(write: CoupleWrite, record: CoupleRecord) -> None:
    await create_tombstones(write, record, [write.member.partner_id])
    await retract_record(write, write.member.partner_id, record)
    record.version = UNSHARED_VERSION
    await store_private_change(write, type(record), record.id)


async def require_unused_id(write: CoupleWrite, model: type[CoupleRecord], record_id: UUID) -> None:
    """Refuse the id of a once shared record, whether it has since been unshared or deleted."""
    if await write.session.scalar(
        select(exists().where(match_tombstones(write, model, record_id)))
    ):
        raise build_duplicate_error(model, record_id)


def match_tombstones(
    write: CoupleWrite, model: type[CoupleRecord], record_id: UUID
) -> ColumnElement[bool]:
    return and_(
        Tombstone.couple_id == write.member.couple_id,
        Tombstone.collection == get_collection_name(model),
        Tombstone.id == record_id,
    )
