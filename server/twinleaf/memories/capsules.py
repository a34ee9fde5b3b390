from datetime import datetime

from sqlalchemy import and_, select

from twinleaf.core.clock import get_local_date
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import increment_couple_version
from twinleaf.memories.models import Memory
from twinleaf.notifications.messages import build_capsule_notification
from twinleaf.notifications.service import enqueue_push
from twinleaf.records.unseen_items import UnseenItems

# Each of their couples stays locked until the transaction commits.
CAPSULES_PER_TRANSACTION = 10


def validate_open_date(opens_at: datetime, created_at: datetime, time_zone: str) -> None:
    """Compare with `created_at` instead of now, so that a capsule sealed offline can sync late."""
    if get_local_date(opens_at, time_zone) <= get_local_date(created_at, time_zone):
        message = f"opensAt={opens_at.isoformat()} must be on a later date than createdAt"
        raise ApiError(422, "invalid_open_date", message)


async def open_due_capsules(context: AppContext) -> None:
    while await open_next_capsules(context):
        pass


async def open_next_capsules(context: AppContext) -> bool:
    """Return whether any due capsule was opened."""
    now = context.clock.get_now()
    is_due = and_(Memory.opens_at <= now, Memory.opened_at.is_(None))
    async with context.database.sessions.begin() as session:
        # Locking the memory makes PostgreSQL recheck is_due if another worker just opened it.
        result = await session.execute(
            select(Couple, Memory)
            .join(Memory, Memory.couple_id == Couple.id)
            .where(Couple.status == "active", is_due)
            .limit(CAPSULES_PER_TRANSACTION)
            .with_for_update(skip_locked=True)
        )
        connection = await session.connection()
        rows = result.all()
        for couple, capsule in rows:
            capsule.version = await increment_couple_version(session, couple.id)
            capsule.opened_at = now
            await publish_event(session, "records_changed", couple.member_ids)
            notification = build_capsule_notification(capsule.id)
            for user_id in couple.member_ids:
                items = UnseenItems(connection, couple.id, user_id, "memories")
                await items.add_item(capsule.id, now)
                await enqueue_push(connection, notification, couple.id, user_id, now)
    return bool(rows)
