"""Stores each push in the transaction that causes it. `delivery.py` sends it."""

from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.core.locales import Locale
from twinleaf.notifications.messages import Notification, NotificationKind
from twinleaf.notifications.models import Push
from twinleaf.rate_limits.service import HOUR
from twinleaf.records.writes import CoupleWrite
from twinleaf.users.service import load_locale

PUSH_LIFETIME = timedelta(hours=6)
# Per recipient. Signals are exempt, because they have a limit of their own.
MAX_PUSHES_PER_HOUR = 120
# The lowest value is sent first. Capsules are last, because thousands can open at one instant.
PRIORITIES_BY_KIND: dict[NotificationKind, int] = {"signal": 0, "capsule": 2}
DEFAULT_PRIORITY = 1


async def notify_partner(write: CoupleWrite, notification: Notification) -> None:
    """Queue `notification`, unless it continues a burst that has had its push."""
    couple_id, partner_id = write.member.couple_id, write.member.partner_id
    locale = await load_locale(write.session, partner_id)
    push = build_push(notification, couple_id, partner_id, locale, write.now)
    if burst := notification.burst:
        burst_key = f"{couple_id}:{notification.kind}:{burst.key}"
        push.burst_key_hash = compute_keyed_hash(write.context.settings, burst_key)
        push.burst_ends_at = write.now + burst.idle_timeout
        if await extend_open_burst(write.session, push):
            return
    await enqueue_pushes(write.session, [push], write.now)


def build_push(
    notification: Notification, couple_id: UUID, user_id: UUID, locale: Locale, now: datetime
) -> Push:
    data = {"kind": notification.kind, "coupleId": str(couple_id), **notification.target}
    return Push(
        couple_id=couple_id,
        user_id=user_id,
        kind=notification.kind,
        content={**notification.render_text(locale), "data": data},
        priority=PRIORITIES_BY_KIND.get(notification.kind, DEFAULT_PRIORITY),
        created_at=now,
        next_attempt_at=now,
        expires_at=now + PUSH_LIFETIME,
    )


async def extend_open_burst(session: AsyncSession, push: Push) -> bool:
    """Return whether `push` belongs to an open burst, which then ends at `push.burst_ends_at`."""
    first_push_id = await session.scalar(
        update(Push)
        .where(
            Push.user_id == push.user_id,
            Push.burst_key_hash == push.burst_key_hash,
            Push.burst_ends_at > push.created_at,
        )
        .values(burst_ends_at=push.burst_ends_at)
        .returning(Push.id)
    )
    return first_push_id is not None


async def enqueue_pushes(session: AsyncSession, pushes: list[Push], now: datetime) -> None:
    """Store `pushes`, except those past the hourly limit. The caller holds their couples' locks."""
    recent_recipient_ids = await session.scalars(
        select(Push.user_id).where(
            Push.user_id.in_({push.user_id for push in pushes}),
            Push.created_at > now - HOUR,
            Push.kind != "signal",
        )
    )
    push_counts_by_user_id = Counter(recent_recipient_ids)
    for push in pushes:
        if push.kind == "signal" or push_counts_by_user_id[push.user_id] < MAX_PUSHES_PER_HOUR:
            push_counts_by_user_id[push.user_id] += 1
            session.add(push)
