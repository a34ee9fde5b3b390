from uuid import uuid4

import pytest

from tests.support.assertions import assert_error


@pytest.fixture
async def comment_id(ann, ben_answer_id):
    return await ann.create_record(
        "comments", targetCollection="answers", targetId=ben_answer_id, text="We kept it"
    )


async def list_comment_texts(viewer):
    return [comment["text"] for comment in (await viewer.get_sync_page())["comments"]]


async def test_comment_reaches_the_partner(ben, comment_id):
    assert await list_comment_texts(ben) == ["We kept it"]


@pytest.mark.parametrize("member_index", [0, 1], ids=["author", "partner"])
async def test_comment_is_refused_before_the_reveal(couple, member_index, ann_answer_id):
    user = couple[member_index]

    response = await user.post_record(
        "comments", targetCollection="answers", targetId=ann_answer_id, text="Early"
    )

    assert_error(response, 409, "not_revealed")


async def test_comment_on_an_unknown_answer_is_refused(ann):
    response = await ann.post_record(
        "comments", targetCollection="answers", targetId=str(uuid4()), text="Hello"
    )

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize(("length", "expected_status"), [(500, 201), (501, 422)])
async def test_comment_has_at_most_500_code_points(ann, ben_answer_id, length, expected_status):
    response = await ann.post_record(
        "comments", targetCollection="answers", targetId=ben_answer_id, text="😀" * length
    )

    assert response.status_code == expected_status


async def test_comment_can_be_edited(ann, ben, comment_id):
    await ann.patch_record("comments", comment_id, text="We lost it")

    assert await list_comment_texts(ben) == ["We lost it"]


async def test_comment_can_be_deleted(ann, ben, comment_id):
    await ann.delete_record("comments", comment_id)

    assert await list_comment_texts(ben) == []


async def test_partner_cannot_edit_a_comment(ben, comment_id):
    response = await ben.patch_record("comments", comment_id, text="New")

    assert_error(response, 403, "not_author")


async def test_partner_cannot_delete_a_comment(ben, comment_id):
    assert_error(await ben.delete_record("comments", comment_id), 403, "not_author")
