from datetime import timedelta
from uuid import uuid4

import pytest

from dev.populated_couple import FIELDS_BY_COLLECTION
from tests.support.responses import get_comparable_body
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.records import unseen_items

COLLECTIONS = [
    "anniversaries",
    "check-ins",
    "gratitudes",
    "memories",
    "plans",
    "reflections",
    "songs",
    "vision-cards",
    "wish-items",
]
CAPSULE_FIELDS = {"isCapsule": True, "opensAt": "2027-01-10T00:00:00Z"}


async def create_record(author, collection, **fields):
    return await author.create_record(collection, **FIELDS_BY_COLLECTION[collection] | fields)


async def list_unseen_ids(viewer):
    return [item["recordId"] for item in (await viewer.get_sync_page())["unseenItems"]]


async def mark_seen(viewer, collection, record_ids):
    body = {"collection": collection, "recordIds": record_ids}
    await viewer.call_api("POST", f"{viewer.couple_path}/seen", json=body)


@pytest.mark.parametrize("collection", COLLECTIONS)
async def test_new_record_is_unseen_for_the_partner_only(ann, ben, collection):
    record_id = await create_record(ann, collection)

    assert (await list_unseen_ids(ann), await list_unseen_ids(ben)) == ([], [record_id])


async def test_signal_is_unseen_for_its_receiver(ann, ben):
    signal = await ann.call_api("POST", "/signals", json={"kind": "thinking"})

    assert await list_unseen_ids(ben) == [signal["id"]]


async def test_seen_signal_gets_its_seen_time(ann, ben):
    signal = await ann.call_api("POST", "/signals", json={"kind": "thinking"})
    cursor = (await ben.get_sync_page())["cursor"]

    await mark_seen(ben, "signals", [signal["id"]])

    assert (await ben.get_sync_page(cursor))["signals"][0]["seenAt"] is not None


@pytest.mark.parametrize("collection", ["comments", "reactions"])
async def test_item_of_a_response_names_its_target(ann, ben, collection):
    target = {"targetCollection": "check-ins", "targetId": await create_record(ann, "check-ins")}
    await create_record(ben, collection, **target)

    [item] = (await ann.get_sync_page())["unseenItems"]

    assert item.items() >= target.items()


async def test_hidden_records_add_no_item(ann, ben):
    await ann.answer_question(await ann.get_todays_question(), "Hidden")
    await create_record(ann, "reflections", shared=False)
    await create_record(ann, "memories", **CAPSULE_FIELDS)

    assert await list_unseen_ids(ben) == []


async def test_reveal_is_unseen_for_both_under_their_own_answer(couple):
    question = await couple[0].get_todays_question()

    expected_ids = [[await user.answer_question(question, "Yes")] for user in couple]

    assert [await list_unseen_ids(user) for user in couple] == expected_ids


async def test_opened_capsule_is_unseen_for_both(ann, ben, clock, context):
    capsule_id = await create_record(ann, "memories", **CAPSULE_FIELDS)
    clock.advance_time(timedelta(days=3))

    await open_due_capsules(context)

    assert await list_unseen_ids(ann) == await list_unseen_ids(ben) == [capsule_id]


async def test_old_reflection_is_new_from_when_it_is_shared(ann, ben, clock):
    reflection_id = await create_record(ann, "reflections", shared=False)
    clock.advance_time(timedelta(days=3))

    await ann.patch_record("reflections", reflection_id, shared=True)

    page = await ben.get_sync_page()
    assert page["reflections"][0]["sharedAt"].startswith("2027-01-11")
    assert page["unseenItems"][0]["createdAt"].startswith("2027-01-11")


async def test_unsharing_removes_the_items_of_a_reflection_and_its_replies(ann, ben):
    reflection_id = await create_record(ann, "reflections")
    await create_record(ann, "comments", targetCollection="reflections", targetId=reflection_id)

    await ann.patch_record("reflections", reflection_id, shared=False)

    assert await list_unseen_ids(ben) == []


async def test_deleting_a_record_removes_its_item(ann, ben):
    await ann.delete_record("plans", await create_record(ann, "plans"))

    assert await list_unseen_ids(ben) == []


async def test_one_request_marks_only_the_named_records(ann, ben):
    *seen_ids, unseen_id = [await create_record(ann, "songs") for _ in range(3)]

    await mark_seen(ben, "songs", [*seen_ids, str(uuid4())])

    assert await list_unseen_ids(ben) == [unseen_id]


async def test_second_phone_gets_the_tombstone_of_a_seen_item(ann, ben):
    plan_id = await create_record(ann, "plans")
    page = await ben.get_sync_page()

    await mark_seen(ben, "plans", [plan_id])

    expected_tombstone = {"collection": "unseen-items", "id": page["unseenItems"][0]["id"]}
    assert (await ben.get_sync_page(page["cursor"]))["tombstones"] == [expected_tombstone]


async def test_new_phone_gets_nothing_of_a_seen_item(ann, ben):
    await mark_seen(ben, "plans", [await create_record(ann, "plans")])

    page = await ben.get_sync_page()

    assert page["unseenItems"] == page["tombstones"] == []


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_seeing_changes_nothing_for_the_partner(ann, ben, path):
    plan_id = await create_record(ann, "plans")
    expected_body = await get_comparable_body(ann, path)

    await mark_seen(ben, "plans", [plan_id])

    assert await get_comparable_body(ann, path) == expected_body


async def test_oldest_item_is_dropped_past_the_limit(ann, ben, clock, monkeypatch):
    monkeypatch.setattr(unseen_items, "MAX_UNSEEN_ITEMS", 1)
    await create_record(ann, "songs")
    clock.advance_time(timedelta(minutes=1))

    newest_id = await create_record(ann, "songs")

    assert await list_unseen_ids(ben) == [newest_id]
