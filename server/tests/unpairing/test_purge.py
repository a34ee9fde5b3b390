import asyncio
from dataclasses import replace
from datetime import date, timedelta

import pytest

from dev.api_client import pair_users
from dev.fakes import AdjustableClock
from dev.populated_couple import populate_couple, unpair_user
from tests.support.locks import block_table_writes, wait_until_blocked
from tests.support.stored_data import (
    find_rows_containing,
    list_photo_files,
    list_referencing_tables,
)
from twinleaf.unpairing.purge import purge_dissolved_couples


@pytest.fixture
def couple(populated_couple):
    return populated_couple


@pytest.fixture(autouse=True)
async def authored_data(ann, target):
    """Every test starts with a populated couple that has just been dissolved."""
    await unpair_user(ann)
    return target.authored_data


async def run_purge(context, delay=timedelta(days=30)):
    """Run the job on a clock that is `delay` ahead of the clock that requests use."""
    job_clock = AdjustableClock()
    job_clock.set_time(context.clock.get_now() + delay)
    await purge_dissolved_couples(replace(context, clock=job_clock))


async def build_acceptance(creator):
    invite = await creator.call_api("POST", "/pair/invite")
    return {"code": invite["code"], "startDate": "2027-01-01"}


async def test_couple_keeps_rows_in_every_table_for_30_days(ann, context):
    await run_purge(context, timedelta(days=29, hours=23))

    rows_by_table = await find_rows_containing(context, ann.couple_id)
    assert set(rows_by_table) >= list_referencing_tables("couples") - {"users"}


async def test_no_row_of_the_couple_remains(ann, context, authored_data):
    record_ids = [record_id for data in authored_data for record_id in data.record_ids.values()]

    await run_purge(context)

    assert await find_rows_containing(context, ann.couple_id, *record_ids) == {}


async def test_only_the_files_of_profile_photos_remain(context, settings, authored_data):
    await run_purge(context)

    remaining_usages = [
        usage
        for data in authored_data
        for usage, photo_key in data.photo_keys.items()
        if list_photo_files(settings, [photo_key])
    ]
    assert remaining_usages == ["profile", "profile"]


async def test_accounts_remain(ann, context):
    await run_purge(context)

    assert (await ann.call_api("GET", "/me"))["displayName"] == "Ann"


async def test_members_next_couple_is_unchanged(ann, context, create_user):
    fay = await create_user("Fay")
    await pair_users(ann, fay, date(2027, 1, 1))
    await populate_couple(ann, fay)
    rows_before = await find_rows_containing(context, fay.couple_id)

    await run_purge(context)

    assert await find_rows_containing(context, fay.couple_id) == rows_before


async def test_second_unpairing_restarts_the_30_days(ann, ben, context, clock):
    clock.advance_time(timedelta(days=20))
    await pair_users(ann, ben, date(2027, 1, 1))
    await unpair_user(ann)

    await run_purge(context, timedelta(days=29))

    assert "plans" in await find_rows_containing(context, ann.couple_id)


async def test_two_workers_can_purge_at_once(ann, context, second_worker):
    await asyncio.gather(run_purge(context), run_purge(second_worker.context))

    assert await find_rows_containing(context, ann.couple_id) == {}


async def test_purge_skips_a_couple_that_is_being_restored(ann, ben, context):
    body = await build_acceptance(ann)
    async with block_table_writes(context, "invites"):
        pairing = asyncio.create_task(ben.call_api("POST", "/pair/accept", json=body))
        await wait_until_blocked(context, 1)

        await run_purge(context)

    assert (await pairing)["id"] == ann.couple_id
    assert len((await ann.get_sync_page())["plans"]) == 2


async def test_pairing_during_the_purge_starts_an_empty_couple(ann, ben, context):
    body = await build_acceptance(ann)
    async with block_table_writes(context, "photos"):
        purge = asyncio.create_task(run_purge(context))
        await wait_until_blocked(context, 1)

        pairing = asyncio.create_task(ben.call_api("POST", "/pair/accept", json=body))
        await wait_until_blocked(context, 2)

    await purge
    assert (await pairing)["id"] != ann.couple_id
    assert (await ann.get_sync_page())["plans"] == []


async def test_account_deletion_during_the_purge_does_not_deadlock(ann, context):
    async with block_table_writes(context, "plans"):
        purge = asyncio.create_task(run_purge(context))
        await wait_until_blocked(context, 1)

        deletion = asyncio.create_task(ann.send_request("DELETE", "/me"))
        await wait_until_blocked(context, 2)

    await purge
    assert (await deletion).status_code == 204
