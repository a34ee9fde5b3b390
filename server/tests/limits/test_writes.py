import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import select

from dev.api_client import sign_in_user
from tests.support.assertions import assert_error
from tests.support.locks import wait_until_blocked
from twinleaf.couples.models import Couple
from twinleaf.rate_limits import write_limiter
from twinleaf.rate_limits.write_limiter import MAX_CONCURRENT_WRITES


def post_gratitude(user):
    return user.post_record("gratitudes", text="Thanks")


def post_gratitudes(user, write_count):
    return asyncio.gather(*(post_gratitude(user) for _ in range(write_count)))


@asynccontextmanager
async def block_writes(context, user, write_count):
    """Keep `write_count` writes waiting for the couple's lock, and yield their future."""
    async with context.database.sessions.begin() as session:
        await session.execute(select(Couple).filter_by(id=user.couple_id).with_for_update())
        writes = post_gratitudes(user, write_count)
        await wait_until_blocked(context, MAX_CONCURRENT_WRITES)
        yield writes
    await writes


@pytest.fixture
def limit_of_two(couple, clock, monkeypatch):
    """Starts a new minute, in which each user may write twice."""
    monkeypatch.setattr(write_limiter, "MAX_WRITES_PER_MINUTE", 2)
    clock.set_time(clock.get_now().replace(minute=30, second=0))


async def test_write_past_the_rate_limit_is_refused(ann, limit_of_two):
    await post_gratitudes(ann, 2)

    assert_error(await post_gratitude(ann), 429, "rate_limited")


async def test_rate_limit_resets_each_minute(ann, clock, limit_of_two):
    await post_gratitudes(ann, 2)
    clock.set_time(clock.get_now().replace(minute=31))

    assert (await post_gratitude(ann)).status_code == 201


async def test_rate_limit_does_not_apply_to_the_partner(ann, ben, limit_of_two):
    await post_gratitudes(ann, 2)

    assert (await post_gratitude(ben)).status_code == 201


async def test_rate_limit_does_not_apply_to_reads(ann, limit_of_two):
    await post_gratitudes(ann, 2)

    assert (await ann.send_request("GET", "/sync")).status_code == 200


async def test_revoked_token_does_not_use_up_the_rate_limit(ann, client, mailer, limit_of_two):
    revoked_session = await sign_in_user(client, mailer, ann.email)
    await revoked_session.call_api("POST", "/auth/logout")

    await post_gratitudes(revoked_session, 2)

    assert (await post_gratitude(ann)).status_code == 201


async def test_held_lock_leaves_connections_for_another_couple(context, ann, create_paired_users):
    other_user, _ = await create_paired_users(("Cam", "Ida"))

    async with block_writes(context, ann, 30):
        assert (await post_gratitude(other_user)).status_code == 201


async def test_queued_writes_succeed_once_the_lock_is_released(context, ann):
    async with block_writes(context, ann, 30) as writes:
        pass

    assert [response.status_code for response in writes.result()] == [201] * 30


async def test_write_past_the_pending_limit_is_refused(context, ann, monkeypatch):
    monkeypatch.setattr(write_limiter, "MAX_PENDING_WRITES", 3)

    async with block_writes(context, ann, 3):
        assert_error(await post_gratitude(ann), 429, "rate_limited")


async def test_queued_write_times_out(context, ann, monkeypatch):
    monkeypatch.setattr(write_limiter, "QUEUE_TIMEOUT_SECONDS", 0.01)

    async with block_writes(context, ann, MAX_CONCURRENT_WRITES):
        assert_error(await post_gratitude(ann), 503, "service_unavailable")
