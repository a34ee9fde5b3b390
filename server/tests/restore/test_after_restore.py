"""What `deploy/after-restore.sql` closes, and how users open it again."""

import asyncio
from datetime import UTC, date, datetime, timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dev.api_client import pair_users, request_code, sign_in_user
from dev.populated_couple import unpair_user
from dev.snapshots import roll_back_to_snapshot, run_after_restore_script, take_snapshot
from tests.support.assertions import assert_error
from tests.support.photos import JPEG, list_photo_files
from tests.support.workers import receive_event
from twinleaf.backup.photos import begin_backup
from twinleaf.couples.models import Couple
from twinleaf.notifications.delivery import send_due_pushes
from twinleaf.unpairing.purge import purge_dissolved_couples

REFLECTION = {"promptText": "What do I need?", "text": "Rest"}
PASSWORD = "a long enough password"


@pytest.fixture
def restore_server(context, client, mailer, couple):
    """Run the script, and sign both partners in again."""

    async def run_script_and_sign_in():
        await run_after_restore_script(context)
        for user in couple:
            user.token = (await sign_in_user(client, mailer, user.email)).token

    return run_script_and_sign_in


async def choose_to_continue(*users):
    await asyncio.gather(*(user.call_api("POST", "/me/restore/continue") for user in users))


async def get_restore_status(user):
    return (await user.call_api("GET", "/me"))["restoreStatus"]


async def test_sessions_end_with_the_restore_as_their_reason(ann, context):
    await run_after_restore_script(context)

    assert (await ann.send_request("GET", "/me")).json()["reason"] == "server_restored"


@pytest.mark.parametrize("path", ["/sync", "/export", "/export/archive", "/daily-questions"])
async def test_former_partner_cannot_read_the_couple(ann, ben, context, restore_server, path):
    await take_snapshot(context)
    await unpair_user(ann)
    await roll_back_to_snapshot(context)
    await restore_server()

    await choose_to_continue(ben, ben)

    assert_error(await ben.send_request("GET", path), 403, "couple_suspended")


async def test_suspended_couple_takes_no_write(ann, restore_server):
    await restore_server()

    assert_error(await ann.post_record("gratitudes", text="Thanks"), 403, "couple_suspended")


async def test_suspended_couples_photos_are_closed(ann, ben, restore_server):
    key = await ann.upload_photo(JPEG)
    await ann.create_record("vision-cards", imageKey=key)
    await restore_server()

    assert_error(await ben.send_request("GET", f"/media/{key}"), 403, "couple_suspended")


async def test_first_partner_to_continue_waits(ann, restore_server):
    await restore_server()

    await choose_to_continue(ann)

    assert await get_restore_status(ann) == "waiting"


async def test_couple_opens_when_both_continue_at_once(ann, ben, restore_server):
    await ann.create_record("gratitudes", text="Thanks")
    await restore_server()

    await choose_to_continue(ann, ben)

    assert [await get_restore_status(user) for user in (ann, ben)] == [None, None]
    assert len((await ben.get_sync_page())["gratitudes"]) == 1


async def test_waiting_partner_is_told_that_the_couple_opened(
    ann, ben, restore_server, second_worker
):
    await restore_server()
    await choose_to_continue(ann)

    async with second_worker.open_socket(ann) as websocket:
        await choose_to_continue(ben)

        assert await receive_event(websocket) == {"type": "couple_paired"}


async def test_unpairing_ends_the_partners_wait(ann, ben, restore_server):
    await restore_server()
    await choose_to_continue(ben)

    await unpair_user(ann)

    user = await ben.call_api("GET", "/me")
    assert (user["coupleId"], user["restoreStatus"]) == (None, None)


async def test_unpairing_leaves_the_partners_unread_notice(ann, ben, restore_server):
    await restore_server()

    await unpair_user(ann)

    assert [await get_restore_status(user) for user in (ann, ben)] == [None, "unconfirmed"]


async def test_shared_reflection_becomes_private(ann, ben, restore_server):
    await ann.create_record("reflections", **REFLECTION, shared=True)
    await restore_server()
    await choose_to_continue(ann, ben)

    assert [record["shared"] for record in (await ann.get_sync_page())["reflections"]] == [False]
    assert (await ben.get_sync_page())["reflections"] == []


async def test_earlier_cursor_receives_the_unsharing(ann, ben, restore_server):
    reflection_id = await ann.create_record("reflections", **REFLECTION, shared=True)
    cursor = (await ben.get_sync_page())["cursor"]
    await restore_server()
    await choose_to_continue(ann, ben)

    page = await ben.get_sync_page(cursor)

    assert {"collection": "reflections", "id": reflection_id} in page["tombstones"]


async def test_dissolved_couples_reflection_is_private_after_pairing_again(
    ann, ben, restore_server
):
    await ann.create_record("reflections", **REFLECTION, shared=True)
    await unpair_user(ann)
    await restore_server()

    await pair_users(ann, ben, date(2021, 5, 7))

    assert (await ben.get_sync_page())["reflections"] == []


async def test_author_alone_is_told_of_the_unshared_reflections(ann, ben, restore_server):
    for is_shared in (True, True, False):
        await ann.create_record("reflections", **REFLECTION, shared=is_shared)
    await restore_server()

    assert [await user.call_api("GET", "/me/restore") for user in (ann, ben)] == [
        {"partnerName": "Ben", "unsharedReflectionCount": 2},
        {"partnerName": "Ann", "unsharedReflectionCount": 0},
    ]


async def test_password_from_the_backup_is_refused(ann, context, client, mailer):
    code = await request_code(client, mailer, ann.email)
    await ann.call_api("PUT", "/me/password", json={"code": code, "password": PASSWORD})
    await run_after_restore_script(context)

    response = await client.post("/auth/verify", json={"email": ann.email, "password": PASSWORD})

    assert response.json()["code"] == "invalid_password"


async def test_invite_from_the_backup_is_gone(context, client, mailer, create_user):
    user = await create_user("Eve")
    await user.call_api("POST", "/pair/invite")
    await run_after_restore_script(context)

    user = await sign_in_user(client, mailer, user.email)

    assert await user.call_api("GET", "/pair/invite") is None


async def test_responses_become_private_with_their_reflection(ann, ben, restore_server):
    reflection_id = await ann.create_record("reflections", **REFLECTION, shared=True)
    target = {"targetCollection": "reflections", "targetId": reflection_id}
    await ann.create_record("comments", **target, text="One more thought")
    await ben.create_record("reactions", **target, kind="love")

    await restore_server()
    await choose_to_continue(ann, ben)

    pages = [await ann.get_sync_page(), await ben.get_sync_page()]
    assert [len(page["comments"] + page["reactions"]) for page in pages] == [2, 0]


async def test_unshared_reflection_is_no_longer_unseen(ann, ben, restore_server):
    await ann.create_record("reflections", **REFLECTION, shared=True)

    await restore_server()
    await choose_to_continue(ann, ben)

    assert (await ben.get_sync_page())["unseenItems"] == []


async def test_pending_push_from_the_backup_is_not_sent(ann, ben, context, restore_server):
    with patch.object(context.push_gateway, "send", side_effect=TimeoutError):
        await ann.create_record("gratitudes", text="Thanks")
        await restore_server()
    await ben.call_api("PUT", "/me/device", json={"pushToken": "Ben", "platform": "ios"})
    context.clock.advance_time(timedelta(minutes=10))

    await send_due_pushes(context)

    assert context.push_gateway.sent_pushes == []


async def test_hold_from_the_backup_keeps_no_deleted_photo(ann, ben, context, restore_server):
    key = await ann.upload_photo(JPEG)
    card_id = await ann.create_record("vision-cards", imageKey=key)
    await begin_backup(context)
    await restore_server()
    await choose_to_continue(ann, ben)

    await ann.delete_record("vision-cards", card_id)

    assert list_photo_files(context.settings, key) == []


async def test_retention_of_a_dissolved_couple_restarts(ann, clock, context):
    clock.set_time(datetime(2020, 1, 1, tzinfo=UTC))
    await unpair_user(ann)
    await run_after_restore_script(context)
    clock.set_time(datetime(2020, 3, 1, tzinfo=UTC))

    await purge_dissolved_couples(context)

    async with context.database.sessions() as session:
        assert await session.scalar(select(Couple.status)) == "dissolved"
