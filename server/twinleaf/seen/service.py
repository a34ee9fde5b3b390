from uuid import UUID

from sqlalchemy import Update, update

from twinleaf.answers.models import Answer
from twinleaf.records.models import CoupleRecord
from twinleaf.records.private_changes import store_private_changes
from twinleaf.records.unseen_items import SeenCollection, UnseenItems
from twinleaf.records.writes import CoupleWrite
from twinleaf.signals.models import Signal


async def store_views(
    write: CoupleWrite, collection: SeenCollection, record_ids: list[UUID]
) -> None:
    """Delete the caller's items. Signals and answers also keep the time of their first view."""
    user_id = write.member.user_id
    items = UnseenItems(write.connection, write.member.couple_id, user_id, collection)
    await items.remove_items(record_ids)
    if collection == "signals":
        statement = update(Signal).where(Signal.author_id != user_id, Signal.seen_at.is_(None))
        await update_privately(write, Signal, record_ids, statement.values(seen_at=write.now))
    elif collection == "answers":
        statement = update(Answer).where(
            Answer.author_id == user_id,
            Answer.revealed_at.is_not(None),
            Answer.reveal_seen_at.is_(None),
        )
        await update_privately(
            write, Answer, record_ids, statement.values(reveal_seen_at=write.now)
        )


async def update_privately(
    write: CoupleWrite, model: type[CoupleRecord], record_ids: list[UUID], statement: Update
) -> None:
    couple_id, user_id = write.member.couple_id, write.member.user_id
    changed_ids = await write.connection.scalars(
        statement.where(model.couple_id == couple_id, model.id.in_(record_ids)).returning(model.id)
    )
    await store_private_changes(
        write.connection, couple_id, user_id, model, changed_ids.all(), is_record_shared=True
    )
