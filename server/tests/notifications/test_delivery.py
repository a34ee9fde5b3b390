"""The `client` fixture makes the first attempt of a write's push, as the scheduler would."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, select

from dev.fakes import FakePushGateway
from dev.populated_couple import unpair_user
from tests.support.stored_data import find_rows_containing
from twinleaf.app import create_app, lifespan
from twinleaf.jobs import delete_expired_rows
from twinleaf.notifications import delivery
from twinleaf.notifications.delivery import CLAIM_DURATION, claim_due_pushes, send_due_pushes
from twinleaf.notifications.messages import Notification, build_capsule_notification
from twinleaf.notifications.models import Push
from twinleaf.notifications.service import PUSH_LIFETIME, enqueue_push


async def store_pushes(context, user, notifications):
    couple_id, user_id = UUID(user.couple_id), UUID(user.id)
    async with context.database.engine.begin() as connection:
        for notification in notifications:
            now = context.clock.get_now()
            await enqueue_push(connection, notification, couple_id, user_id, now)


async def store_capsule_pushes(context, user, push_count):
    await store_pushes(context, user, [build_capsule_notification(uuid4())] * push_count)


async def run_job_after(context, delay):
    context.clock.advance_time(delay)
    await send_due_pushes(context)


async def raise_connection_error(user_id, payload):
    raise ConnectionError


@pytest.fixture
async def failed_push(ann, push_gateway, monkeypatch):
    """A push to Ben whose first attempt failed."""
    with monkeypatch.context() as patch:
        patch.setattr(push_gateway, "send", raise_connection_error)
        await ann.create_record("check-ins", mood=4)


async def stop_worker_during_attempt(context):
    """Start another worker, and shut it down while its gateway is sending a due push."""
    is_sending = asyncio.Event()

    class StalledPushGateway(FakePushGateway):
        async def send(self, user_id, payload):
            is_sending.set()
            await asyncio.Future()

    app = create_app(context.settings, context.mailer, StalledPushGateway(), context.clock)
    async with lifespan(app):
        await asyncio.wait_for(is_sending.wait(), timeout=10)


async def test_failed_push_is_retried(context, failed_push, push_gateway):
    await run_job_after(context, timedelta(seconds=2))

    assert len(push_gateway.sent_pushes) == 1


async def test_retry_delay_doubles_up_to_ten_minutes(context, ben, push_gateway, monkeypatch):
    now = context.clock.get_now()
    monkeypatch.setattr(context.clock, "get_now", lambda: now)
    monkeypatch.setattr(push_gateway, "send", raise_connection_error)
    await store_capsule_pushes(context, ben, 1)

    delays_seconds = []
    for _ in range(11):
        await send_due_pushes(context)
        async with context.database.sessions() as session:
            next_attempt_at = await session.scalar(select(Push.next_attempt_at))
        delays_seconds.append((next_attempt_at - now).total_seconds())
        now = next_attempt_at

    assert delays_seconds == [2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]


async def test_sent_push_is_not_sent_again(context, ann, push_gateway):
    await ann.create_record("check-ins", mood=4)

    await run_job_after(context, timedelta(hours=1))

    assert len(push_gateway.sent_pushes) == 1


async def test_expired_push_is_not_sent(context, failed_push, push_gateway):
    await run_job_after(context, PUSH_LIFETIME)

    assert push_gateway.sent_pushes == []


async def test_expired_push_is_deleted(context, ben, failed_push):
    context.clock.advance_time(PUSH_LIFETIME)

    await delete_expired_rows(context)

    assert "pushes" not in await find_rows_containing(context, ben.id)


async def test_sent_push_does_not_keep_the_sender_name(context, ann):
    await ann.create_record("check-ins", mood=4)

    assert "pushes" not in await find_rows_containing(context, "Ann")


async def test_push_that_is_pending_at_unpairing_is_dropped(context, ann, failed_push):
    await unpair_user(ann)

    await run_job_after(context, timedelta(minutes=1))

    assert context.push_gateway.sent_pushes == []


async def test_claimed_push_is_hidden_from_other_workers(context, ben, push_gateway):
    await store_capsule_pushes(context, ben, 1)
    await claim_due_pushes(context)

    await send_due_pushes(context)

    assert push_gateway.sent_pushes == []


async def test_push_of_a_stopped_worker_is_sent_after_its_claim(context, ben, push_gateway):
    await store_capsule_pushes(context, ben, 1)
    await claim_due_pushes(context)

    await run_job_after(context, CLAIM_DURATION)

    assert len(push_gateway.sent_pushes) == 1


async def test_shutdown_during_an_attempt_logs_nothing(context, ben, log_output):
    await store_capsule_pushes(context, ben, 1)

    await stop_worker_during_attempt(context)

    assert log_output.getvalue() == ""


async def test_push_interrupted_by_shutdown_is_sent_after_its_claim(context, ben, push_gateway):
    await store_capsule_pushes(context, ben, 1)
    await stop_worker_during_attempt(context)

    await run_job_after(context, CLAIM_DURATION)

    assert len(push_gateway.sent_pushes) == 1


async def test_signal_is_sent_before_older_capsule_pushes(context, ben, push_gateway):
    await store_capsule_pushes(context, ben, delivery.MAX_CONCURRENT_PUSHES)
    await store_pushes(context, ben, [Notification("signal", "Title", "Body", {})])

    await send_due_pushes(context)

    assert push_gateway.sent_pushes[0].payload.data["kind"] == "signal"


async def test_concurrency_is_bounded(context, ben, push_gateway, monkeypatch):
    running_tasks, concurrency_samples = set(), []

    async def record_concurrency(user_id, payload):
        running_tasks.add(asyncio.current_task())
        concurrency_samples.append(len(running_tasks))
        await asyncio.sleep(0)
        running_tasks.remove(asyncio.current_task())

    monkeypatch.setattr(push_gateway, "send", record_concurrency)
    await store_capsule_pushes(context, ben, 120)

    await send_due_pushes(context)

    assert (len(concurrency_samples), max(concurrency_samples)) == (120, 50)


async def test_push_deleted_during_its_attempt_repeats_no_other(
    context, ann, ben, push_gateway, monkeypatch
):
    async def delete_pushes_to_ann(user_id, payload):
        async with context.database.sessions.begin() as session:
            await session.execute(delete(Push).filter_by(user_id=ann.id))

    for user in (ann, ben):
        await store_capsule_pushes(context, user, 1)
    with monkeypatch.context() as patch:
        patch.setattr(push_gateway, "send", delete_pushes_to_ann)
        await send_due_pushes(context)

    await run_job_after(context, CLAIM_DURATION)

    assert push_gateway.sent_pushes == []
