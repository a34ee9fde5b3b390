import asyncio

import psycopg
import pytest

from tests.support.assertions import assert_error

pytestmark = pytest.mark.faults


def post_gratitude(user):
    return user.post_record("gratitudes", text="Thanks")


@pytest.fixture
def lock_holder(cluster, ann):
    """A connection that holds the row lock of Ann's couple."""
    with psycopg.connect(cluster.url) as connection:
        connection.execute("SELECT FROM couples WHERE id = %s FOR UPDATE", [ann.couple_id])
        yield connection


async def test_write_behind_a_held_lock_times_out(ann, lock_holder):
    assert_error(await post_gratitude(ann), 503, "service_unavailable")


async def test_held_lock_does_not_stall_another_couple(couple, create_couple, lock_holder):
    other_user, _ = await create_couple("cam", "ida")
    blocked_writes = [asyncio.create_task(post_gratitude(user)) for user in couple * 20]

    responses = [await post_gratitude(other_user) for _ in range(10)]
    ended_count = sum(write.done() for write in blocked_writes)
    lock_holder.rollback()
    await asyncio.gather(*blocked_writes)

    assert ({response.status_code for response in responses}, ended_count) == ({201}, 0)


async def test_flush_of_a_thousand_queued_writes_is_accepted(ann):
    async def send_writes():
        return [(await post_gratitude(ann)).status_code for _ in range(50)]

    status_codes = await asyncio.gather(*(send_writes() for _ in range(20)))

    assert status_codes == [[201] * 50] * 20
