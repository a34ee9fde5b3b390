import asyncio
from uuid import uuid4

from tests.support.assertions import assert_error

RECORD_ID = str(uuid4())


async def send_write(user, method, path, key, body=None):
    headers = {"Idempotency-Key": key}
    return await user.send_request(method, f"{user.couple_path}/{path}", json=body, headers=headers)


async def create_plan(user, title="Ramen", key="create"):
    return await send_write(user, "POST", "plans", key, {"id": RECORD_ID, "title": title})


async def list_titles(user):
    return [plan["title"] for plan in (await user.get_sync_page())["plans"]]


async def test_concurrent_replays_all_succeed_and_store_one_record(ann):
    responses = await asyncio.gather(*(create_plan(ann) for _ in range(5)))

    results = [(response.status_code, response.json()) for response in responses]
    assert results == [(201, {"id": RECORD_ID})] * 5
    assert await list_titles(ann) == ["Ramen"]


async def test_replay_leaves_the_cursor_unchanged(ann):
    await create_plan(ann)
    cursor = (await ann.get_sync_page())["cursor"]

    await create_plan(ann)

    assert (await ann.get_sync_page())["cursor"] == cursor


async def test_replayed_create_does_not_restore_a_deleted_record(ann, ben):
    await create_plan(ann)
    await ben.delete_record("plans", RECORD_ID)

    assert (await create_plan(ann)).status_code == 201
    assert await list_titles(ann) == []


async def test_replayed_update_does_not_overwrite_a_later_edit(ann, ben):
    await create_plan(ann)
    await send_write(ann, "PATCH", f"plans/{RECORD_ID}", "edit", {"title": "Udon"})
    await ben.patch_record("plans", RECORD_ID, title="Soba")

    response = await send_write(ann, "PATCH", f"plans/{RECORD_ID}", "edit", {"title": "Udon"})

    assert (response.status_code, await list_titles(ann)) == (204, ["Soba"])


async def test_refused_write_does_not_consume_its_key(ann):
    await create_plan(ann, title="")

    await create_plan(ann)

    assert await list_titles(ann) == ["Ramen"]


async def test_existing_id_under_a_new_key_is_a_conflict(ann):
    await create_plan(ann)

    assert_error(await create_plan(ann, key="another"), 409, "duplicate_id")


async def test_create_that_arrives_after_its_delete_stores_nothing(ann):
    record_id = str(uuid4())
    await ann.delete_record("plans", record_id)

    await ann.call_api(
        "POST",
        f"{ann.couple_path}/plans",
        json={"id": record_id, "title": "Withdrawn"},
        headers={"Idempotency-Key": record_id},
    )

    assert (await ann.get_sync_page())["plans"] == []


async def test_delete_of_an_unknown_record_sends_the_partner_no_event(ann, ben, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await ann.delete_record("plans", RECORD_ID)

        assert await second_worker.drain_events(websocket, ben) == []


async def test_delete_of_an_unknown_record_leaves_the_cursor_unchanged(ann):
    cursor = (await ann.get_sync_page())["cursor"]

    assert_error(await ann.delete_record("plans", RECORD_ID), 404, "not_found")

    assert (await ann.get_sync_page())["cursor"] == cursor
