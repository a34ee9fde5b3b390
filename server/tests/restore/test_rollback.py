"""A database goes back to a snapshot, and nobody runs the script."""

from datetime import date

import pytest

from dev.api_client import pair_users, sign_in_user
from dev.snapshots import roll_back_to_snapshot, take_snapshot
from tests.support.assertions import assert_error
from tests.support.sync import insert_gratitudes
from twinleaf.auth.sessions import SESSION_IDLE_TIMEOUT
from twinleaf.jobs import delete_expired_rows

REFLECTION = {"promptText": "What do I need?", "text": "Rest"}


@pytest.mark.parametrize("later_write_count", [0, 1, 2])
async def test_cursor_with_a_lost_write_starts_a_full_sync(ann, ben, context, later_write_count):
    await take_snapshot(context)
    await ann.create_record("gratitudes", text="Lost")
    cursor = (await ann.get_sync_page())["cursor"]
    await roll_back_to_snapshot(context)
    for _ in range(later_write_count):
        await ben.create_record("gratitudes", text="Later")

    page = await ann.get_sync_page(cursor)

    assert (page["isFullSync"], page["isRolledBack"]) == (True, True)
    assert [record["text"] for record in page["gratitudes"]] == ["Later"] * later_write_count


async def test_lost_private_write_is_reported_to_its_writer_alone(ann, ben, context):
    await take_snapshot(context)
    await ann.create_record("reflections", **REFLECTION)
    ann_cursor, ben_cursor = [(await user.get_sync_page())["cursor"] for user in (ann, ben)]
    await roll_back_to_snapshot(context)
    await ann.create_record("reflections", **REFLECTION)

    assert (await ann.get_sync_page(ann_cursor))["isRolledBack"]
    assert not (await ben.get_sync_page(ben_cursor))["isRolledBack"]


async def test_rollback_between_two_pages_is_noticed(ann, context):
    await insert_gratitudes(context, ann, range(2, 600))
    await take_snapshot(context)
    await ann.create_record("gratitudes", text="Lost")
    first_page = await ann.get_sync_page()
    await roll_back_to_snapshot(context)

    assert (await ann.get_sync_page(first_page["cursor"]))["isRolledBack"]


async def test_rollback_between_the_recent_page_and_the_history_is_noticed(ann, context):
    await insert_gratitudes(context, ann, range(2, 600))
    await take_snapshot(context)
    await ann.create_record("gratitudes", text="Lost")
    recent_page = await ann.call_api("GET", "/sync", params={"recentFirst": True})
    await roll_back_to_snapshot(context)

    assert (await ann.get_sync_page(recent_page["historyCursor"]))["isRolledBack"]


async def test_cursor_from_before_the_snapshot_stays_valid(ann, context):
    await ann.create_record("gratitudes", text="First")
    cursor = (await ann.get_sync_page())["cursor"]
    await ann.create_record("gratitudes", text="Second")
    await take_snapshot(context)
    await ann.create_record("gratitudes", text="Lost")
    await roll_back_to_snapshot(context)

    page = await ann.get_sync_page(cursor)

    assert [record["text"] for record in page["gratitudes"]] == ["Second"]


async def test_account_created_after_the_snapshot_is_not_reported_as_deleted(context, create_user):
    await take_snapshot(context)
    user = await create_user("Eve")
    await roll_back_to_snapshot(context)

    response = await user.send_request("GET", "/me")

    assert_error(response, 401, "invalid_session")
    assert response.json()["reason"] == "server_restored"


async def test_session_revoked_before_the_snapshot_stays_revoked(ann, context, client, mailer):
    old_phone = await sign_in_user(client, mailer, ann.email)
    await old_phone.call_api("POST", "/auth/logout")
    await take_snapshot(context)
    await roll_back_to_snapshot(context)

    response = await old_phone.send_request("GET", "/me")

    assert response.json().keys() == {"code", "message"}


async def test_expired_session_is_not_reported_as_lost(ann, context, clock):
    clock.set_time(clock.get_now() + SESSION_IDLE_TIMEOUT)
    await delete_expired_rows(context)

    response = await ann.send_request("GET", "/me")

    assert response.json().keys() == {"code", "message"}


async def test_lost_pairing_lowers_the_pairing_count(context, create_user):
    creator, invitee = await create_user("Cam"), await create_user("Ida")
    await take_snapshot(context)
    await pair_users(creator, invitee, date(2021, 5, 7))
    paired_user = await creator.call_api("GET", "/me")

    await roll_back_to_snapshot(context)

    assert (await creator.call_api("GET", "/me"))["pairingCount"] < paired_user["pairingCount"]
