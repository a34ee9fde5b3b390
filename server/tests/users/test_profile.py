import pytest

from tests.support.assertions import assert_error


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "UTC"])
async def test_time_zone_alias_is_accepted(ann, time_zone):
    profile = await ann.call_api("PATCH", "/me", json={"timeZone": time_zone})

    assert profile["timeZone"] == time_zone


@pytest.mark.parametrize(
    "changes",
    [
        {"timeZone": "Mars/Olympus"},
        {"timeZone": None},
        {"displayName": "   "},
        {"displayName": "x" * 41},
        {"displayName": None},
    ],
)
async def test_invalid_profile_value_is_refused(ann, changes):
    assert_error(await ann.send_request("PATCH", "/me", json=changes), 422, "invalid_request")


async def test_profile_change_reaches_the_partner_by_sync(ann, ben):
    cursor = (await ben.get_sync_page())["cursor"]

    await ann.call_api("PATCH", "/me", json={"displayName": " Annie "})

    members = (await ben.get_sync_page(cursor))["members"]
    assert {member["displayName"] for member in members} == {"Annie", "Ben"}


@pytest.mark.parametrize("changes", [{"locale": "es"}, {"timeZone": "UTC"}, {"displayName": "Ann"}])
async def test_update_without_a_visible_change_leaves_no_trace(ann, ben, changes):
    expected_page = await ben.get_sync_page()

    await ann.call_api("PATCH", "/me", json=changes)

    assert await ben.get_sync_page() == expected_page
