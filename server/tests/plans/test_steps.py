import pytest

from tests.support.assertions import assert_error


@pytest.fixture
async def plan_id(ann):
    return await ann.create_record("plans", title="Japan")


@pytest.fixture
async def step_id(ann, plan_id):
    return await ann.create_record("plan-steps", planId=plan_id, text="Book flights")


async def load_step(user):
    [step] = (await user.get_sync_page())["planSteps"]
    return step["text"], step["isDone"]


async def test_new_step_reaches_the_partner_undone(ben, step_id):
    assert await load_step(ben) == ("Book flights", False)


async def test_completion_and_the_partners_rewording_are_both_kept(ann, ben, step_id):
    await ann.patch_record("plan-steps", step_id, text="Book trains")
    await ben.patch_record("plan-steps", step_id, isDone=True)

    assert await load_step(ann) == ("Book trains", True)


async def test_step_of_a_deleted_plan_is_not_found(ann, ben, plan_id):
    await ann.delete_record("plans", plan_id)

    response = await ben.post_record("plan-steps", planId=plan_id, text="Rail pass")

    assert_error(response, 404, "not_found")


async def test_deleting_a_plan_deletes_only_its_steps(ann, ben, plan_id, step_id):
    other_plan_id = await ann.create_record("plans", title="Peru")
    await ann.create_record("plan-steps", planId=other_plan_id, text="Boots")
    cursor = (await ann.get_sync_page())["cursor"]

    await ben.delete_record("plans", plan_id)

    tombstones = (await ann.get_sync_page(cursor))["tombstones"]
    assert {tombstone["id"] for tombstone in tombstones} == {plan_id, step_id}
