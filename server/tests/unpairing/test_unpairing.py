import asyncio
from datetime import date, timedelta
from unittest.mock import ANY

import pytest

from dev.api_client import pair_users
from dev.populated_couple import populate_couple, unpair_user
from tests.support.assertions import assert_error
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications.delivery import send_due_pushes

NEW_START_DATE = date(2027, 1, 1)


async def create_capsule(user):
    await user.create_record(
        "memories",
        title="A title",
        happenedOn="2027-01-08",
        isCapsule=True,
        opensAt="2027-01-10T09:00:00Z",
    )


@pytest.mark.parametrize("body", [{}, {"confirmation": "unpair"}, {"confirmation": "yes"}])
async def test_unpairing_requires_the_exact_confirmation(ann, body):
    assert_error(await ann.send_request("POST", "/unpair", json=body), 422, "invalid_request")


async def test_unpairing_removes_the_access_of_both_partners(ann, ben):
    await unpair_user(ben)

    assert_error(await ann.send_request("GET", "/sync"), 403, "not_paired")
    assert_error(await ben.send_request("GET", "/sync"), 403, "not_paired")


async def test_unpairing_sends_no_push(ann, push_gateway):
    await unpair_user(ann)

    assert push_gateway.sent_pushes == []


async def test_concurrent_unpairing_by_both_partners_succeeds_once(couple):
    responses = await asyncio.gather(
        *(user.send_request("POST", "/unpair", json={"confirmation": "UNPAIR"}) for user in couple)
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


async def test_partner_learns_the_purge_date(ann, ben):
    await unpair_user(ann)

    [couple] = await ben.call_api("GET", "/me/dissolved-couples")

    assert (couple["id"], couple["purgeAt"][:10]) == (ben.couple_id, "2027-02-07")


async def test_dissolved_couple_is_listed_for_nobody_else(ann, create_user):
    await unpair_user(ann)

    assert await (await create_user("Eve")).call_api("GET", "/me/dissolved-couples") == []


async def test_dissolved_couple_is_not_listed_after_30_days(ann, clock):
    await unpair_user(ann)
    clock.advance_time(timedelta(days=30))

    assert await ann.call_api("GET", "/me/dissolved-couples") == []


async def test_pairing_again_within_30_days_restores_everything(ann, ben, clock):
    await populate_couple(ann, ben)
    export_before = await ann.call_api("GET", "/export")
    await unpair_user(ann)
    clock.advance_time(timedelta(days=29, hours=23))

    await pair_users(ben, ann, NEW_START_DATE)

    assert await ann.call_api("GET", "/export") == {**export_before, "exportedAt": ANY}


async def test_couple_is_restored_after_a_pairing_with_someone_else(ann, ben, create_user):
    couple_id = ann.couple_id
    await unpair_user(ann)
    await pair_users(ann, await create_user("Fay"), NEW_START_DATE)
    await unpair_user(ann)

    await pair_users(ann, ben, NEW_START_DATE)

    assert ann.couple_id == couple_id


async def test_pairing_again_after_30_days_starts_empty_before_the_purge_runs(ann, ben, clock):
    await ann.create_record("plans", title="An old plan")
    await unpair_user(ann)
    clock.advance_time(timedelta(days=30))

    await pair_users(ann, ben, NEW_START_DATE)

    assert (await ann.get_sync_page())["plans"] == []


async def test_pairing_with_someone_else_starts_empty(ann, create_user):
    await ann.create_record("plans", title="An old plan")
    await unpair_user(ann)

    await pair_users(ann, await create_user("Fay"), NEW_START_DATE)

    assert (await ann.get_sync_page())["plans"] == []


async def test_phone_that_missed_the_unpairing_gets_profile_changes_after_the_restore(ann, ben):
    cursor = (await ben.get_sync_page())["cursor"]
    await unpair_user(ann)
    await ann.call_api("PATCH", "/me", json={"displayName": "Annie"})

    await pair_users(ann, ben, NEW_START_DATE)

    members = (await ben.get_sync_page(cursor))["members"]
    assert {member["displayName"] for member in members} == {"Annie", "Ben"}


async def test_capsule_of_a_dissolved_couple_sends_no_push(ann, context, clock, push_gateway):
    await create_capsule(ann)
    await unpair_user(ann)
    clock.advance_time(timedelta(days=3))

    await open_due_capsules(context)
    await send_due_pushes(context)

    assert push_gateway.sent_pushes == []


async def test_overdue_capsule_opens_after_the_restore(ann, ben, context, clock, push_gateway):
    await create_capsule(ann)
    await unpair_user(ann)
    clock.advance_time(timedelta(days=3))
    await pair_users(ann, ben, NEW_START_DATE)

    await open_due_capsules(context)
    await send_due_pushes(context)

    assert {str(push.user_id) for push in push_gateway.sent_pushes} == {ann.id, ben.id}
