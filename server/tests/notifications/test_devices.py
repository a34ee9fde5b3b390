"""The `ann` and `ben` fixtures have registered the push tokens "Ann" and "Ben"."""

import asyncio
from datetime import timedelta

import pytest

from dev.api_client import sign_in_user
from tests.support.assertions import assert_error
from twinleaf.jobs import delete_expired_rows


async def register_token(user, push_token):
    await user.call_api("PUT", "/me/device", json={"pushToken": push_token, "platform": "ios"})


@pytest.fixture
async def second_session(client, mailer, ben):
    return await sign_in_user(client, mailer, ben.email)


@pytest.fixture
def push_to_ben(ann, ben, push_gateway):
    """Cause a push to Ben, and return the tokens that it addresses."""

    async def list_addressed_tokens():
        await ann.create_record("check-ins", mood=4)
        return sorted(
            endpoint_id.removeprefix("fake:")
            for payload in push_gateway.list_payloads(ben.id)
            for endpoint_id in payload.endpoint_ids
        )

    return list_addressed_tokens


async def test_push_addresses_the_token_of_each_session(second_session, push_to_ben):
    await register_token(second_session, "Tablet")

    assert await push_to_ben() == ["Ben", "Tablet"]


async def test_rotated_token_replaces_the_previous_one(ben, push_to_ben):
    await register_token(ben, "Rotated")

    assert await push_to_ben() == ["Rotated"]


async def test_token_registered_by_another_account_leaves_the_first(create_user, push_to_ben):
    await register_token(await create_user("Cat"), "Ben")

    assert await push_to_ben() == []


async def test_concurrent_registrations_store_a_token_once(ben, second_session, push_to_ben):
    await asyncio.gather(*(register_token(user, "Ben") for user in [ben, second_session] * 3))

    assert await push_to_ben() == ["Ben"]


async def test_logout_removes_only_the_token_of_its_session(ben, second_session, push_to_ben):
    await register_token(second_session, "Tablet")

    await ben.call_api("POST", "/auth/logout")

    assert await push_to_ben() == ["Tablet"]


async def test_late_logout_keeps_a_token_that_a_new_session_took(ben, second_session, push_to_ben):
    await register_token(second_session, "Ben")

    await ben.call_api("POST", "/auth/logout")

    assert await push_to_ben() == ["Ben"]


async def test_expired_session_loses_its_token(context, ann, push_to_ben):
    context.clock.advance_time(timedelta(days=60))
    await ann.call_api("GET", "/me")
    context.clock.advance_time(timedelta(days=31))

    await delete_expired_rows(context)

    assert await push_to_ben() == []


@pytest.mark.parametrize(
    ("push_token", "platform"),
    [("", "ios"), ("a" * 1025, "ios"), ("a\x00b", "ios"), ("token", "web")],
    ids=["empty", "too_long", "control_character", "unknown_platform"],
)
async def test_invalid_registration_is_refused(ben, push_token, platform):
    body = {"pushToken": push_token, "platform": platform}

    assert_error(await ben.send_request("PUT", "/me/device", json=body), 422, "invalid_request")
