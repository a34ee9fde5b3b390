"""Each `trigger_*` function causes one push to `recipient`, and returns the ids it must carry."""

from datetime import timedelta
from typing import get_args
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel

from tests.support.assertions import assert_error
from tests.support.pushes import list_pushes
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications.delivery import send_due_pushes
from twinleaf.notifications.messages import NotificationKind

# `partner_joined` has no switch, because its recipient requests it. tests/pairing covers it.
KINDS = [kind for kind in get_args(NotificationKind) if kind != "partner_joined"]
SETTINGS_BY_KIND = {kind: to_camel(kind) for kind in KINDS} | {
    "gratitude": "checkIn",
    "reflection": "checkIn",
    "memory": "capsule",
}
ALL_ENABLED = dict.fromkeys(SETTINGS_BY_KIND.values(), True)
SETTINGS_PATH = "/me/notification-settings"
MARKER = "written-content-marker"


def get_question_reference(question):
    return {key: question[key] for key in ("questionId", "questionDate")}


async def trigger_your_turn(context, sender, recipient):
    question = await sender.get_todays_question()
    await sender.answer_question(question, MARKER)
    return get_question_reference(question)


async def trigger_reveal(context, sender, recipient):
    question = await sender.get_todays_question()
    await recipient.answer_question(question, MARKER)
    await sender.answer_question(question, MARKER)
    return get_question_reference(question)


async def trigger_reply(context, sender, recipient):
    reference = await trigger_reveal(context, sender, recipient)
    answer_id = (await sender.get_sync_page())["answers"][0]["id"]
    target = {"targetCollection": "answers", "targetId": answer_id}
    comment_id = await sender.create_record("comments", **target, text=MARKER)
    return {**reference, **target, "commentId": comment_id}


async def trigger_custom_question(context, sender, recipient):
    question_id = await sender.create_record("custom-questions", text=MARKER)
    return {"questionId": question_id, "questionDate": "2027-01-08"}


async def trigger_reminder(context, sender, recipient):
    question = await sender.get_todays_question()
    answer_id = await sender.answer_question(question, MARKER)
    await sender.call_api("POST", f"{sender.couple_path}/answers/{answer_id}/reminder")
    return get_question_reference(question)


async def trigger_signal(context, sender, recipient):
    signal = await sender.call_api("POST", "/signals", json={"kind": "thinking"})
    return {"signalId": signal["id"]}


async def trigger_check_in(context, sender, recipient):
    return {"checkInId": await sender.create_record("check-ins", mood=2, note=MARKER)}


async def trigger_memory(context, sender, recipient):
    texts = {"title": MARKER, "note": MARKER, "placeName": MARKER}
    return {"memoryId": await sender.create_record("memories", **texts, happenedOn="2027-01-08")}


async def trigger_gratitude(context, sender, recipient):
    return {"gratitudeId": await sender.create_record("gratitudes", text=MARKER)}


async def trigger_reflection(context, sender, recipient):
    return {
        "reflectionId": await sender.create_record(
            "reflections", promptText="Today", text=MARKER, shared=True
        )
    }


async def seal_capsule(author):
    texts = {"title": MARKER, "note": MARKER, "placeName": MARKER}
    return await author.create_record(
        "memories", **texts, happenedOn="2027-01-08", isCapsule=True, opensAt="2027-01-09T09:00Z"
    )


async def trigger_capsule(context, sender, recipient):
    memory_id = await seal_capsule(sender)
    context.clock.advance_time(timedelta(days=1))
    await open_due_capsules(context)
    await send_due_pushes(context)
    return {"memoryId": memory_id}


TRIGGERS_BY_KIND = {
    "your_turn": trigger_your_turn,
    "reveal": trigger_reveal,
    "reply": trigger_reply,
    "custom_question": trigger_custom_question,
    "reminder": trigger_reminder,
    "signal": trigger_signal,
    "check_in": trigger_check_in,
    "capsule": trigger_capsule,
    "memory": trigger_memory,
    "gratitude": trigger_gratitude,
    "reflection": trigger_reflection,
}


@pytest.mark.parametrize("kind", KINDS)
async def test_push_carries_the_ids_of_its_screen(context, ann, ben, kind):
    expected_ids = await TRIGGERS_BY_KIND[kind](context, ann, ben)

    [push] = list_pushes(context, ben, kind)
    assert push.data == {"kind": kind, "coupleId": ann.couple_id, **expected_ids}


@pytest.mark.parametrize("kind", KINDS)
async def test_push_holds_no_written_content(context, ann, ben, kind):
    await TRIGGERS_BY_KIND[kind](context, ann, ben)

    [push] = list_pushes(context, ben, kind)
    assert MARKER not in repr(push)


@pytest.mark.parametrize("kind", KINDS)
async def test_sender_gets_a_push_only_for_a_capsule(context, ann, ben, kind):
    await TRIGGERS_BY_KIND[kind](context, ann, ben)

    assert len(list_pushes(context, ann, kind)) == (1 if kind == "capsule" else 0)


@pytest.mark.parametrize("kind", KINDS)
async def test_switch_stops_its_kind(context, ann, ben, kind):
    await ben.call_api("PUT", SETTINGS_PATH, json={**ALL_ENABLED, SETTINGS_BY_KIND[kind]: False})

    await TRIGGERS_BY_KIND[kind](context, ann, ben)

    assert list_pushes(context, ben, kind) == []


@pytest.mark.parametrize("kind", KINDS)
async def test_other_switches_do_not_stop_a_kind(context, ann, ben, kind):
    all_disabled = dict.fromkeys(ALL_ENABLED, False)
    await ann.call_api("PUT", SETTINGS_PATH, json=all_disabled)
    await ben.call_api("PUT", SETTINGS_PATH, json={**all_disabled, SETTINGS_BY_KIND[kind]: True})

    await TRIGGERS_BY_KIND[kind](context, ann, ben)

    assert len(list_pushes(context, ben, kind)) == 1


async def test_every_kind_has_a_switch_that_starts_on(ann):
    assert await ann.call_api("GET", SETTINGS_PATH) == ALL_ENABLED


async def test_saved_switches_are_returned(ann):
    expected_settings = {**ALL_ENABLED, "yourTurn": False, "checkIn": False}

    await ann.call_api("PUT", SETTINGS_PATH, json=expected_settings)

    assert await ann.call_api("GET", SETTINGS_PATH) == expected_settings


async def test_incomplete_settings_are_refused(ann):
    response = await ann.send_request("PUT", SETTINGS_PATH, json={"signal": False})

    assert_error(response, 422, "invalid_request")


async def test_sender_name_is_inserted_as_typed(context, ann, ben):
    await ann.call_api("PATCH", "/me", json={"displayName": "{name} 100% 😀"})

    await trigger_signal(context, ann, ben)

    [push] = list_pushes(context, ben, "signal")
    assert push.body == "{name} 100% 😀 is thinking of you."


async def test_refused_write_sends_no_push(context, ann, ben):
    question_id = await ann.create_record("custom-questions", text="First?")

    response = await ann.post_record("custom-questions", id=question_id, text="Second?")

    assert (response.status_code, len(list_pushes(context, ben, "custom_question"))) == (409, 1)


async def test_replayed_write_sends_no_second_push(context, ann, ben):
    options = {"json": {"id": str(uuid4()), "mood": 3}, "headers": {"Idempotency-Key": "key"}}

    for _ in range(2):
        await ann.call_api("POST", f"{ann.couple_path}/check-ins", **options)

    assert len(list_pushes(context, ben, "check_in")) == 1


async def test_dissolved_couple_gets_no_push_for_a_due_capsule(context, ann):
    await seal_capsule(ann)
    await ann.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})
    context.clock.advance_time(timedelta(days=1))

    await open_due_capsules(context)
    await send_due_pushes(context)

    assert context.push_gateway.sent_pushes == []
