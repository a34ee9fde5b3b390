"""Lists, for each member, the records that they have not seen. Seeing one deletes its item."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import (
    Text,
    UniqueConstraint,
    Uuid,
    any_,
    bindparam,
    delete,
    exists,
    false,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.sql.dml import ReturningInsert

from twinleaf.core.driver_queries import DriverQuery, Parameters
from twinleaf.records.models import (
    UNSHARED_VERSION,
    CoupleRecord,
    build_record_table_args,
    get_collection_name,
)
from twinleaf.records.private_changes import (
    COUPLE_ID,
    VIEWER_ID,
    build_changes_upsert,
    store_private_changes,
)
from twinleaf.records.schemas import RecordRow
from twinleaf.records.side_effects import SideEffect
from twinleaf.records.writes import CoupleWrite

SeenCollection = Literal[
    "anniversaries",
    "answers",
    "check-ins",
    "comments",
    "contributions",
    "gratitudes",
    "memories",
    "plans",
    "reactions",
    "reflections",
    "signals",
    "songs",
    "vision-cards",
    "wish-items",
]
# Per member and collection. Past it, the oldest record counts as seen.
MAX_UNSEEN_ITEMS = 500


class UnseenItem(CoupleRecord):
    """`author_id` is the member who has not seen the record, and the item is theirs alone.

    `created_at` is when the record became visible to them, by the server's clock.
    """

    __tablename__ = "unseen_items"
    __table_args__ = build_record_table_args(
        UniqueConstraint("couple_id", "author_id", "collection", "record_id")
    )

    collection: Mapped[SeenCollection] = mapped_column(Text)
    # For a reveal, this is the member's own answer.
    record_id: Mapped[UUID]
    # The target of a comment or reaction, so that a phone can locate it without reading those.
    target_collection: Mapped[str | None]
    target_id: Mapped[UUID | None]


def build_item_insert() -> ReturningInsert[int]:
    """Insert an item, delete those past the limit and store both changes, in one statement."""
    column_names = ("id", "record_id", "target_collection", "target_id", "created_at")
    values = {
        name: bindparam(f"item_{name}").cast(UnseenItem.__table__.c[name].type)
        for name in column_names
    }
    scope = {
        "couple_id": COUPLE_ID.cast(Uuid),
        "author_id": VIEWER_ID.cast(Uuid),
        "collection": bindparam("item_collection").cast(Text),
    }
    new_item = (
        insert(UnseenItem)
        .values(**scope, **values, version=UNSHARED_VERSION)
        .on_conflict_do_nothing()
        .returning(UnseenItem.id)
        .cte("new_item")
    )
    # This reads the table as it was before the statement, without the new item.
    excess_ids = (
        select(UnseenItem.id)
        .filter_by(**scope)
        .order_by(UnseenItem.created_at.desc())
        .offset(bindparam("kept_item_count"))
    )
    deleted_items = (
        delete(UnseenItem)
        .where(exists(new_item), UnseenItem.couple_id == COUPLE_ID, UnseenItem.id.in_(excess_ids))
        .returning(UnseenItem.id)
        .cte("deleted_items")
    )
    changed_items = union_all(
        select(new_item.c.id, false().label("is_record_shared")), select(deleted_items.c.id, true())
    )
    return build_changes_upsert(changed_items.subquery())


ITEM_STATEMENT = build_item_insert()
INSERT_ITEM = DriverQuery(ITEM_STATEMENT)
DELETE_ITEMS = DriverQuery(
    delete(UnseenItem)
    .where(
        UnseenItem.couple_id == COUPLE_ID,
        UnseenItem.author_id == bindparam("author_id"),
        UnseenItem.collection == bindparam("collection"),
        UnseenItem.record_id == any_(bindparam("record_ids")),
    )
    .returning(UnseenItem.id)
)


def build_created_item(
    write: CoupleWrite, model: type[CoupleRecord], row: RecordRow
) -> SideEffect | None:
    """Describe the partner's item. A record whose content becomes visible only later has none."""
    collection = get_collection_name(model)
    is_hidden = write.is_private or collection == "answers" or row.get("is_capsule")
    if is_hidden or collection not in get_args(SeenCollection):
        return None
    member = write.member
    items = UnseenItems(write.connection, member.couple_id, member.partner_id, collection)
    parameters = items.build_item_parameters(
        row["id"], write.now, row.get("target_collection"), row.get("target_id")
    )
    return SideEffect(ITEM_STATEMENT, parameters)


async def announce_record(
    write: CoupleWrite, viewer_id: UUID, model: type[CoupleRecord], record_id: UUID
) -> None:
    items = UnseenItems(
        write.connection, write.member.couple_id, viewer_id, get_collection_name(model)
    )
    await items.add_item(record_id, write.now)


async def retract_record(write: CoupleWrite, viewer_id: UUID, record: CoupleRecord) -> None:
    """Delete any item of a record that `viewer_id` can no longer see."""
    items = UnseenItems(
        write.connection, record.couple_id, viewer_id, get_collection_name(type(record))
    )
    await items.remove_items([record.id])


@dataclass(frozen=True)
class UnseenItems:
    """One member's items of one collection. `connection` must hold the couple's lock."""

    connection: AsyncConnection
    couple_id: UUID
    viewer_id: UUID
    collection: str

    @property
    def scope(self) -> dict[str, object]:
        return {
            "couple_id": self.couple_id,
            "author_id": self.viewer_id,
            "collection": self.collection,
        }

    def build_item_parameters(
        self,
        record_id: UUID,
        now: datetime,
        target_collection: str | None = None,
        target_id: UUID | None = None,
    ) -> Parameters:
        """Return the parameters of `build_item_insert`."""
        return {
            "couple_id": self.couple_id,
            "viewer_id": self.viewer_id,
            "table_name": UnseenItem.__tablename__,
            "kept_item_count": MAX_UNSEEN_ITEMS - 1,
            "item_id": uuid4(),
            "item_collection": self.collection,
            "item_record_id": record_id,
            "item_target_collection": target_collection,
            "item_target_id": target_id,
            "item_created_at": now,
        }

    async def add_item(self, record_id: UUID, now: datetime) -> None:
        await INSERT_ITEM.fetch_first_row(
            self.connection, self.build_item_parameters(record_id, now)
        )

    async def remove_items(self, record_ids: Sequence[UUID]) -> None:
        if not record_ids:
            return
        parameters = {**self.scope, "record_ids": list(record_ids)}
        items = await DELETE_ITEMS.fetch_rows(self.connection, parameters)
        # With is_record_shared, a full sync omits these changes: a new phone needs no tombstones.
        await store_private_changes(
            self.connection,
            self.couple_id,
            self.viewer_id,
            UnseenItem,
            [item.id for item in items],
            is_record_shared=True,
        )
