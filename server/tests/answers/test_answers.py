import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.questions import get_answer_texts, get_question, get_synced_answer, post_answer


async def test_author_reads_their_own_hidden_answer(ann, ann_answer_id):
    assert await get_answer_texts(ann) == {ann.id: "The ferry"}


async def test_partner_syncs_a_hidden_answer_without_its_text(ann, ben, ann_answer_id):
    assert await get_answer_texts(ben) == {ann.id: None}


async def test_second_answer_resends_both_texts(ann, ben, question, ann_answer_id):
    cursor = (await ben.get_sync_page())["cursor"]

    await ben.answer_question(question, "The candle")

    assert await get_answer_texts(ben, cursor) == {ann.id: "The ferry", ben.id: "The candle"}


async def test_old_answer_stays_hidden(ann, ben, clock, ann_answer_id):
    clock.advance_time(timedelta(days=80))

    assert await get_answer_texts(ben) == {ann.id: None}


async def test_answer_to_another_question_reveals_nothing(ben, clock, ann_answer_id):
    clock.advance_time(timedelta(days=1))

    await ben.answer_question(await ben.get_todays_question(), "The candle")

    assert (await get_synced_answer(ben, ann_answer_id))["text"] is None


async def test_answer_of_another_couple_reveals_nothing(
    ann, ben, question, ann_answer_id, create_paired_users
):
    cam, _ = await create_paired_users(("Cam", "Ida"))

    await cam.answer_question(question, "The kite")

    assert await get_answer_texts(ben) == {ann.id: None}


async def test_reveal_shows_the_edited_text(ann, ben, question, ann_answer_id):
    await ann.patch_record("answers", ann_answer_id, text="The last ferry")

    await ben.answer_question(question, "The candle")

    assert (await get_answer_texts(ben))[ann.id] == "The last ferry"


async def test_withdrawn_answer_is_not_revealed(ann, ben, question, ann_answer_id):
    await ann.delete_record("answers", ann_answer_id)

    await ben.answer_question(question, "The candle")

    assert await get_answer_texts(ben) == {ben.id: "The candle"}
    assert await get_answer_texts(ann) == {ben.id: None}


async def test_question_can_be_answered_again_after_a_withdrawal(ann, question, ann_answer_id):
    await ann.delete_record("answers", ann_answer_id)

    await ann.answer_question(question, "The kite")

    assert await get_answer_texts(ann) == {ann.id: "The kite"}


async def test_neither_revealed_answer_can_be_edited(ann, ben, ann_answer_id, ben_answer_id):
    assert_error(await ann.patch_record("answers", ann_answer_id, text="New"), 409, "answer_locked")
    assert_error(await ben.patch_record("answers", ben_answer_id, text="New"), 409, "answer_locked")


async def test_neither_revealed_answer_can_be_withdrawn(ann, ben, ann_answer_id, ben_answer_id):
    assert_error(await ann.delete_record("answers", ann_answer_id), 409, "answer_locked")
    assert_error(await ben.delete_record("answers", ben_answer_id), 409, "answer_locked")


async def test_partner_cannot_edit_an_answer(ben, ann_answer_id):
    assert_error(await ben.patch_record("answers", ann_answer_id, text="New"), 403, "not_author")


async def test_partner_cannot_withdraw_an_answer(ben, ann_answer_id):
    assert_error(await ben.delete_record("answers", ann_answer_id), 403, "not_author")


async def test_second_answer_by_the_same_user_is_refused(ann, question, ann_answer_id):
    assert_error(await post_answer(ann, question), 409, "already_answered")


async def test_missed_day_can_be_answered(ann, question, clock):
    clock.advance_time(timedelta(days=40))

    assert (await post_answer(ann, question)).status_code == 201


async def test_future_day_cannot_be_answered(ann):
    response = await post_answer(ann, await get_question(ann, "2027-01-09"))

    assert_error(response, 422, "question_unavailable")


async def test_day_before_pairing_cannot_be_answered(ann, question):
    response = await post_answer(ann, {**question, "questionDate": "2027-01-07"})

    assert_error(response, 422, "question_unavailable")


async def test_question_id_must_match_the_date(ann):
    next_question = await get_question(ann, "2027-01-09")

    response = await post_answer(ann, {**next_question, "questionDate": "2027-01-08"})

    assert_error(response, 422, "question_unavailable")


async def test_answer_synced_after_midnight_belongs_to_the_question_shown(ann, question, clock):
    clock.set_time(datetime(2027, 1, 9, 0, 5, tzinfo=UTC))

    answer_id = await ann.answer_question(question, "Late", createdAt="2027-01-08T23:59:00Z")

    answer = await get_synced_answer(ann, answer_id)
    assert answer["questionId"] == question["questionId"]
    assert answer["questionDate"] == answer["answeredOn"] == "2027-01-08"


@pytest.mark.parametrize(
    "text",
    ["😀" * 1000, "<b>'; -- %", "أحبك", "👩‍❤️‍👩", "Two\nlines"],
    ids=["limit", "markup", "arabic", "joined emoji", "newline"],
)
async def test_text_is_stored_as_typed(ann, question, text):
    await ann.answer_question(question, text)

    assert await get_answer_texts(ann) == {ann.id: text}


@pytest.mark.parametrize(
    "text",
    ["😀" * 1001, " \n", "a\x00b", "a\ud800b"],
    ids=["too long", "blank", "U+0000", "lone surrogate"],
)
async def test_invalid_text_is_refused(ann, question, text):
    # json.dumps escapes a lone surrogate, which httpx's own encoder rejects.
    response = await ann.send_request(
        "POST",
        f"{ann.couple_path}/answers",
        content=json.dumps({**question, "id": str(uuid4()), "text": text}),
        headers={"Content-Type": "application/json"},
    )

    assert_error(response, 422, "invalid_request")
