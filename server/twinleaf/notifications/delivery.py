"""Sends stored pushes, at least once each. Any number of workers can do so concurrently."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, all_, case, func, select, update

from twinleaf.core.context import AppContext
from twinleaf.core.push import PushPayload
from twinleaf.notifications.models import Device, Push
from twinleaf.notifications.schemas import SETTING_NAMES_BY_KIND
from twinleaf.users.models import User

logger = logging.getLogger(__name__)

# Per worker.
MAX_CONCURRENT_PUSHES = 50
SEND_TIMEOUT_SECONDS = 5
# A push whose worker stopped during the attempt is due again after this time.
CLAIM_DURATION = timedelta(seconds=30)
FIRST_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 600

SETTING_NAME = case(SETTING_NAMES_BY_KIND, value=Push.kind, else_=Push.kind)
# NULL if the recipient has no device, has muted the kind or has left the couple.
SELECT_ENDPOINT_IDS = (
    select(func.array_agg(Device.endpoint_id))
    .join(User, User.id == Device.user_id)
    .where(
        User.id == Push.user_id,
        User.couple_id == Push.couple_id,
        all_(User.muted_notification_kinds) != SETTING_NAME,
    )
    .scalar_subquery()
)


async def send_due_pushes(context: AppContext) -> None:
    while rows := await claim_due_pushes(context):
        await asyncio.gather(*(attempt_push(context, *row) for row in rows))
        async with context.database.sessions.begin() as session:
            # Unlike a flush, this tolerates a row that was deleted with its account meanwhile.
            await session.execute(
                update(Push).where(Push.next_attempt_at.is_not(None)),
                [
                    {
                        "id": push.id,
                        "next_attempt_at": push.next_attempt_at,
                        "content": push.content,
                    }
                    for push, _ in rows
                ],
                execution_options={"synchronize_session": None},
            )


async def claim_due_pushes(context: AppContext) -> Sequence[Row[Push, Any]]:
    """Return the most urgent pushes with their endpoint ids, and hide them from other workers."""
    now = context.clock.get_now()
    async with context.database.sessions.begin() as session:
        result = await session.execute(
            select(Push, SELECT_ENDPOINT_IDS)
            .where(Push.next_attempt_at <= now)
            .order_by(Push.priority, Push.next_attempt_at)
            .limit(MAX_CONCURRENT_PUSHES)
            .with_for_update(of=Push, skip_locked=True)
        )
        rows = result.all()
        for push, _ in rows:
            push.attempt_count += 1
            push.next_attempt_at = now + CLAIM_DURATION
    return rows


async def attempt_push(context: AppContext, push: Push, endpoint_ids: list[str] | None) -> None:
    """Mark `push` as finished, or schedule its retry if the gateway fails."""
    try:
        if endpoint_ids and push.content and context.clock.get_now() < push.expires_at:
            payload = PushPayload(endpoint_ids, **push.content)
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await context.push_gateway.send(push.user_id, payload)
    except Exception as error:
        message = "Push of kind=%s to userId=%s failed with %s in attempt=%d"
        logger.warning(message, push.kind, push.user_id, type(error).__name__, push.attempt_count)
        push.next_attempt_at = context.clock.get_now() + calculate_retry_delay(push.attempt_count)
    else:
        push.next_attempt_at = push.content = None


def calculate_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
