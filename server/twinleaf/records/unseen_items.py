"""Lists, for each member, the records that they have not seen. Seeing one deletes its item."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import Text, UniqueConstraint, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import (
    UNSHARED_VERSION,
    CoupleRecord,
    build_record_table_args,
    get_collection_name,
)
from twinleaf.records.private_changes import store_private_changes
from twinleaf.records.schemas import RecordRow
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


async def announce_created_record(
    write: CoupleWrite, model: type[CoupleRecord], row: RecordRow
) -> None:
    """Add the partner's item, except for a record whose content becomes visible only later."""
    collection = get_collection_name(model)
    is_hidden = write.is_private or collection == "answers" or row.get("is_capsule")
    if collection in get_args(SeenCollection) and not is_hidden:
        target = {name: row.get(name) for name in ("target_collection", "target_id")}
        await announce_record(write, write.member.partner_id, model, row["id"], **target)


async def announce_record(
    write: CoupleWrite,
    viewer_id: UUID,
    model: type[CoupleRecord],
    record_id: UUID,
    **target: object,
) -> None:
    items = UnseenItems(
        write.connection, write.member.couple_id, viewer_id, get_collection_name(model)
    )
    await items.add_item(record_id, write.now, **target)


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

    async def add_item(self, record_id: UUID, now: datetime, **target: object) -> None:
        item_id = uuid4()
        values = {
            "id": item_id,
            "record_id": record_id,
            "version": UNSHARED_VERSION,
            "created_at": now,
        }
        await self.connection.execute(
            insert(UnseenItem).on_conflict_do_nothing(), self.scope | values | target
        )
        await store_private_changes(
            self.connection, self.couple_id, self.viewer_id, UnseenItem, [item_id]
        )
        excess_ids = await self.connection.scalars(
            select(UnseenItem.record_id)
            .filter_by(**self.scope)
            .order_by(UnseenItem.created_at.desc())
            .offset(MAX_UNSEEN_ITEMS)
        )
        await self.remove_items(excess_ids.all())

    async def remove_items(self, record_ids: Sequence[UUID]) -> None:
        if not record_ids:
            return
        item_ids = await self.connection.scalars(
            delete(UnseenItem)
            .filter_by(**self.scope)
            .where(UnseenItem.record_id.in_(record_ids))
            .returning(UnseenItem.id)
        )
        # With is_record_shared, a full sync omits these changes: a new phone needs no tombstones.
        await store_private_changes(
            self.connection,
            self.couple_id,
            self.viewer_id,
            UnseenItem,
            item_ids.all(),
            is_record_shared=True,
        )
