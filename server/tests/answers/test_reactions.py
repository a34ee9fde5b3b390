import pytest

from tests.support.assertions import assert_error


@pytest.fixture
async def reaction_id(ann, ben_answer_id):
    return await ann.create_record(
        "reactions", targetCollection="answers", targetId=ben_answer_id, kind="love"
    )


async def list_reaction_kinds(viewer):
    return [reaction["kind"] for reaction in (await viewer.get_sync_page())["reactions"]]


async def test_reaction_reaches_the_partner(ben, reaction_id):
    assert await list_reaction_kinds(ben) == ["love"]


async def test_reaction_is_refused_before_the_reveal(ben, ann_answer_id):
    response = await ben.post_record(
        "reactions", targetCollection="answers", targetId=ann_answer_id, kind="love"
    )

    assert_error(response, 409, "not_revealed")


async def test_reaction_to_the_callers_own_answer_is_refused(ben, ben_answer_id):
    response = await ben.post_record(
        "reactions", targetCollection="answers", targetId=ben_answer_id, kind="love"
    )

    assert_error(response, 422, "invalid_request")


async def test_unknown_kind_is_refused(ann, ben_answer_id):
    response = await ann.post_record(
        "reactions", targetCollection="answers", targetId=ben_answer_id, kind="angry"
    )

    assert_error(response, 422, "invalid_request")


async def test_new_reaction_replaces_the_earlier_one(ann, ben, ben_answer_id, reaction_id):
    await ann.create_record(
        "reactions", targetCollection="answers", targetId=ben_answer_id, kind="wow"
    )

    assert await list_reaction_kinds(ben) == ["wow"]


async def test_reaction_can_be_changed(ann, ben, reaction_id):
    await ann.patch_record("reactions", reaction_id, kind="laugh")

    assert await list_reaction_kinds(ben) == ["laugh"]


async def test_reaction_can_be_removed(ann, ben, reaction_id):
    await ann.delete_record("reactions", reaction_id)

    assert await list_reaction_kinds(ben) == []


async def test_partner_cannot_remove_a_reaction(ben, reaction_id):
    assert_error(await ben.delete_record("reactions", reaction_id), 403, "not_author")
