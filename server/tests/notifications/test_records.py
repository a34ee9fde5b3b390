"""Which memories, gratitudes, reflections and replies cause a push."""

from datetime import timedelta

import pytest

from tests.support.memories import create_memory
from tests.support.pushes import list_pushes
from twinleaf.notifications.delivery import send_due_pushes


async def update_reflection(context, author, reflection_id, **fields):
    await author.call_api("PATCH", f"{author.couple_path}/reflections/{reflection_id}", json=fields)
    await send_due_pushes(context)


async def reply_to_memory(author, memory_id):
    target = {"targetCollection": "memories", "targetId": memory_id}
    await author.create_record("comments", **target, text="That day!")


async def test_slow_import_is_one_push(context, ann, ben):
    for _ in range(20):
        await create_memory(ann)
        context.clock.advance_time(timedelta(minutes=15))

    assert len(list_pushes(context, ben, "memory")) == 1


async def test_memory_after_a_burst_is_pushed(context, ann, ben):
    await create_memory(ann)
    context.clock.advance_time(timedelta(minutes=61))

    await create_memory(ann)

    assert len(list_pushes(context, ben, "memory")) == 2


async def test_several_gratitudes_are_one_push(context, ann, ben):
    for text in ("For the tea", "For the lift"):
        await ann.create_record("gratitudes", text=text)

    assert len(list_pushes(context, ben, "gratitude")) == 1


async def test_sealing_a_capsule_sends_no_push(context, ann):
    await create_memory(ann, isCapsule=True, opensAt="2027-01-09T09:00Z")

    assert context.push_gateway.sent_pushes == []


async def test_private_reflection_sends_no_push(context, ann):
    reflection_id = await ann.create_record(
        "reflections", promptText="Today", text="Mine", shared=False
    )

    await update_reflection(context, ann, reflection_id, text="Still mine")

    assert context.push_gateway.sent_pushes == []


async def test_sharing_a_reflection_later_is_pushed(context, ann, ben):
    reflection_id = await ann.create_record(
        "reflections", promptText="Today", text="Mine", shared=False
    )

    await update_reflection(context, ann, reflection_id, shared=True)

    [push] = list_pushes(context, ben, "reflection")
    assert push.data["reflectionId"] == reflection_id


@pytest.mark.parametrize("fields", [{"text": "Reworded"}, {"shared": True}, {"shared": False}])
async def test_change_of_a_shared_reflection_sends_no_push(context, ann, ben, fields):
    reflection_id = await ann.create_record(
        "reflections", promptText="Today", text="Ours", shared=True
    )
    context.clock.advance_time(timedelta(hours=1))

    await update_reflection(context, ann, reflection_id, **fields)

    assert len(list_pushes(context, ben, "reflection")) == 1


async def test_consecutive_replies_are_one_push(context, ann, ben):
    memory_id = await create_memory(ben)

    for _ in range(3):
        await reply_to_memory(ann, memory_id)

    assert len(list_pushes(context, ben, "reply")) == 1


async def test_replies_to_different_records_are_each_pushed(context, ann, ben):
    for _ in range(2):
        await reply_to_memory(ann, await create_memory(ben))

    assert len(list_pushes(context, ben, "reply")) == 2


async def test_reply_after_the_recipient_wrote_back_is_pushed(context, ann, ben):
    memory_id = await create_memory(ben)

    for author in (ann, ben, ann):
        await reply_to_memory(author, memory_id)

    assert len(list_pushes(context, ben, "reply")) == 2
