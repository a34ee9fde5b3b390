from datetime import UTC, date, datetime, time, timedelta

import pytest

from dev.api_client import sign_in_user
from tests.support.assertions import assert_error
from tests.support.questions import get_question, get_synced_answer, list_questions
from twinleaf.questions.bank import read_bank_file, store_bank
from twinleaf.questions.content import BankEntry

PAIRING_DATE = date(2027, 1, 8)
BANK = read_bank_file()
WRAP_DATE = PAIRING_DATE + timedelta(days=len(BANK))
# More entries than cached days, so the last one is scheduled whatever the size of the bank.
EXTENDED_BANK = BANK + [
    BankEntry(key=f"new-{index}", category="playful", text=f"New {index}?") for index in range(30)
]


@pytest.fixture
def advance_to_date(couple, clock, client, mailer):
    """Set the clock, and sign both partners in again because their sessions can expire."""

    async def set_date(new_date):
        clock.set_time(datetime.combine(new_date, time(12), UTC))
        for user in couple:
            user.token = (await sign_in_user(client, mailer, user.email)).token

    return set_date


async def load_bank(context, entries):
    async with context.database.sessions.begin() as session:
        await store_bank(session, entries, context.clock.get_now().date())


def get_date_range(questions):
    return questions[0]["questionDate"], questions[-1]["questionDate"]


async def test_default_range_is_today_to_14_days_ahead(ann, clock):
    clock.advance_time(timedelta(days=2))

    questions = await ann.call_api("GET", "/daily-questions")

    assert get_date_range(questions) == ("2027-01-10", "2027-01-24")


async def test_range_is_clamped_to_the_pairing_date_and_the_horizon(ann, clock):
    clock.advance_time(timedelta(days=2))

    questions = await list_questions(ann, "2020-01-01", "2040-01-01")

    assert get_date_range(questions) == ("2027-01-08", "2027-01-24")


async def test_reversed_range_is_empty(ann):
    assert await list_questions(ann, "2027-01-12", "2027-01-10") == []


async def test_unpaired_user_has_no_schedule(create_user):
    user = await create_user("Eve")

    assert_error(await user.send_request("GET", "/daily-questions"), 403, "not_paired")


async def test_schedule_follows_the_bank_and_then_wraps(ann, advance_to_date):
    await advance_to_date(WRAP_DATE)

    questions = await list_questions(ann, to_date=WRAP_DATE)

    expected_texts = [entry.text for entry in [*BANK, BANK[0]]]
    assert [question["text"] for question in questions] == expected_texts


async def test_repeated_question_starts_hidden_again(ann, ben, advance_to_date):
    first_round = await ann.get_todays_question()
    await ann.answer_question(first_round, "The ferry")
    await ben.answer_question(first_round, "The candle")
    await advance_to_date(WRAP_DATE)
    second_round = await ann.get_todays_question()

    answer_id = await ann.answer_question(second_round, "The kite")

    assert second_round["questionId"] == first_round["questionId"]
    assert (await get_synced_answer(ben, answer_id))["text"] is None


async def test_answer_to_a_repeat_does_not_reveal_the_first_round(ann, ben, advance_to_date):
    answer_id = await ann.answer_question(await ann.get_todays_question(), "The ferry")
    await advance_to_date(WRAP_DATE)

    await ben.answer_question(await ben.get_todays_question(), "The candle")

    assert (await get_synced_answer(ben, answer_id))["text"] is None


@pytest.mark.parametrize("time_zone", ["UTC", "Pacific/Kiritimati"])
async def test_appending_questions_changes_no_past_or_cached_date(
    ann, context, advance_to_date, time_zone
):
    await advance_to_date(WRAP_DATE)
    await ann.call_api("PATCH", "/me", json={"timeZone": time_zone})
    expected_questions = await list_questions(ann)

    await load_bank(context, EXTENDED_BANK)

    assert await list_questions(ann) == expected_questions


async def test_added_questions_are_scheduled_before_the_bank_wraps(ann, context, advance_to_date):
    await load_bank(context, EXTENDED_BANK)
    last_date = PAIRING_DATE + timedelta(days=len(EXTENDED_BANK) - 1)

    await advance_to_date(last_date)

    assert (await get_question(ann, last_date))["text"] == EXTENDED_BANK[-1].text


async def test_loading_the_same_bank_again_adds_nothing(ann, context, advance_to_date):
    await load_bank(context, EXTENDED_BANK)
    await load_bank(context, EXTENDED_BANK)

    await advance_to_date(PAIRING_DATE + timedelta(days=len(EXTENDED_BANK)))

    assert (await ann.get_todays_question())["text"] == BANK[0].text


@pytest.mark.parametrize(
    "entries",
    [BANK[::-1], BANK[1:], [EXTENDED_BANK[-1], *BANK]],
    ids=["reordered", "removed", "inserted"],
)
async def test_row_order_of_the_bank_file_changes_no_stored_question(ann, context, entries):
    expected_questions = await list_questions(ann)

    await load_bank(context, entries)

    assert await list_questions(ann) == expected_questions
