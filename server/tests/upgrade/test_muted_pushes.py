"""Under the release, Ben muted replies and check-ins."""

from tests.support.memories import create_memory
from twinleaf.notifications.delivery import send_due_pushes


async def test_only_the_kinds_of_unmuted_switches_are_pushed(server):
    ann, ben = server.users["ann"], server.users["ben"]
    await ben.call_api("PUT", "/me/device", json={"pushToken": "token", "platform": "ios"})

    memory_id = await create_memory(ann)
    target = {"targetCollection": "memories", "targetId": memory_id}
    await ann.create_record("comments", **target, text="That day!")
    await ann.create_record("check-ins", mood=3)
    await ann.create_record("gratitudes", text="For the tea")
    await ann.create_record("reflections", promptText="Today", text="Ours", shared=True)
    await send_due_pushes(server.context)

    payloads = server.context.push_gateway.list_payloads(ben.id)
    assert [payload.data["kind"] for payload in payloads] == ["memory"]
