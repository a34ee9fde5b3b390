import pytest

from dev.populated_couple import unpair_user
from tests.support.assertions import assert_error


@pytest.fixture
async def code(ann):
    """An invite that Ann creates after unpairing from Ben."""
    await unpair_user(ann)
    return (await ann.call_api("POST", "/pair/invite"))["code"]


async def test_restored_couple_needs_no_start_date(ben, code):
    couple = await ben.call_api("POST", "/pair/accept", json={"code": code})

    assert couple["startDate"] == "2021-05-07"


async def test_new_couple_without_a_start_date_leaves_the_invite_unused(ann, create_user, code):
    cat = await create_user("Cat")

    response = await cat.send_request("POST", "/pair/accept", json={"code": code})

    assert_error(response, 422, "invalid_start_date")
    assert (await ann.call_api("GET", "/pair/invite"))["code"] == code
