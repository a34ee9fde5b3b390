import logging
from uuid import UUID

from sqlalchemy import all_, literal, select

from twinleaf.core.context import AppContext
from twinleaf.core.push import PushPayload
from twinleaf.notifications.messages import Notification
from twinleaf.notifications.models import Device
from twinleaf.records.writes import CoupleWrite
from twinleaf.users.models import User

logger = logging.getLogger(__name__)


def notify_partner(write: CoupleWrite, notification: Notification) -> None:
    """Send `notification` after `write` has committed and its response is sent."""
    member = write.member
    write.background_tasks.add_task(
        send_notification, write.context, member.couple_id, member.partner_id, notification
    )


async def send_notification(
    context: AppContext, couple_id: UUID, user_id: UUID, notification: Notification
) -> None:
    """Push to `user_id` unless the kind is muted or the couple is dissolved. Never raises."""
    select_endpoint_ids = (
        select(Device.endpoint_id)
        .join(User, User.id == Device.user_id)
        .where(
            User.id == user_id,
            User.couple_id == couple_id,
            literal(notification.kind) != all_(User.muted_notification_kinds),
        )
    )
    data = {"kind": notification.kind, "coupleId": str(couple_id), **notification.target}
    try:
        async with context.database.autocommit_engine.connect() as connection:
            endpoint_ids = list(await connection.scalars(select_endpoint_ids))
        if endpoint_ids:
            payload = PushPayload(endpoint_ids, notification.title, notification.body, data)
            await context.push_gateway.send(user_id, payload)
    except Exception:
        logger.exception("Push of kind=%s to userId=%s failed", notification.kind, user_id)
