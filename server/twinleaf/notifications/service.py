"""Stores each push in the transaction that causes it. `delivery.py` sends it."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from psycopg.types.json import Jsonb
from sqlalchemy import bindparam, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.core.driver_queries import DriverQuery
from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.core.locales import Locale
from twinleaf.notifications.messages import Notification, NotificationKind
from twinleaf.notifications.models import Push
from twinleaf.rate_limits.service import HOUR
from twinleaf.records.writes import CoupleWrite
from twinleaf.users.models import User

PUSH_LIFETIME = timedelta(hours=6)
# Per recipient. Signals are exempt, because they have a limit of their own.
MAX_PUSHES_PER_HOUR = 120
# The lowest value is sent first. Capsules are last, because thousands can open at one instant.
PRIORITIES_BY_KIND: dict[NotificationKind, int] = {"signal": 0, "capsule": 2}
DEFAULT_PRIORITY = 1

EXTEND_OPEN_BURST = (
    update(Push)
    .where(
        Push.user_id == bindparam("recipient_id"),
        Push.burst_key_hash == bindparam("key_hash"),
        Push.burst_ends_at > bindparam("now"),
    )
    .values(burst_ends_at=bindparam("ends_at"))
    .returning(Push.id)
)
PREPARE_PUSH = DriverQuery(
    select(
        User.locale,
        exists(EXTEND_OPEN_BURST.cte("extended_burst")).label("is_burst_open"),
        select(func.count())
        .where(Push.user_id == User.id, Push.created_at > bindparam("since"), Push.kind != "signal")
        .label("recent_push_count"),
    ).where(User.id == bindparam("recipient_id"))
)
COLUMN_NAMES = Push.__table__.c.keys()
INSERT_PUSH = DriverQuery(
    insert(Push).values({name: bindparam(name) for name in COLUMN_NAMES}).returning(Push.id)
)


async def notify_partner(write: CoupleWrite, notification: Notification) -> None:
    couple_id, partner_id = write.member.couple_id, write.member.partner_id
    key_hash = None
    if notification.burst:
        burst_key = f"{couple_id}:{notification.kind}:{notification.burst.key}"
        key_hash = compute_keyed_hash(write.context.settings, burst_key)
    await enqueue_push(write.connection, notification, couple_id, partner_id, write.now, key_hash)


async def enqueue_push(
    connection: AsyncConnection,
    notification: Notification,
    couple_id: UUID,
    user_id: UUID,
    now: datetime,
    burst_key_hash: bytes | None = None,
) -> None:
    """Store a push, unless it continues a burst or exceeds the hourly limit.

    `connection` must hold the couple's lock.
    """
    burst_ends_at = now + notification.burst.idle_timeout if notification.burst else None
    parameters = {
        "recipient_id": user_id,
        "key_hash": burst_key_hash,
        "ends_at": burst_ends_at,
        "now": now,
        "since": now - HOUR,
    }
    recipient = await PREPARE_PUSH.fetch_first_row(connection, parameters)
    is_limited = (
        notification.kind != "signal" and recipient.recent_push_count >= MAX_PUSHES_PER_HOUR
    )
    if recipient.is_burst_open or is_limited:
        return

    push = build_push(notification, couple_id, user_id, recipient.locale, now)
    push.burst_key_hash, push.burst_ends_at = burst_key_hash, burst_ends_at
    values = {name: getattr(push, name) for name in COLUMN_NAMES}
    await INSERT_PUSH.fetch_rows(connection, {**values, "content": Jsonb(push.content)})


def build_push(
    notification: Notification, couple_id: UUID, user_id: UUID, locale: Locale, now: datetime
) -> Push:
    data = {"kind": notification.kind, "coupleId": str(couple_id), **notification.target}
    return Push(
        id=uuid4(),
        couple_id=couple_id,
        user_id=user_id,
        kind=notification.kind,
        content={**notification.render_text(locale), "data": data},
        priority=PRIORITIES_BY_KIND.get(notification.kind, DEFAULT_PRIORITY),
        attempt_count=0,
        created_at=now,
        next_attempt_at=now,
        expires_at=now + PUSH_LIFETIME,
    )
