from datetime import timedelta

import pytest

from dev.api_client import sign_in_user
from tests.support.assertions import assert_error
from tests.support.stored_data import find_rows_containing


@pytest.fixture
async def second_session(ann, client, mailer):
    return await sign_in_user(client, mailer, ann.email)


async def get_session_id(user):
    sessions = await user.call_api("GET", "/me/sessions")
    [current_session] = [session for session in sessions if session["isCurrent"]]
    return current_session["id"]


async def test_list_starts_with_the_current_session(ann, second_session):
    sessions = await ann.call_api("GET", "/me/sessions")

    assert [session["isCurrent"] for session in sessions] == [True, False]


async def test_list_omits_an_expired_session(ann, second_session, clock):
    clock.advance_time(timedelta(days=45))
    await ann.call_api("GET", "/me")
    clock.advance_time(timedelta(days=45))

    assert len(await ann.call_api("GET", "/me/sessions")) == 1


async def test_remote_sign_out_revokes_the_session_at_once(ann, second_session):
    await second_session.call_api("DELETE", f"/me/sessions/{await get_session_id(ann)}")

    assert_error(await ann.send_request("GET", "/sync"), 401, "invalid_session")


async def test_remote_sign_out_deletes_the_push_token(ann, second_session, context):
    await second_session.call_api("DELETE", f"/me/sessions/{await get_session_id(ann)}")

    assert "devices" not in await find_rows_containing(context, ann.id)


async def test_partner_cannot_revoke_a_session(ann, ben):
    response = await ben.send_request("DELETE", f"/me/sessions/{await get_session_id(ann)}")

    assert_error(response, 404, "not_found")
