"""Sends stored pushes, at least once each. Any number of workers can do so concurrently."""

import asyncio
import logging
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import all_, bindparam, case, func, select, update

from twinleaf.core.context import AppContext
from twinleaf.core.driver_queries import DriverQuery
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
# PostgreSQL evaluates a CTE that locks rows only once, which keeps the limit exact.
DUE_PUSHES = (
    select(Push.id, Push.next_attempt_at, SELECT_ENDPOINT_IDS.label("endpoint_ids"))
    .where(Push.next_attempt_at <= bindparam("now"))
    .order_by(Push.priority, Push.next_attempt_at)
    .limit(MAX_CONCURRENT_PUSHES)
    .with_for_update(of=Push, skip_locked=True)
    .cte("due_pushes")
)
CLAIMED_PUSHES = (
    update(Push)
    .where(Push.id == DUE_PUSHES.c.id)
    .values(attempt_count=Push.attempt_count + 1, next_attempt_at=bindparam("claimed_until"))
    .returning(Push, DUE_PUSHES.c.next_attempt_at.label("due_at"), DUE_PUSHES.c.endpoint_ids)
    .cte("claimed_pushes")
)
CLAIM_PUSHES = DriverQuery(
    select(CLAIMED_PUSHES).order_by(CLAIMED_PUSHES.c.priority, CLAIMED_PUSHES.c.due_at)
)


async def send_due_pushes(context: AppContext) -> None:
    while pushes := await claim_due_pushes(context):
        results = await asyncio.gather(*(attempt_push(context, push) for push in pushes))
        retry_times_by_id = {
            push.id: retry_at for push, retry_at in zip(pushes, results, strict=True)
        }
        await store_attempt_results(context, retry_times_by_id)


async def claim_due_pushes(context: AppContext) -> list[Any]:
    """Return the most urgent pushes with their `endpoint_ids`, and hide them from other workers."""
    now = context.clock.get_now()
    parameters = {"now": now, "claimed_until": now + CLAIM_DURATION}
    async with context.database.autocommit_engine.connect() as connection:
        return await CLAIM_PUSHES.fetch_rows(connection, parameters)


async def attempt_push(context: AppContext, push: Any) -> datetime | None:
    """Send a row of CLAIM_PUSHES. Return the time of its retry if the gateway fails."""
    try:
        if push.endpoint_ids and push.content and context.clock.get_now() < push.expires_at:
            payload = PushPayload(push.endpoint_ids, **push.content)
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await context.push_gateway.send(push.user_id, payload)
    except Exception as error:
        message = "Push of kind=%s to userId=%s failed with %s in attempt=%d"
        logger.warning(message, push.kind, push.user_id, type(error).__name__, push.attempt_count)
        return context.clock.get_now() + calculate_retry_delay(push.attempt_count)
    return None


async def store_attempt_results(
    context: AppContext, retry_times_by_id: dict[UUID, datetime | None]
) -> None:
    """Finish each push that has no retry time, and reschedule the others."""
    finished_ids = [id for id, retry_at in retry_times_by_id.items() if retry_at is None]
    # Another worker can have finished a push whose claim expired.
    update_pending = update(Push).where(Push.next_attempt_at.is_not(None))
    async with context.database.engine.begin() as connection:
        await connection.execute(
            update_pending.where(Push.id.in_(finished_ids)).values(
                next_attempt_at=None, content=None
            )
        )
        retries = [
            {"push_id": id, "next_attempt_at": retry_at}
            for id, retry_at in retry_times_by_id.items()
            if retry_at
        ]
        if retries:
            await connection.execute(update_pending.where(Push.id == bindparam("push_id")), retries)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
