import pytest

from tests.support.assertions import assert_error
from tests.support.sync import list_record_tombstones


async def create_reflection(author, **fields):
    return await author.create_record("reflections", promptText="Why?", text="Because", **fields)


async def update_reflection(author, reflection_id, **fields):
    (await author.patch_record("reflections", reflection_id, **fields)).raise_for_status()


async def get_cursor(user):
    return (await user.get_sync_page())["cursor"]


async def load_changed_ids(user, since=None):
    page = await user.get_sync_page(since)
    page["tombstones"] = list_record_tombstones(page)
    return {name: [row["id"] for row in page[name]] for name in ("reflections", "tombstones")}


async def test_author_syncs_a_private_reflection(ann):
    await create_reflection(ann)

    [reflection] = (await ann.get_sync_page())["reflections"]

    assert (reflection["text"], reflection["shared"]) == ("Because", False)


@pytest.mark.parametrize(("fields", "expected_id"), [({"promptId": 7}, 7), ({}, None)])
async def test_sync_returns_the_optional_prompt_id(ann, fields, expected_id):
    await create_reflection(ann, **fields)

    [reflection] = (await ann.get_sync_page())["reflections"]

    assert reflection["promptId"] == expected_id


async def test_full_sync_omits_the_partners_private_reflection(ann, ben):
    await create_reflection(ann)

    assert await load_changed_ids(ben) == {"reflections": [], "tombstones": []}


async def test_incremental_sync_omits_an_edit_of_a_private_reflection(ann, ben):
    reflection_id = await create_reflection(ann)
    cursor = await get_cursor(ben)

    await update_reflection(ann, reflection_id, text="Edited", shared=False)

    assert await load_changed_ids(ben, cursor) == {"reflections": [], "tombstones": []}


async def test_deleted_private_reflection_leaves_a_tombstone_for_its_author_only(ann, ben):
    reflection_id = await create_reflection(ann)

    await ann.delete_record("reflections", reflection_id)

    assert (await load_changed_ids(ann))["tombstones"] == [reflection_id]
    assert (await load_changed_ids(ben))["tombstones"] == []


async def test_private_writes_send_the_partner_no_event(ann, ben, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        reflection_id = await create_reflection(ann)
        await update_reflection(ann, reflection_id, text="Edited")
        await ann.delete_record("reflections", reflection_id)

        assert await second_worker.drain_events(websocket, ben) == []


async def test_private_write_sends_its_author_an_event(ann, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        await create_reflection(ann)

        assert await second_worker.drain_events(websocket, ann) == [{"type": "records_changed"}]


async def test_private_reflection_sends_no_push(ann, push_gateway):
    push_gateway.sent_pushes.clear()

    await create_reflection(ann)

    assert push_gateway.sent_pushes == []


@pytest.mark.parametrize("is_shared", [True, False])
async def test_change_of_visibility_sends_the_partner_an_event(ann, ben, second_worker, is_shared):
    reflection_id = await create_reflection(ann, shared=not is_shared)
    async with second_worker.open_socket(ben) as websocket:
        await second_worker.drain_events(websocket, ben)

        await update_reflection(ann, reflection_id, shared=is_shared)

        assert await second_worker.drain_events(websocket, ben) == [{"type": "records_changed"}]


async def test_sharing_delivers_an_older_reflection(ann, ben):
    reflection_id = await create_reflection(ann)
    cursor = await get_cursor(ben)

    await update_reflection(ann, reflection_id, shared=True)

    assert await load_changed_ids(ben, cursor) == {"reflections": [reflection_id], "tombstones": []}


async def test_unsharing_leaves_a_tombstone_for_the_partner_only(ann, ben):
    reflection_id = await create_reflection(ann, shared=True)
    cursor = await get_cursor(ben)

    await update_reflection(ann, reflection_id, shared=False)

    assert await load_changed_ids(ben, cursor) == {"reflections": [], "tombstones": [reflection_id]}
    assert await load_changed_ids(ann) == {"reflections": [reflection_id], "tombstones": []}


async def test_sharing_again_removes_the_tombstone(ann, ben):
    reflection_id = await create_reflection(ann, shared=True)
    cursor = await get_cursor(ben)

    await update_reflection(ann, reflection_id, shared=False)
    await update_reflection(ann, reflection_id, shared=True)

    assert await load_changed_ids(ben, cursor) == {"reflections": [reflection_id], "tombstones": []}


async def test_deleting_an_unshared_reflection_sends_the_partner_no_second_tombstone(ann, ben):
    reflection_id = await create_reflection(ann, shared=True)
    await update_reflection(ann, reflection_id, shared=False)
    cursor = await get_cursor(ben)

    await ann.delete_record("reflections", reflection_id)

    assert await load_changed_ids(ben, cursor) == {"reflections": [], "tombstones": []}


async def test_offline_partner_gets_the_tombstone_of_an_unshared_and_deleted_reflection(ann, ben):
    reflection_id = await create_reflection(ann, shared=True)
    cursor = await get_cursor(ben)

    await update_reflection(ann, reflection_id, shared=False)
    await ann.delete_record("reflections", reflection_id)

    assert (await load_changed_ids(ben, cursor))["tombstones"] == [reflection_id]


async def test_partners_export_has_only_reflections_that_are_still_shared(ann, ben):
    await create_reflection(ann)
    await update_reflection(ann, await create_reflection(ann, shared=True), shared=False)
    shared_id = await create_reflection(ann, shared=True)

    export = await ben.call_api("GET", "/export")

    assert [reflection["id"] for reflection in export["reflections"]] == [shared_id]


async def test_partners_write_to_a_private_reflection_is_not_found(ann, ben):
    reflection_id = await create_reflection(ann)

    assert_error(
        await ben.patch_record("reflections", reflection_id, shared=True), 404, "not_found"
    )
    assert_error(await ben.delete_record("reflections", reflection_id), 404, "not_found")
