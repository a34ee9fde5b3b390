"""Comments and reactions follow their target. tests/answers covers those on answers."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.populated_couple import FIELDS_BY_COLLECTION, unpair_user
from tests.support.assertions import assert_error
from twinleaf.registry import RECORD_TYPES

DELETABLE_TARGETS = ["check-ins", "gratitudes", "memories", "reflections"]
CAPSULE_FIELDS = {"isCapsule": True, "opensAt": "2027-01-10T00:00:00Z"}


@pytest.fixture(params=["comments", "reactions"])
def collection(request):
    return request.param


@pytest.fixture
def post_response(ann, ben, collection):
    """Ben responds to a new record of Ann's. Return that record's id and the HTTP response."""

    async def post_to_new_target(target_collection, **target_fields):
        fields = FIELDS_BY_COLLECTION[target_collection] | target_fields
        target_id = await ann.create_record(target_collection, **fields)
        target = {"targetCollection": target_collection, "targetId": target_id}
        return target_id, await ben.post_record(
            collection, **target, **FIELDS_BY_COLLECTION[collection]
        )

    return post_to_new_target


@pytest.fixture
async def unshared_ids(ann, post_response):
    """The ids of a reflection that Ann has unshared, and of Ben's response to it."""
    reflection_id, response = await post_response("reflections")
    await ann.patch_record("reflections", reflection_id, shared=False)
    return reflection_id, response.json()["id"]


async def list_target_ids(viewer, collection, since=None):
    return [record["targetId"] for record in (await viewer.get_sync_page(since))[collection]]


@pytest.mark.parametrize("target_collection", DELETABLE_TARGETS)
async def test_response_reaches_the_partner(ann, collection, post_response, target_collection):
    target_id, _ = await post_response(target_collection)

    assert await list_target_ids(ann, collection) == [target_id]


@pytest.mark.parametrize("target_collection", DELETABLE_TARGETS)
async def test_response_is_deleted_with_its_target(
    ann, ben, collection, post_response, target_collection
):
    target_id, response = await post_response(target_collection)

    await ann.delete_record(target_collection, target_id)

    page = await ben.get_sync_page()
    assert page[collection] == []
    assert {"collection": collection, **response.json()} in page["tombstones"]


async def test_private_reflection_is_not_found(post_response):
    _, response = await post_response("reflections", shared=False)

    assert_error(response, 404, "not_found")


async def test_sealed_capsule_is_refused(post_response):
    _, response = await post_response("memories", **CAPSULE_FIELDS)

    assert_error(response, 409, "capsule_sealed")


async def test_opened_capsule_is_accepted(ben, collection, post_response, clock):
    capsule_id, _ = await post_response("memories", **CAPSULE_FIELDS)
    clock.advance_time(timedelta(days=3))

    response = await ben.post_record(
        collection,
        targetCollection="memories",
        targetId=capsule_id,
        **FIELDS_BY_COLLECTION[collection],
    )

    assert response.status_code == 201


async def test_unsharing_hides_the_response_from_the_partner(ben, collection, unshared_ids):
    page = await ben.get_sync_page()

    assert page[collection] == (await ben.call_api("GET", "/export"))[collection] == []
    assert {"collection": collection, "id": unshared_ids[1]} in page["tombstones"]


async def test_reflections_author_keeps_the_response(ann, collection, unshared_ids):
    reflection_id, _ = unshared_ids

    assert await list_target_ids(ann, collection) == [reflection_id]


async def test_sharing_again_restores_the_response(ann, ben, collection, unshared_ids):
    reflection_id, _ = unshared_ids
    cursor = (await ben.get_sync_page())["cursor"]

    await ann.patch_record("reflections", reflection_id, shared=True)

    assert await list_target_ids(ben, collection, cursor) == [reflection_id]


async def test_hidden_response_cannot_be_edited(ben, collection, unshared_ids):
    _, response_id = unshared_ids

    response = await ben.patch_record(collection, response_id, **FIELDS_BY_COLLECTION[collection])

    assert_error(response, 404, "not_found")


async def test_deleting_a_hidden_response_does_not_disclose_it(ben, collection, unshared_ids):
    _, response_id = unshared_ids
    expected_page = await ben.get_sync_page()

    assert_error(await ben.delete_record(collection, response_id), 404, "not_found")
    assert await ben.get_sync_page() == expected_page


async def test_response_deleted_while_hidden_does_not_return(ann, ben, collection, unshared_ids):
    reflection_id, response_id = unshared_ids
    await ben.delete_record(collection, response_id)

    await ann.patch_record("reflections", reflection_id, shared=True)

    assert await list_target_ids(ann, collection) == []


async def test_deleting_an_unshared_reflection_changes_nothing_for_the_partner(
    ann, ben, unshared_ids
):
    reflection_id, _ = unshared_ids
    expected_page = await ben.get_sync_page()

    assert (await ann.delete_record("reflections", reflection_id)).status_code == 204
    assert await ben.get_sync_page() == expected_page


async def test_response_is_deleted_with_the_account_of_the_targets_author(
    ann, collection, post_response, context
):
    await post_response("gratitudes")
    await unpair_user(ann)

    await ann.call_api("DELETE", "/me")

    async with context.database.sessions() as session:
        assert await session.scalar(select(RECORD_TYPES[collection].model)) is None
