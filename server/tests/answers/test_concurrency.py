"""Two transactions on two workers overlap, and commit in an order that the test chooses."""

import asyncio

import pytest
from sqlalchemy import select

from tests.support.assertions import assert_error
from tests.support.locks import wait_until_blocked
from tests.support.questions import get_answer_texts, post_answer
from twinleaf.couples.models import Couple


@pytest.fixture
def ben(couple, second_worker):
    return second_worker.route_user(couple[1])


@pytest.fixture
def run_concurrently(context, ann):
    """Queue `requests` on the couple's row lock in the given order, then release the lock."""

    async def run_requests(*requests):
        tasks = []
        async with context.database.sessions.begin() as session:
            # FOR NO KEY UPDATE is the lock that a write holds.
            await session.execute(
                select(Couple).filter_by(id=ann.couple_id).with_for_update(key_share=True)
            )
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_until_blocked(context, len(tasks))
        return await asyncio.gather(*tasks)

    return run_requests


async def test_simultaneous_answers_are_revealed_to_both(ann, ben, question, run_concurrently):
    await run_concurrently(
        ann.answer_question(question, "The ferry"), ben.answer_question(question, "The candle")
    )

    expected_texts = {ann.id: "The ferry", ben.id: "The candle"}
    assert await get_answer_texts(ann) == await get_answer_texts(ben) == expected_texts


async def test_edit_that_commits_first_is_revealed_to_both(
    ann, ben, question, ann_answer_id, run_concurrently
):
    await run_concurrently(
        ann.patch_record("answers", ann_answer_id, text="Edited"),
        ben.answer_question(question, "The candle"),
    )

    expected_texts = {ann.id: "Edited", ben.id: "The candle"}
    assert await get_answer_texts(ann) == await get_answer_texts(ben) == expected_texts


async def test_edit_that_commits_second_is_refused(
    ann, ben, question, ann_answer_id, run_concurrently
):
    _, edit_response = await run_concurrently(
        ben.answer_question(question, "The candle"),
        ann.patch_record("answers", ann_answer_id, text="Edited"),
    )

    assert_error(edit_response, 409, "answer_locked")
    expected_texts = {ann.id: "The ferry", ben.id: "The candle"}
    assert await get_answer_texts(ann) == await get_answer_texts(ben) == expected_texts


async def test_withdrawal_that_commits_first_reveals_nothing(
    ann, ben, question, ann_answer_id, run_concurrently
):
    await run_concurrently(
        ann.delete_record("answers", ann_answer_id), ben.answer_question(question, "The candle")
    )

    assert await get_answer_texts(ann) == {ben.id: None}
    assert await get_answer_texts(ben) == {ben.id: "The candle"}


async def test_withdrawal_that_commits_second_is_refused(
    ann, ben, question, ann_answer_id, run_concurrently
):
    _, withdrawal_response = await run_concurrently(
        ben.answer_question(question, "The candle"), ann.delete_record("answers", ann_answer_id)
    )

    assert_error(withdrawal_response, 409, "answer_locked")


async def test_simultaneous_answers_by_one_user_store_one_hidden_answer(
    ann, ben, question, second_worker, run_concurrently
):
    _, second_response = await run_concurrently(
        post_answer(ann, question), post_answer(second_worker.route_user(ann), question)
    )

    assert_error(second_response, 409, "already_answered")
    assert await get_answer_texts(ben) == {ann.id: None}


async def test_custom_question_is_not_deleted_under_a_concurrent_answer(ann, ben, run_concurrently):
    question_id = await ann.create_record("custom-questions", text="Where to?")
    question = {"questionId": question_id, "questionDate": "2027-01-08"}

    _, delete_response = await run_concurrently(
        ben.answer_question(question, "The sea"), ann.delete_record("custom-questions", question_id)
    )

    assert_error(delete_response, 409, "question_locked")
