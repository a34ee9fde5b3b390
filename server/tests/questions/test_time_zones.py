from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest

from tests.support.assertions import assert_error
from tests.support.questions import get_answer_texts, get_question, list_questions, post_answer

AUCKLAND = "Pacific/Auckland"
LOS_ANGELES = "America/Los_Angeles"


def get_interval(question):
    return datetime.fromisoformat(question["startsAt"]), datetime.fromisoformat(question["endsAt"])


async def set_time_zone(user, time_zone):
    await user.call_api("PATCH", "/me", json={"timeZone": time_zone})


@pytest.mark.parametrize(
    ("time_zones", "expected_date"),
    [((AUCKLAND, LOS_ANGELES), "2027-01-09"), ((LOS_ANGELES, AUCKLAND), "2027-01-08")],
)
async def test_both_partners_get_the_question_of_the_creators_date(
    create_paired_users, time_zones, expected_date
):
    creator, invitee = await create_paired_users(time_zones=time_zones)

    question = await creator.get_todays_question()

    assert question["questionDate"] == expected_date
    assert await invitee.get_todays_question() == question


async def test_partners_on_different_local_dates_reveal_each_other(create_paired_users):
    ann, ben = await create_paired_users(time_zones=(AUCKLAND, LOS_ANGELES))

    await ann.answer_question(await ann.get_todays_question(), "Saturday")
    await ben.answer_question(await ben.get_todays_question(), "Friday")

    assert await get_answer_texts(ben) == {ann.id: "Saturday", ben.id: "Friday"}


async def test_date_does_not_change_at_utc_midnight(create_paired_users, clock):
    ann, ben = await create_paired_users(time_zones=("America/New_York", "Europe/Berlin"))

    clock.set_time(datetime(2027, 2, 7, 3, 26, tzinfo=UTC))

    assert (await ann.get_todays_question())["questionDate"] == "2027-02-06"
    assert (await ben.get_todays_question())["questionDate"] == "2027-02-06"


@pytest.mark.parametrize(
    ("time_zone", "question_date", "expected_hours"),
    [
        (LOS_ANGELES, "2027-03-14", 23),
        (LOS_ANGELES, "2027-11-07", 25),
        (AUCKLAND, "2027-04-04", 25),
        (AUCKLAND, "2027-09-26", 23),
        # Havana skips midnight in March and repeats it in November.
        ("America/Havana", "2025-03-09", 23),
        ("America/Havana", "2025-11-02", 25),
    ],
)
async def test_daylight_saving_day_lasts_from_midnight_to_midnight(
    create_paired_users, clock, time_zone, question_date, expected_hours
):
    clock.set_time(datetime.fromisoformat(f"{question_date}T00:00Z") - timedelta(days=3))
    ann, _ = await create_paired_users(time_zones=(time_zone, "UTC"))

    starts_at, ends_at = get_interval(await get_question(ann, question_date))

    assert ends_at - starts_at == timedelta(hours=expected_hours)


async def test_days_are_contiguous_across_daylight_saving(create_paired_users, clock):
    clock.set_time(datetime(2027, 3, 10, 20, tzinfo=UTC))
    ann, _ = await create_paired_users(time_zones=(LOS_ANGELES, "UTC"))

    questions = await list_questions(ann)

    assert len(questions) == 15
    assert all(first["endsAt"] == second["startsAt"] for first, second in pairwise(questions))


async def test_creators_time_zone_change_moves_the_day_boundary(ann, ben):
    await set_time_zone(ann, LOS_ANGELES)

    assert (await ben.get_todays_question())["endsAt"] == "2027-01-09T08:00:00Z"


async def test_invitees_time_zone_change_leaves_the_schedule_unchanged(ben):
    expected_questions = await list_questions(ben)

    await set_time_zone(ben, AUCKLAND)

    assert await list_questions(ben) == expected_questions


async def test_time_zone_change_keeps_the_question_of_a_date(ann):
    expected_id = (await get_question(ann, "2027-01-10"))["questionId"]

    await set_time_zone(ann, AUCKLAND)

    assert (await get_question(ann, "2027-01-10"))["questionId"] == expected_id


async def test_answered_question_stays_answerable_after_a_move_west(ann, ben):
    await set_time_zone(ann, AUCKLAND)
    question = await ann.get_todays_question()
    await ann.answer_question(question, "Saturday")

    await set_time_zone(ann, LOS_ANGELES)

    assert (await post_answer(ben, question)).status_code == 201


async def test_shown_question_stays_answerable_after_a_move_west(ann, ben):
    await set_time_zone(ann, AUCKLAND)
    question = await ann.get_todays_question()

    await set_time_zone(ann, LOS_ANGELES)

    assert (await post_answer(ben, question)).status_code == 201


async def test_invitees_move_west_opens_no_future_question(ann, ben):
    await set_time_zone(ben, AUCKLAND)
    await set_time_zone(ben, LOS_ANGELES)

    response = await post_answer(ben, await get_question(ann, "2027-01-09"))

    assert_error(response, 422, "question_unavailable")


async def test_move_west_on_the_first_day_leaves_a_current_question(create_paired_users, clock):
    ann, _ = await create_paired_users(time_zones=(AUCKLAND, "UTC"))

    await set_time_zone(ann, LOS_ANGELES)

    starts_at, ends_at = get_interval(await ann.get_todays_question())
    assert starts_at <= clock.get_now() < ends_at
