import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory, get_memory, post_memory
from tests.support.photos import JPEG, get_photo
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications.delivery import send_due_pushes

OPENS_AT = datetime(2027, 1, 9, 9, tzinfo=UTC)


async def seal_capsule(author, **fields):
    return await create_memory(author, isCapsule=True, opensAt=OPENS_AT.isoformat(), **fields)


async def run_job_at(context, now):
    context.clock.set_time(now)
    await open_due_capsules(context)
    await send_due_pushes(context)


def list_pushed_ids(context, user):
    return sorted(
        payload.data["memoryId"] for payload in context.push_gateway.list_payloads(user.id)
    )


async def test_open_date_of_today_is_refused(ann):
    response = await post_memory(ann, isCapsule=True, opensAt="2027-01-08T23:59Z")

    assert_error(response, 422, "invalid_open_date")


async def test_open_date_is_compared_in_the_authors_time_zone(ann):
    await ann.call_api("PATCH", "/me", json={"timeZone": "Pacific/Auckland"})

    response = await post_memory(ann, isCapsule=True, opensAt=OPENS_AT.isoformat())

    assert_error(response, 422, "invalid_open_date")


async def test_capsule_sealed_offline_is_accepted_after_its_open_date(ann, clock):
    clock.set_time(OPENS_AT + timedelta(days=2))

    capsule_id = await seal_capsule(ann, note="Late", createdAt="2027-01-08T12:00Z")

    assert (await get_memory(ann, capsule_id))["note"] == "Late"


async def test_capsule_stays_sealed_until_its_instant(ann, context):
    capsule_id = await seal_capsule(ann)

    await run_job_at(context, OPENS_AT - timedelta(minutes=1))

    assert (await get_memory(ann, capsule_id))["isSealed"] is True
    assert context.push_gateway.sent_pushes == []


async def test_opened_contents_arrive_in_an_incremental_sync(ann, ben, context):
    await seal_capsule(ann, note="Hello")
    cursor = (await ben.get_sync_page())["cursor"]

    await run_job_at(context, OPENS_AT)

    [capsule] = (await ben.get_sync_page(cursor))["memories"]
    assert (capsule["isSealed"], capsule["note"]) == (False, "Hello")


async def test_photo_is_readable_from_the_instant_without_the_job(ann, ben, clock):
    key = await ann.upload_photo(JPEG)
    await seal_capsule(ann, photoKeys=[key])

    clock.set_time(OPENS_AT)

    assert (await get_photo(ben, key)).status_code == 200


async def test_opened_capsule_stays_open_on_a_host_with_a_slow_clock(ann, context):
    capsule_id = await seal_capsule(ann)
    await run_job_at(context, OPENS_AT)

    context.clock.set_time(OPENS_AT - timedelta(minutes=1))

    assert (await get_memory(ann, capsule_id))["isSealed"] is False


@pytest.mark.parametrize("downtime", [timedelta(), timedelta(days=20)])
async def test_each_partner_gets_one_push(ann, ben, context, downtime):
    capsule_id = await seal_capsule(ann)

    await run_job_at(context, OPENS_AT + downtime)
    await open_due_capsules(context)
    await send_due_pushes(context)

    assert list_pushed_ids(context, ann) == list_pushed_ids(context, ben) == [capsule_id]


async def test_two_workers_push_each_capsule_once(ann, ben, context, second_worker):
    capsule_ids = sorted([await seal_capsule(ann) for _ in range(10)])
    context.clock.set_time(OPENS_AT)

    await asyncio.gather(open_due_capsules(context), open_due_capsules(second_worker.context))
    await asyncio.gather(send_due_pushes(context), send_due_pushes(second_worker.context))

    assert list_pushed_ids(context, ann) == list_pushed_ids(context, ben) == capsule_ids
