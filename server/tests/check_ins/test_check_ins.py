from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.photos import JPEG, get_photo


async def list_check_ins(viewer):
    check_ins = (await viewer.get_sync_page())["checkIns"]
    return [(check_in["mood"], check_in["note"]) for check_in in check_ins]


@pytest.fixture
async def check_in_id(ann):
    return await ann.create_record("check-ins", mood=2, note="Long day")


@pytest.mark.usefixtures("check_in_id")
async def test_check_in_reaches_the_partner(ben):
    assert await list_check_ins(ben) == [(2, "Long day")]


@pytest.mark.parametrize("mood", [1, 5])
async def test_mood_without_a_note_is_accepted(ann, mood):
    await ann.create_record("check-ins", mood=mood)

    assert await list_check_ins(ann) == [(mood, None)]


@pytest.mark.parametrize("mood", [0, 6, 2.5, None])
async def test_mood_outside_one_to_five_is_refused(ann, mood):
    assert_error(await ann.post_record("check-ins", mood=mood), 422, "invalid_request")


async def test_editing_the_mood_keeps_the_note(ann, ben, check_in_id):
    await ann.patch_record("check-ins", check_in_id, mood=4)

    assert await list_check_ins(ben) == [(4, "Long day")]


async def test_note_can_be_removed(ann, ben, check_in_id):
    await ann.patch_record("check-ins", check_in_id, note=None)

    assert await list_check_ins(ben) == [(2, None)]


@pytest.mark.parametrize("fields", [{"mood": None}, {"mood": 6}, {"note": "😀" * 281}])
async def test_edit_outside_the_limits_is_refused(ann, check_in_id, fields):
    assert_error(await ann.patch_record("check-ins", check_in_id, **fields), 422, "invalid_request")


async def test_author_can_delete_a_check_in(ann, ben, check_in_id):
    await ann.delete_record("check-ins", check_in_id)

    assert await list_check_ins(ben) == []


async def test_partner_cannot_edit_a_check_in(ben, check_in_id):
    assert_error(await ben.patch_record("check-ins", check_in_id, mood=5), 403, "not_author")


async def test_partner_cannot_delete_a_check_in(ben, check_in_id):
    assert_error(await ben.delete_record("check-ins", check_in_id), 403, "not_author")


async def test_push_text_does_not_depend_on_the_mood_or_note(ann, ben, push_gateway):
    await ann.create_record("check-ins", mood=1, note="Awful")
    await ann.create_record("check-ins", mood=5, note="Lovely")

    first_push, second_push = push_gateway.list_payloads(ben.id)
    assert (first_push.title, first_push.body) == (second_push.title, second_push.body)


async def test_edit_sends_no_second_push(ann, ben, check_in_id, push_gateway):
    await ann.patch_record("check-ins", check_in_id, mood=4)

    assert len(push_gateway.list_payloads(ben.id)) == 1


async def test_replayed_check_in_sends_one_push(ann, ben, push_gateway):
    options = {"json": {"id": str(uuid4()), "mood": 3}, "headers": {"Idempotency-Key": "key"}}

    for _ in range(2):
        await ann.call_api("POST", f"{ann.couple_path}/check-ins", **options)

    assert len(push_gateway.list_payloads(ben.id)) == 1


async def test_partner_can_read_the_photo(ann, ben):
    await ann.create_record("check-ins", mood=4, photoKey=await ann.upload_photo(JPEG))

    [check_in] = (await ben.get_sync_page())["checkIns"]

    assert (await get_photo(ben, check_in["photoKey"])).status_code == 200
