from datetime import timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.questions import get_answer_texts, post_answer


@pytest.fixture
async def question_id(ann):
    return await ann.create_record("custom-questions", text="Where to?")


@pytest.fixture
def question(question_id):
    return {"questionId": question_id, "questionDate": "2027-01-08"}


async def list_field_values(viewer, field_name):
    return [record[field_name] for record in (await viewer.get_sync_page())["customQuestions"]]


async def test_question_reaches_the_partner(ben, question_id):
    assert await list_field_values(ben, "text") == ["Where to?"]


async def test_date_defaults_to_that_of_the_creating_partner(create_paired_users):
    _, ben = await create_paired_users(time_zones=("Pacific/Auckland", "America/Los_Angeles"))

    await ben.create_record("custom-questions", text="Where to?")

    assert await list_field_values(ben, "questionDate") == ["2027-01-09"]


async def test_question_written_offline_keeps_its_date(ann, clock):
    clock.advance_time(timedelta(days=3))

    await ann.create_record("custom-questions", text="Where to?", questionDate="2027-01-09")

    assert await list_field_values(ann, "questionDate") == ["2027-01-09"]


@pytest.mark.parametrize("question_date", ["2027-01-07", "2027-01-10"])
async def test_date_out_of_range_is_refused(ann, question_date):
    response = await ann.post_record("custom-questions", text="When?", questionDate=question_date)

    assert_error(response, 422, "question_unavailable")


@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
async def test_question_has_at_most_200_code_points(ann, length, expected_status):
    response = await ann.post_record("custom-questions", text="😀" * length)

    assert response.status_code == expected_status


async def test_answer_is_hidden_from_the_question_author_until_they_answer(ann, ben, question):
    await ben.answer_question(question, "The sea")

    assert await get_answer_texts(ann) == {ben.id: None}


async def test_answers_written_on_different_days_reveal_each_other(ann, ben, question, clock):
    await ben.answer_question(question, "The sea")
    clock.advance_time(timedelta(days=3))

    await ann.answer_question(question, "The hills")

    assert await get_answer_texts(ann) == {ann.id: "The hills", ben.id: "The sea"}


async def test_answer_must_use_the_date_of_the_question(ben, question, clock):
    clock.advance_time(timedelta(days=1))

    response = await post_answer(ben, {**question, "questionDate": "2027-01-09"})

    assert_error(response, 422, "question_unavailable")


async def test_another_couple_cannot_answer_the_question(question, create_paired_users):
    cam, _ = await create_paired_users(("Cam", "Ida"))

    assert_error(await post_answer(cam, question), 422, "question_unavailable")


async def test_question_cannot_be_reworded(ann, question_id):
    response = await ann.patch_record("custom-questions", question_id, text="Where next?")

    assert response.status_code == 405


async def test_deleted_question_cannot_be_answered(ann, ben, question, question_id):
    await ann.delete_record("custom-questions", question_id)

    assert_error(await post_answer(ben, question), 422, "question_unavailable")


async def test_answered_question_cannot_be_deleted(ann, ben, question, question_id):
    await ben.answer_question(question, "The sea")

    assert_error(await ann.delete_record("custom-questions", question_id), 409, "question_locked")


async def test_withdrawing_the_only_answer_unlocks_the_question(ann, question, question_id):
    await ann.delete_record("answers", await ann.answer_question(question, "The hills"))

    assert (await ann.delete_record("custom-questions", question_id)).status_code == 204


async def test_partner_cannot_delete_the_question(ben, question_id):
    assert_error(await ben.delete_record("custom-questions", question_id), 403, "not_author")
