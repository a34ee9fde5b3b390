"""The photos that a sync page or an export refers to."""

from uuid import UUID

from twinleaf.couples.models import Couple
from twinleaf.couples.schemas import CoupleRead
from twinleaf.records.attachments import list_photo_keys
from twinleaf.records.schemas import RecordRow
from twinleaf.registry import RECORD_TYPES


def list_couple_photo_keys(couple: CoupleRead) -> list[UUID]:
    keys = [getattr(couple, column_name) for column_name in Couple.photo_columns]
    return [key for key in keys if key is not None]


def list_record_photo_keys(rows_by_table: dict[str, list[RecordRow]]) -> list[UUID]:
    """The rows must be redacted, so that a sealed capsule contributes no key."""
    keys = []
    for table_name, rows in rows_by_table.items():
        keys += list_photo_keys(RECORD_TYPES[table_name].model, *rows)
    return keys
