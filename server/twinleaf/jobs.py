"""Scheduled work. Every worker runs every job, so each job must tolerate concurrent runs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func

from twinleaf.auth.models import EmailCode, UserSession
from twinleaf.auth.sessions import SESSION_IDLE_TIMEOUT, delete_sessions
from twinleaf.core.context import AppContext
from twinleaf.media.backfill import backfill_photos
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications.delivery import send_due_pushes
from twinleaf.notifications.models import Push
from twinleaf.pairing.models import Invite
from twinleaf.photos.cleanup import delete_unattached_photos
from twinleaf.rate_limits.models import RateLimitAttempt
from twinleaf.unpairing.purge import purge_dissolved_couples


async def delete_expired_rows(context: AppContext) -> None:
    now = context.clock.get_now()
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        await connection.execute(delete(Invite).where(Invite.expires_at <= now))
        await connection.execute(delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= now))
        await delete_sessions(connection, UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
        await connection.execute(
            delete(Push).where(func.greatest(Push.expires_at, Push.burst_ends_at) <= now)
        )


INTERVAL_SECONDS_BY_JOB = {
    send_due_pushes: 1,
    open_due_capsules: 5,
    purge_dissolved_couples: 600,
    delete_unattached_photos: 3600,
    backfill_photos: 3600,
    delete_expired_rows: 3600,
}


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[AsyncIOScheduler]:
    """On exit, cancel the running jobs and wait until they have released their connections."""
    running_tasks: set[asyncio.Task[object]] = set()

    async def run_job(job: Callable[[AppContext], Awaitable[None]]) -> None:
        task = asyncio.current_task()
        assert task is not None
        running_tasks.add(task)
        task.add_done_callback(running_tasks.remove)
        # APScheduler cancels this task at shutdown, and would log that as a failure of the job.
        with suppress(asyncio.CancelledError):
            await job(context)

    # A backlog makes a job outlast its interval, and APScheduler would warn of each skipped run.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    # Without a misfire_grace_time of None, a run that starts over 1 s late is dropped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            [job],
            name=job.__name__,
            seconds=interval_seconds,
            # The first run is immediate, to do the work that became due while the server was down.
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        # shutdown() takes effect in a later iteration of the event loop, and pause() at once.
        scheduler.pause()
        scheduler.shutdown()
        await asyncio.gather(*running_tasks)
