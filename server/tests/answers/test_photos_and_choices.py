import pytest

from tests.support.assertions import assert_error
from tests.support.photos import JPEG, get_photo
from tests.support.questions import ask_question, get_synced_answer, post_answer


@pytest.mark.parametrize("text", [None, " "])
async def test_photo_needs_no_text(ann, question, text):
    answer_id = await ann.answer_question(question, text, photoKey=await ann.upload_photo(JPEG))

    assert (await get_synced_answer(ann, answer_id))["text"] is None


async def test_first_choice_needs_no_text(ann):
    question = await ask_question(ann, choices=["Sea", "Mountains"])

    answer_id = await ann.answer_question(question, None, choiceIndex=0)

    assert (await get_synced_answer(ann, answer_id))["choiceIndex"] == 0


@pytest.mark.parametrize(("choices", "choice_index"), [(None, 0), (["Sea", "Mountains"], 2)])
async def test_choice_that_the_question_lacks_is_refused(ann, choices, choice_index):
    question = await ask_question(ann, choices=choices)

    assert_error(await post_answer(ann, question, choiceIndex=choice_index), 422, "invalid_request")


async def test_edit_cannot_leave_an_answer_empty(ann, ann_answer_id):
    assert_error(
        await ann.patch_record("answers", ann_answer_id, text=None), 422, "invalid_request"
    )


async def test_withdrawing_deletes_the_photo(ann, question):
    key = await ann.upload_photo(JPEG)

    await ann.delete_record("answers", await ann.answer_question(question, None, photoKey=key))

    assert_error(await get_photo(ann, key), 404, "not_found")
