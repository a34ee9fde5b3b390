"""Nothing that Ben can observe depends on Ann's private writes."""

import asyncio
import json

import pytest
from websockets.asyncio.client import connect

from tests.support.assertions import assert_error
from tests.support.sync import (
    insert_gratitudes,
    insert_private_reflections,
    list_record_tombstones,
    list_sync_pages,
)
from tests.support.workers import EVENT_TIMEOUT_SECONDS

REFLECTION = {"promptText": "What do I need?", "text": "Rest"}


async def wait_until_subscribed(worker, user):
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while True:
            if user.id in map(str, worker.context.subscriptions.queues_by_user_id):
                return
            await asyncio.sleep(0.01)


async def prepare_reflection_create(ann, ben):
    return lambda: ann.post_record("reflections", **REFLECTION)


async def prepare_reflection_edit(ann, ben):
    reflection_id = await ann.create_record("reflections", **REFLECTION)
    return lambda: ann.patch_record("reflections", reflection_id, text="Sleep")


async def prepare_unshared_reflection_delete(ann, ben):
    reflection_id = await ann.create_record("reflections", **REFLECTION, shared=True)
    await ann.patch_record("reflections", reflection_id, shared=False)
    return lambda: ann.delete_record("reflections", reflection_id)


async def prepare_gift_for_wish(ann, ben):
    wish_id = await ben.create_record("wish-items", title="Camera")
    return lambda: ann.post_record("gift-ideas", title="Camera", wishItemId=wish_id)


async def prepare_gift_idea_edit(ann, ben):
    gift_idea_id = await ann.create_record("gift-ideas", title="Scarf")
    return lambda: ann.patch_record("gift-ideas", gift_idea_id, note="Green")


async def prepare_gift_idea_delete(ann, ben):
    gift_idea_id = await ann.create_record("gift-ideas", title="Scarf")
    return lambda: ann.delete_record("gift-ideas", gift_idea_id)


async def prepare_signal_seen(ann, ben):
    signal = await ben.call_api("POST", "/signals", json={"kind": "thinking"})
    await ben.call_api("POST", "/signals", json={"kind": "thinking"})
    return lambda: ann.send_request("POST", f"/signals/{signal['id']}/seen")


async def prepare_reveal_seen(ann, ben):
    question = await ann.get_todays_question()
    await ben.answer_question(question, "Tea")
    answer_id = await ann.answer_question(question, "Coffee")
    return lambda: ann.send_request("POST", f"{ann.couple_path}/answers/{answer_id}/seen")


async def prepare_hidden_answer_edit(ann, ben):
    answer_id = await ann.answer_question(await ann.get_todays_question(), "Coffee")
    return lambda: ann.patch_record("answers", answer_id, text="Tea")


@pytest.fixture(
    params=[
        prepare_reflection_create,
        prepare_reflection_edit,
        prepare_unshared_reflection_delete,
        prepare_gift_for_wish,
        prepare_gift_idea_edit,
        prepare_gift_idea_delete,
        prepare_signal_seen,
        prepare_reveal_seen,
        prepare_hidden_answer_edit,
    ]
)
async def write_privately(request, ann, ben):
    send_request = await request.param(ann, ben)

    async def send_write():
        (await send_request()).raise_for_status()

    return send_write


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_partners_full_read_is_identical(ben, write_privately, path):
    body = await ben.call_api("GET", path)

    await write_privately()

    assert {**await ben.call_api("GET", path), "exportedAt": None} == {**body, "exportedAt": None}


async def test_partners_unchanged_sync_is_identical(ben, write_privately):
    cursor = (await ben.get_sync_page())["cursor"]
    page = await ben.get_sync_page(cursor)

    await write_privately()

    assert await ben.get_sync_page(cursor) == page


async def test_partners_incremental_sync_is_identical(ann, ben, write_privately):
    cursor = (await ben.get_sync_page())["cursor"]
    await ann.create_record("gratitudes", text="Thanks")
    page = await ben.get_sync_page(cursor)

    await write_privately()

    assert await ben.get_sync_page(cursor) == page


async def test_partners_page_boundaries_and_progress_are_identical(ben, context, write_privately):
    await insert_gratitudes(context, ben, range(10, 520))
    pages = await list_sync_pages(ben)

    await write_privately()

    assert await list_sync_pages(ben) == pages


async def test_partners_socket_opens_without_an_event(ben, second_worker, write_privately):
    cursor = (await ben.get_sync_page())["cursor"]
    await write_privately()

    async with connect(second_worker.events_url) as websocket:
        await websocket.send(json.dumps({"token": ben.token, "cursor": cursor}))
        await wait_until_subscribed(second_worker, ben)

        # The first sentinel can overtake the comparison of the cursor.
        assert [await second_worker.drain_events(websocket, ben) for _ in range(2)] == [[], []]


async def test_writers_next_sync_carries_the_one_change(ann, write_privately):
    cursor = (await ann.get_sync_page())["cursor"]

    await write_privately()

    page = await ann.get_sync_page(cursor)
    page["tombstones"] = list_record_tombstones(page)
    assert sum(len(value) for value in page.values() if isinstance(value, list)) == 1


async def test_creator_is_not_told_of_the_invitees_private_write(ann, ben):
    page = await ann.get_sync_page()

    await ben.create_record("reflections", **REFLECTION)

    assert await ann.get_sync_page() == page


async def test_id_of_an_unshared_reflection_stays_taken_after_its_deletion(ann, ben):
    reflection_id = await ann.create_record("reflections", **REFLECTION, shared=True)
    await ann.patch_record("reflections", reflection_id, shared=False)
    await ann.delete_record("reflections", reflection_id)

    response = await ben.post_record("reflections", **REFLECTION, id=reflection_id)

    assert_error(response, 409, "duplicate_id")


async def test_pages_deliver_each_private_record_once(ann, context):
    await insert_private_reflections(context, ann, row_count=600)

    pages = await list_sync_pages(ann)

    assert [len(page["reflections"]) for page in pages] == [500, 100]
    assert len({record["id"] for page in pages for record in page["reflections"]}) == 600
