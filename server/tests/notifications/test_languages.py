"""A push is written in its recipient's language."""

from datetime import timedelta

from tests.support.memories import create_memory
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.notifications.delivery import send_due_pushes


async def test_push_uses_the_recipients_locale(push_gateway, ann, ben):
    await ann.call_api("PATCH", "/me", json={"locale": "de"})
    await ben.call_api("PATCH", "/me", json={"locale": "es"})

    await ann.create_record("check-ins", mood=4)

    assert push_gateway.list_payloads(ben.id)[-1].body == "Ann te contó cómo va su día."


async def test_capsule_is_announced_to_each_partner_in_their_locale(context, ann, ben):
    await ben.call_api("PATCH", "/me", json={"locale": "zh-Hans"})
    opens_at = context.clock.get_now() + timedelta(days=2)
    await create_memory(ann, isCapsule=True, opensAt=opens_at.isoformat())
    context.clock.advance_time(timedelta(days=3))

    await open_due_capsules(context)
    await send_due_pushes(context)

    titles = [context.push_gateway.list_payloads(user.id)[-1].title for user in (ann, ben)]
    assert titles == ["A time capsule is ready", "时间胶囊可以打开了"]
