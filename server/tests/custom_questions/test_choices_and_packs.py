from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.questions import ask_question


@pytest.fixture
async def pack_question(ann):
    packs = await ann.call_api("GET", "/question-packs")
    return next(pack for pack in packs if pack["id"] == "this-or-that")["questions"][0]


@pytest.mark.parametrize("choices", [["A"], list("ABCDE"), ["A", " "], ["Sea", " sea"]])
async def test_invalid_choices_are_refused(ann, choices):
    response = await ann.post_record("custom-questions", text="Which?", choices=choices)

    assert_error(response, 422, "invalid_request")


async def test_pack_question_syncs_with_its_id_and_choices(ann, ben, pack_question):
    await ask_question(ann, packQuestionId=pack_question["id"])

    [question] = (await ben.get_sync_page())["customQuestions"]

    assert question["packQuestionId"] == pack_question["id"]
    assert question["choices"] == ["By the sea", "In the mountains"]


async def test_pack_question_keeps_its_number_of_choices(ann, pack_question):
    response = await ann.post_record(
        "custom-questions", text="Which?", choices=list("ABC"), packQuestionId=pack_question["id"]
    )

    assert_error(response, 422, "invalid_request")


async def test_unknown_pack_question_is_refused(ann):
    response = await ann.post_record("custom-questions", text="Which?", packQuestionId=str(uuid4()))

    assert_error(response, 422, "invalid_request")
