from datetime import date

import pytest

from dev.api_client import pair_users


@pytest.mark.parametrize(
    ("notify_on_join", "expected_kinds"), [(True, ["partner_joined"]), (False, [])]
)
async def test_inviter_gets_the_push_only_on_request(
    create_user, push_gateway, notify_on_join, expected_kinds
):
    inviter = await create_user("Fay")
    await inviter.call_api("POST", "/pair/invite")
    await inviter.call_api("PATCH", "/pair/invite", json={"notifyOnJoin": notify_on_join})

    await pair_users(inviter, await create_user("Gus"), date(2026, 1, 1))

    assert [
        payload.data["kind"] for payload in push_gateway.list_payloads(inviter.id)
    ] == expected_kinds


async def test_first_invite_requests_no_push(create_user):
    inviter = await create_user("Fay")

    assert (await inviter.call_api("POST", "/pair/invite"))["notifyOnJoin"] is False
