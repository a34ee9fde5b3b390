import pytest

from tests.support.assertions import assert_error


def patch_start_date(user, start_date):
    return user.send_request("PATCH", user.couple_path, json={"startDate": start_date})


@pytest.mark.parametrize("editor_index", [0, 1])
async def test_either_partners_edit_reaches_the_others_next_sync(couple, editor_index):
    editor, partner = couple[editor_index], couple[1 - editor_index]
    cursor = (await partner.get_sync_page())["cursor"]

    await patch_start_date(editor, "2020-02-29")

    assert (await partner.get_sync_page(cursor))["couple"]["startDate"] == "2020-02-29"


async def test_start_date_can_be_today_in_the_editors_time_zone(create_paired_users):
    editor, _ = await create_paired_users(time_zones=("Pacific/Auckland", "UTC"))

    assert (await patch_start_date(editor, "2027-01-09")).status_code == 204


async def test_start_date_after_today_in_the_editors_time_zone_is_refused(create_paired_users):
    _, editor = await create_paired_users(time_zones=("Pacific/Auckland", "UTC"))

    assert_error(await patch_start_date(editor, "2027-01-09"), 422, "invalid_start_date")


@pytest.mark.parametrize("start_date", [None, "2023-02-29", "1899-12-31"])
async def test_invalid_start_date_is_refused(ann, start_date):
    assert_error(await patch_start_date(ann, start_date), 422, "invalid_request")


async def test_edit_does_not_change_todays_question(ann):
    expected_question = await ann.get_todays_question()

    (await patch_start_date(ann, "2020-02-29")).raise_for_status()

    assert await ann.get_todays_question() == expected_question


async def test_another_couple_cannot_edit_the_start_date(ann, create_paired_users):
    other_user, _ = await create_paired_users(("Cam", "Ida"))
    body = {"startDate": "2020-02-29"}

    response = await other_user.send_request("PATCH", ann.couple_path, json=body)

    assert_error(response, 403, "not_member")
