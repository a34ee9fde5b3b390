import asyncio
import logging

import psycopg

from twinleaf.core.context import AppContext
from twinleaf.core.events import EVENT_CHANNEL, WorkerEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


async def listen_for_events(context: AppContext, is_listening: asyncio.Event) -> None:
    """Forward every worker's events to this worker's sockets, until cancelled."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                context.database.conninfo, autocommit=True, keepalives_idle=30
            ) as connection:
                await connection.execute(f"LISTEN {EVENT_CHANNEL}")
                is_listening.set()
                context.subscriptions.is_listener_reconnecting = False
                # Events published while disconnected are lost, so every socket rechecks.
                context.subscriptions.broadcast_event("sessions_revoked")
                context.subscriptions.broadcast_event("records_changed")
                async for notification in connection.notifies():
                    event = WorkerEvent.model_validate_json(notification.payload)
                    context.subscriptions.dispatch_event(event.type, event.user_ids)
        except psycopg.OperationalError:
            # A worker that has never listened must not start.
            if not is_listening.is_set():
                raise
            context.subscriptions.is_listener_reconnecting = True
            logger.warning("Event listener lost its database connection")
            # The pooled connections were probably closed by the same outage.
            await context.database.close_pools()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
