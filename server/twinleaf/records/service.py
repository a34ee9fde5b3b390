"""Create, read, update and delete helpers that the feature routers share."""

from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from twinleaf.core.driver_queries import DriverQuery
from twinleaf.core.errors import ApiError
from twinleaf.core.updates import RecordUpdate
from twinleaf.records.attachments import list_photo_keys, set_parent_photos
from twinleaf.records.models import UNSHARED_VERSION, CoupleRecord, Tombstone, get_collection_name
from twinleaf.records.private_changes import store_private_change
from twinleaf.records.schemas import RecordCreate, RecordCreated, RecordRow
from twinleaf.records.side_effects import SideEffect
from twinleaf.records.unseen_items import build_created_item, retract_record
from twinleaf.records.writes import CoupleWrite

RecordT = TypeVar("RecordT", bound=CoupleRecord)


def build_tombstones_upsert() -> ReturningInsert[UUID]:
    tombstones = select(
        bindparam("couple_id", type_=Uuid()).label("couple_id"),
        bindparam("collection", type_=Text()).label("collection"),
        bindparam("id", type_=Uuid()).label("id"),
        func.unnest(bindparam("viewer_ids", type_=ARRAY(Uuid()))).label("viewer_id"),
        bindparam("version", type_=BigInteger()).label("version"),
    )
    statement = insert(Tombstone).from_select(tombstones.selected_columns.keys(), tombstones)
    return statement.on_conflict_do_update(
        constraint="pk_tombstones", set_={"version": statement.excluded.version}
    ).returning(Tombstone.id)


UPSERT_TOMBSTONES = DriverQuery(build_tombstones_upsert())


def get_created_at(write: CoupleWrite, body: RecordCreate) -> datetime:
    return min(body.created_at or write.now, write.now)


@cache
def build_insert_query(
    model: type[CoupleRecord],
    column_names: tuple[str, ...],
    side_statements: tuple[ReturningInsert[Any], ...],
) -> DriverQuery:
    statement = (
        insert(model)
        .values({name: bindparam(f"new_{name}") for name in column_names})
        .on_conflict_do_nothing(index_elements=["couple_id", "id"])
        .returning(model.id)
    )
    return DriverQuery(statement.add_cte(*(side.cte() for side in side_statements)))


async def insert_row(
    write: CoupleWrite, model: type[CoupleRecord], row: RecordRow, push: SideEffect | None = None
) -> None:
    """Insert `row` with any unseen item of the partner and any `push`, in one round trip."""
    side_effects = [effect for effect in (build_created_item(write, model, row), push) if effect]
    statements = tuple(effect.statement for effect in side_effects)
    parameters = {f"new_{name}": value for name, value in row.items()}
    for effect in side_effects:
        parameters.update(effect.parameters)
    query = build_insert_query(model, tuple(row), statements)
    if not await query.fetch_first_row(write.connection, parameters):
        raise build_duplicate_error(model, row["id"])


async def create_record(
    write: CoupleWrite,
    model: type[CoupleRecord],
    body: RecordCreate,
    push: SideEffect | None = None,
    /,
    **extra_values: object,
) -> RecordCreated:
    """Insert the fields of `body`, plus the server-computed columns in `extra_values`."""
    values = {
        **body.model_dump(),
        **extra_values,
        "couple_id": write.member.couple_id,
        "author_id": write.member.user_id,
        "version": UNSHARED_VERSION if write.is_private else write.version,
        "created_at": get_created_at(write, body),
    }
    await insert_row(write, model, values, push)
    if write.is_private:
        await store_private_change(write, model, body.id)
    if photo_keys := list_photo_keys(model, values):
        await set_parent_photos(write, model.__tablename__, body.id, photo_keys)
    return RecordCreated(id=body.id)


async def get_record(write: CoupleWrite, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return a record that either partner may change."""
    record = await write.session.get(model, {"couple_id": write.member.couple_id, "id": record_id})
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


async def get_own_record(write: CoupleWrite, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return a record that only its author may change."""
    record = await get_record(write, model, record_id)
    if record.author_id != write.member.user_id:
        raise ApiError(403, "not_author", f"id={record_id} was authored by the partner")
    return record


def list_attached_keys(record: CoupleRecord) -> list[UUID]:
    photo_values = {name: getattr(record, name) for name in record.photo_columns}
    return list_photo_keys(type(record), photo_values)


async def update_record(write: CoupleWrite, record: CoupleRecord, body: RecordUpdate) -> None:
    body.apply_changes(record)
    await mark_record_changed(write, record)
    if body.model_fields_set.intersection(record.photo_columns):
        await set_parent_photos(write, record.__tablename__, record.id, list_attached_keys(record))


async def mark_record_changed(write: CoupleWrite, record: CoupleRecord) -> None:
    """Make the next sync carry `record`: the writer's alone if `write` is private."""
    if write.is_private:
        is_record_shared = record.version != UNSHARED_VERSION
        await store_private_change(write, type(record), record.id, is_record_shared)
    else:
        record.version = write.version


async def delete_record(write: CoupleWrite, record: CoupleRecord) -> None:
    if write.is_private:
        await store_private_change(write, type(record), record.id)
    else:
        await create_tombstones(write, record, [write.member.user_id, write.member.partner_id])
    if list_attached_keys(record):
        await set_parent_photos(write, record.__tablename__, record.id, [])
    for viewer_id in (write.member.user_id, write.member.partner_id):
        await retract_record(write, viewer_id, record)
    await write.session.delete(record)
    await write.session.flush()


async def create_tombstones(
    write: CoupleWrite, record: CoupleRecord, viewer_ids: list[UUID]
) -> None:
    parameters = {
        "couple_id": record.couple_id,
        "collection": get_collection_name(type(record)),
        "id": record.id,
        "viewer_ids": viewer_ids,
        "version": write.version,
    }
    await UPSERT_TOMBSTONES.fetch_first_row(write.connection, parameters)


def build_not_found_error(model: type[CoupleRecord], record_id: UUID) -> ApiError:
    return ApiError(404, "not_found", f"id={record_id} is not in {get_collection_name(model)}")


def build_duplicate_error(model: type[CoupleRecord], record_id: UUID) -> ApiError:
    return ApiError(409, "duplicate_id", f"id={record_id} exists in {get_collection_name(model)}")
