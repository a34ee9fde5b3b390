import asyncio
from datetime import date, timedelta

import pytest

from dev.api_client import pair_users
from dev.populated_couple import unpair_user
from tests.support.assertions import assert_error
from tests.support.locks import block_table_writes, wait_until_blocked
from tests.support.stored_data import (
    find_rows_containing,
    list_photo_files,
    list_referencing_tables,
)
from twinleaf.registry import RECORD_TYPES
from twinleaf.unpairing.purge import purge_dissolved_couples


@pytest.fixture
def couple(populated_couple):
    return populated_couple


@pytest.fixture
async def ann_data(ann, target):
    """What Ann authored in a couple that is now dissolved. She also has an open invite."""
    ann_data, _ = target.authored_data
    await unpair_user(ann)
    await ann.call_api("POST", "/pair/invite")
    return ann_data


async def test_paired_user_cannot_delete_their_account(ann):
    assert_error(await ann.send_request("DELETE", "/me"), 409, "already_paired")


async def test_deletion_removes_the_user_from_every_table(ann, ann_data, context):
    assert set(await find_rows_containing(context, ann.id)) >= list_referencing_tables("users")

    await ann.call_api("DELETE", "/me")

    values = [ann.id, ann.email, *ann_data.photo_keys.values()]
    assert await find_rows_containing(context, *values) == {}


async def test_deletion_removes_the_users_photo_files(ann, ann_data, settings):
    await ann.call_api("DELETE", "/me")

    assert list_photo_files(settings, ann_data.photo_keys.values()) == []


async def test_deletion_ends_the_session(ann, ann_data):
    await ann.call_api("DELETE", "/me")

    assert (await ann.send_request("GET", "/me")).status_code == 401


async def test_ex_partners_records_stay_until_the_purge(ann, ben, ann_data, context):
    await ann.call_api("DELETE", "/me")

    # His comment and reaction were on Ann's answer, and are deleted with it.
    expected_tables = set(RECORD_TYPES) - {"comments", "reactions"}
    assert set(await find_rows_containing(context, ben.id)) >= expected_tables


async def test_deletion_makes_the_couple_unrestorable(ann, ben, ann_data):
    [couple_before] = await ben.call_api("GET", "/me/dissolved-couples")

    await ann.call_api("DELETE", "/me")

    [couple_after] = await ben.call_api("GET", "/me/dissolved-couples")
    assert couple_before["isRestorable"]
    assert couple_after == {**couple_before, "isRestorable": False}


async def test_both_ex_partners_can_delete_at_once(couple, ann_data, context):
    async with block_table_writes(context, "plans"):
        deletions = asyncio.gather(*(user.send_request("DELETE", "/me") for user in couple))
        await wait_until_blocked(context, 2)

    assert [response.status_code for response in await deletions] == [204, 204]


async def test_couple_without_members_is_purged(ann, ben, ann_data, context, clock):
    await ann.call_api("DELETE", "/me")
    await ben.call_api("DELETE", "/me")
    clock.advance_time(timedelta(days=30))

    await purge_dissolved_couples(context)

    assert await find_rows_containing(context, ann.couple_id) == {}


async def test_new_account_with_the_same_email_restores_nothing(ann, ben, ann_data, create_user):
    await ann.call_api("DELETE", "/me")

    await pair_users(await create_user("Ann"), ben, date(2027, 1, 1))

    assert (await ben.get_sync_page())["plans"] == []


async def test_token_of_a_deleted_account_reports_the_deletion(ann, ann_data):
    await ann.call_api("DELETE", "/me")

    assert_error(await ann.send_request("GET", "/me"), 401, "account_deleted")
