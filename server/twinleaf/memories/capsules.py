from datetime import datetime

from sqlalchemy import and_, select, update

from twinleaf.core.clock import get_local_date
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.events import publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import increment_couple_version
from twinleaf.memories.models import Memory
from twinleaf.notifications.messages import build_capsule_notification
from twinleaf.notifications.service import build_push, enqueue_push


def validate_open_date(opens_at: datetime, created_at: datetime, time_zone: str) -> None:
    """Compare with `created_at` instead of now, so that a capsule sealed offline can sync late."""
    if get_local_date(opens_at, time_zone) <= get_local_date(created_at, time_zone):
        message = f"opensAt={opens_at.isoformat()} must be on a later date than createdAt"
        raise ApiError(422, "invalid_open_date", message)


async def open_due_capsules(context: AppContext) -> None:
    while await open_next_capsule(context):
        pass


async def open_next_capsule(context: AppContext) -> bool:
    """Return whether a due capsule was opened."""
    now = context.clock.get_now()
    is_due = and_(Memory.opens_at <= now, Memory.opened_at.is_(None))
    async with context.database.sessions.begin() as session:
        result = await session.execute(
            select(Couple, Memory.id)
            .join(Memory, Memory.couple_id == Couple.id)
            .where(Couple.status == "active", is_due)
            .limit(1)
            .with_for_update(of=Couple, skip_locked=True)
        )
        claimed_row = result.first()
        if claimed_row is None:
            return False
        couple, capsule_id = claimed_row
        version = await increment_couple_version(session, couple.id)
        # is_due is rechecked under the lock. If it fails, another worker is running this job.
        opened_id = await session.scalar(
            update(Memory)
            .where(Memory.couple_id == couple.id, Memory.id == capsule_id, is_due)
            .values(opened_at=now, version=version)
            .returning(Memory.id)
        )
        if opened_id is None:
            return False
        await publish_event(session, "records_changed", couple.member_ids)
        notification = build_capsule_notification(capsule_id)
        for user_id in couple.member_ids:
            await enqueue_push(session, build_push(notification, couple.id, user_id, now))
        return True
