"""Stores each push in the transaction that causes it. `delivery.py` sends it."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from psycopg.types.json import Jsonb
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    LargeBinary,
    Text,
    Uuid,
    bindparam,
    exists,
    func,
    insert,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.dml import ReturningInsert

from twinleaf.core.driver_queries import DriverQuery, Parameters
from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.core.locales import LOCALES
from twinleaf.notifications.messages import Notification, NotificationKind
from twinleaf.notifications.models import Push
from twinleaf.rate_limits.service import HOUR
from twinleaf.records.side_effects import SideEffect
from twinleaf.records.writes import CoupleWrite
from twinleaf.users.models import User

PUSH_LIFETIME = timedelta(hours=6)
# Per recipient. Signals are exempt, because they have a limit of their own.
MAX_PUSHES_PER_HOUR = 120
# The lowest value is sent first. Capsules are last, because thousands can open at one instant.
PRIORITIES_BY_KIND: dict[NotificationKind, int] = {"signal": 0, "capsule": 2}
DEFAULT_PRIORITY = 1


def build_push_insert() -> ReturningInsert[UUID]:
    """Extend the open burst, or else insert a push if the recipient is within the hourly limit."""
    now = bindparam("now", type_=DateTime(timezone=True))
    recipient_id = bindparam("recipient_id", type_=Uuid())
    key_hash = bindparam("key_hash").cast(LargeBinary)
    ends_at = bindparam("ends_at", type_=DateTime(timezone=True))
    kind = bindparam("kind", type_=Text())
    extended_burst = (
        update(Push)
        .where(
            Push.user_id == recipient_id, Push.burst_key_hash == key_hash, Push.burst_ends_at > now
        )
        .values(burst_ends_at=ends_at)
        .returning(Push.id)
        .cte("extended_burst")
    )
    recent_push_count = select(func.count()).where(
        Push.user_id == recipient_id, Push.created_at > now - HOUR, Push.kind != "signal"
    )
    values: dict[str, ColumnElement[Any]] = {
        "id": func.gen_random_uuid(),
        "couple_id": bindparam("couple_id", type_=Uuid()),
        "user_id": recipient_id,
        "kind": kind,
        "content": bindparam("contents_by_locale", type_=JSONB()).op("->")(User.locale),
        "priority": bindparam("priority", type_=Integer()),
        "attempt_count": literal(0),
        "created_at": now,
        "next_attempt_at": now,
        "expires_at": now + PUSH_LIFETIME,
        "burst_key_hash": key_hash,
        "burst_ends_at": ends_at,
    }
    push = select(*(value.label(name) for name, value in values.items())).where(
        User.id == recipient_id,
        ~exists(extended_burst),
        or_(kind == "signal", recent_push_count.scalar_subquery() < bindparam("max_push_count")),
    )
    return insert(Push).from_select(list(values), push).returning(Push.id)


PUSH_STATEMENT = build_push_insert()
INSERT_PUSH = DriverQuery(PUSH_STATEMENT)


def build_partner_push(write: CoupleWrite, notification: Notification) -> SideEffect:
    """Return a push for `create_record` to store."""
    couple_id, partner_id = write.member.couple_id, write.member.partner_id
    key_hash = None
    if notification.burst:
        burst_key = f"{couple_id}:{notification.kind}:{notification.burst.key}"
        key_hash = compute_keyed_hash(write.context.settings, burst_key)
    parameters = build_push_parameters(notification, couple_id, partner_id, write.now, key_hash)
    return SideEffect(PUSH_STATEMENT, parameters)


async def notify_partner(write: CoupleWrite, notification: Notification) -> None:
    push = build_partner_push(write, notification)
    await INSERT_PUSH.fetch_first_row(write.connection, push.parameters)


async def enqueue_push(
    connection: AsyncConnection,
    notification: Notification,
    couple_id: UUID,
    user_id: UUID,
    now: datetime,
) -> None:
    """Store a push outside a `CoupleWrite`. `connection` must hold the couple's lock."""
    parameters = build_push_parameters(notification, couple_id, user_id, now)
    await INSERT_PUSH.fetch_first_row(connection, parameters)


def build_push_parameters(
    notification: Notification,
    couple_id: UUID,
    user_id: UUID,
    now: datetime,
    burst_key_hash: bytes | None = None,
) -> Parameters:
    data = {"kind": notification.kind, "coupleId": str(couple_id), **notification.target}
    # Rendering every locale is cheaper than a round trip that reads the recipient's.
    contents_by_locale = {
        locale: {**notification.render_text(locale), "data": data} for locale in LOCALES
    }
    return {
        "couple_id": couple_id,
        "recipient_id": user_id,
        "kind": notification.kind,
        "contents_by_locale": Jsonb(contents_by_locale),
        "priority": PRIORITIES_BY_KIND.get(notification.kind, DEFAULT_PRIORITY),
        "key_hash": burst_key_hash,
        "ends_at": now + notification.burst.idle_timeout if notification.burst else None,
        "max_push_count": MAX_PUSHES_PER_HOUR,
        "now": now,
    }
