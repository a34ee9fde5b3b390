import asyncio

import pytest

from tests.isolation.routes import OPENAPI
from tests.support.assertions import assert_error

UPDATE_PATHS = [
    path
    for path, methods in OPENAPI["paths"].items()
    if "patch" in methods and path.startswith("/couples/")
]


@pytest.fixture
async def plan_id(ann):
    return await ann.create_record("plans", title="Ramen")


def rename_plan(user, plan_id, title, **fields):
    expected_values = {"title": "Ramen"}
    return user.patch_record(
        "plans", plan_id, title=title, expectedValues=expected_values, **fields
    )


async def load_plan(user):
    [plan] = (await user.get_sync_page())["plans"]
    return plan["title"], plan["status"]


@pytest.mark.parametrize("path", UPDATE_PATHS)
def test_every_update_accepts_expected_values(path):
    content = OPENAPI["paths"][path]["patch"]["requestBody"]["content"]
    schema_name = content["application/json"]["schema"]["$ref"].split("/")[-1]

    assert "expectedValues" in OPENAPI["components"]["schemas"][schema_name]["properties"]


async def test_edit_of_a_changed_field_is_refused(ann, ben, plan_id):
    await rename_plan(ann, plan_id, "Udon")

    assert_error(await rename_plan(ben, plan_id, "Soba"), 409, "edit_conflict")


async def test_refused_edit_changes_no_field(ann, ben, plan_id):
    await rename_plan(ann, plan_id, "Udon")

    await rename_plan(ben, plan_id, "Soba", status="done")

    assert await load_plan(ann) == ("Udon", "idea")


async def test_equal_edits_do_not_conflict(ann, ben, plan_id):
    await rename_plan(ann, plan_id, "Udon")

    assert (await rename_plan(ben, plan_id, "Udon")).status_code == 204


async def test_edits_of_different_fields_merge(ann, ben, plan_id):
    await ann.patch_record("plans", plan_id, status="done", expectedValues={"status": "idea"})

    await rename_plan(ben, plan_id, "Soba")

    assert await load_plan(ann) == ("Soba", "done")


async def test_one_of_two_concurrent_edits_is_refused(ann, ben, plan_id):
    responses = await asyncio.gather(
        rename_plan(ann, plan_id, "Udon"), rename_plan(ben, plan_id, "Soba")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_unknown_expected_field_is_refused(ann, plan_id):
    response = await ann.patch_record("plans", plan_id, expectedValues={"version": 1})

    assert_error(response, 422, "invalid_request")


async def test_amounts_are_compared_as_numbers(ann):
    fund_id = await ann.create_record("funds", goalName="Japan", goalAmount="25.50", currency="EUR")

    body = {"goalAmount": "30", "expectedValues": {"goalAmount": "25.5"}}

    assert (await ann.patch_record("funds", fund_id, **body)).status_code == 204


async def test_outdated_start_date_is_refused(ann):
    body = {"startDate": "2020-02-02", "expectedValues": {"startDate": "2019-01-01"}}

    response = await ann.send_request("PATCH", f"/couples/{ann.couple_id}", json=body)

    assert_error(response, 409, "edit_conflict")


async def test_private_edit_of_a_reflection_that_was_shared_meanwhile_is_refused(ann):
    reflection_id = await ann.create_record("reflections", promptText="?", text="Old", shared=True)

    response = await ann.patch_record(
        "reflections", reflection_id, text="Private", expectedValues={"shared": False}
    )

    assert_error(response, 409, "edit_conflict")
