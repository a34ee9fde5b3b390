"""Which notifications become a push: bursts and the hourly limit."""

from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.memories import create_memory
from twinleaf.check_ins import router as check_ins_router
from twinleaf.jobs import delete_expired_rows
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications import service
from twinleaf.notifications.delivery import send_due_pushes
from twinleaf.notifications.messages import Burst, build_check_in_notification

IDLE_TIMEOUT = timedelta(minutes=10)


def list_pushed_kinds(context, user):
    return [payload.data["kind"] for payload in context.push_gateway.list_payloads(user.id)]


async def create_check_ins(context, user, record_count, interval=timedelta()):
    for _ in range(record_count):
        context.clock.advance_time(interval)
        await user.create_record("check-ins", mood=4)


@pytest.fixture
def check_in_bursts(monkeypatch):
    def build_notification(*arguments):
        return replace(build_check_in_notification(*arguments), burst=Burst(IDLE_TIMEOUT))

    monkeypatch.setattr(check_ins_router, "build_check_in_notification", build_notification)


@pytest.fixture
def hourly_limit_of_two(monkeypatch):
    monkeypatch.setattr(service, "MAX_PUSHES_PER_HOUR", 2)


async def test_burst_longer_than_its_idle_timeout_pushes_once(context, ann, ben, check_in_bursts):
    await create_check_ins(context, ann, 5, interval=IDLE_TIMEOUT / 2)

    assert list_pushed_kinds(context, ben) == ["check_in"]


async def test_idle_timeout_ends_a_burst(context, ann, ben, check_in_bursts):
    await create_check_ins(context, ann, 2, interval=IDLE_TIMEOUT)

    assert list_pushed_kinds(context, ben) == ["check_in"] * 2


async def test_each_partner_has_a_separate_burst(context, ann, ben, check_in_bursts):
    await create_check_ins(context, ann, 1)

    await create_check_ins(context, ben, 1)

    assert list_pushed_kinds(context, ann) == ["check_in"]


async def test_withdrawn_and_resent_answer_pushes_once(context, ann, ben):
    question = await ann.get_todays_question()
    await ann.delete_record("answers", await ann.answer_question(question, "First"))
    context.clock.advance_time(timedelta(days=7))
    await delete_expired_rows(context)

    await ann.answer_question(question, "Second")

    assert list_pushed_kinds(context, ben) == ["your_turn"]


async def test_answer_to_another_question_pushes_again(context, ann, ben):
    await ann.answer_question(await ann.get_todays_question(), "First")
    context.clock.advance_time(timedelta(days=1))

    await ann.answer_question(await ann.get_todays_question(), "Second")

    assert list_pushed_kinds(context, ben) == ["your_turn"] * 2


async def test_write_past_the_hourly_limit_sends_no_push(context, ann, ben, hourly_limit_of_two):
    await create_check_ins(context, ann, 3)

    assert list_pushed_kinds(context, ben) == ["check_in"] * 2


async def test_hourly_limit_counts_only_the_last_hour(context, ann, ben, hourly_limit_of_two):
    await create_check_ins(context, ann, 3, interval=timedelta(minutes=30))

    assert list_pushed_kinds(context, ben) == ["check_in"] * 3


async def test_signal_is_pushed_past_the_hourly_limit(context, ann, ben, hourly_limit_of_two):
    await create_check_ins(context, ann, 2)

    await ann.call_api("POST", "/signals", json={"kind": "thinking"})

    assert list_pushed_kinds(context, ben)[-1] == "signal"


async def test_hourly_limit_covers_capsules_that_open_together(context, ann, hourly_limit_of_two):
    for _ in range(3):
        await create_memory(ann, isCapsule=True, opensAt="2027-01-09T09:00Z")
    context.clock.advance_time(timedelta(days=1))

    await open_due_capsules(context)
    await send_due_pushes(context)

    assert list_pushed_kinds(context, ann) == ["capsule"] * 2
