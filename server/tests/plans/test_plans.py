import asyncio
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error


async def load_plan(user):
    [plan] = (await user.get_sync_page())["plans"]
    return plan["title"], plan["targetDate"], plan["status"]


async def test_new_plan_is_an_undated_idea(ann, ben):
    await ann.create_record("plans", title="Ramen")

    assert await load_plan(ben) == ("Ramen", None, "idea")


async def test_done_at_is_the_time_of_the_status_change(ann, ben, clock):
    plan_id = await ann.create_record("plans", title="Ramen")
    clock.advance_time(timedelta(days=2))
    expected_date = clock.get_now().date().isoformat()
    await ann.patch_record("plans", plan_id, status="done")
    clock.advance_time(timedelta(days=2))

    await ben.patch_record("plans", plan_id, title="Udon", status="done")

    [plan] = (await ann.get_sync_page())["plans"]
    assert plan["doneAt"].startswith(expected_date)


async def test_reopening_clears_done_at(ann):
    plan_id = await ann.create_record("plans", title="Ramen", status="done")

    await ann.patch_record("plans", plan_id, status="planned")

    [plan] = (await ann.get_sync_page())["plans"]
    assert plan["doneAt"] is None


async def test_concurrent_edits_of_different_fields_are_both_kept(ann, ben):
    plan_id = await ann.create_record("plans", title="Ramen", targetDate="2027-03-01")

    await asyncio.gather(
        ann.patch_record("plans", plan_id, title="Udon"),
        ben.patch_record("plans", plan_id, status="planned"),
    )

    assert await load_plan(ann) == ("Udon", "2027-03-01", "planned")


async def test_last_edit_of_one_field_wins(ann, ben):
    plan_id = await ann.create_record("plans", title="Ramen")

    await ann.patch_record("plans", plan_id, title="Udon")
    await ben.patch_record("plans", plan_id, title="Soba")

    assert await load_plan(ann) == ("Soba", None, "idea")


@pytest.mark.parametrize(
    "fields",
    [{"status": "cancelled"}, {"status": None}, {"title": " "}, {"targetDate": "2027-02-30"}],
)
async def test_invalid_edit_is_refused(ann, fields):
    plan_id = await ann.create_record("plans", title="Ramen")

    assert_error(await ann.patch_record("plans", plan_id, **fields), 422, "invalid_request")
