from datetime import timedelta

import jwt

from tests.support.assertions import assert_error


async def test_request_without_a_token_is_refused(client):
    assert_error(await client.get("/me"), 401, "invalid_session")


async def test_token_signed_with_another_secret_is_refused(ann):
    claims = jwt.decode(ann.token, options={"verify_signature": False})
    ann.token = jwt.encode(claims, jwt.Key.load("another-secret-" * 3, "HS256"))

    assert_error(await ann.send_request("GET", "/me"), 401, "invalid_session")


async def test_logout_revokes_the_session_at_once(ann):
    await ann.call_api("POST", "/auth/logout")

    assert_error(await ann.send_request("GET", "/me"), 401, "invalid_session")


async def test_session_expires_after_90_idle_days(ann, clock):
    clock.advance_time(timedelta(days=90))

    assert_error(await ann.send_request("GET", "/me"), 401, "invalid_session")


async def test_write_of_an_expired_session_leaves_no_trace(ann, ben, clock):
    clock.advance_time(timedelta(days=89))
    cursor = (await ben.get_sync_page())["cursor"]
    clock.advance_time(timedelta(days=1))

    assert_error(await ann.post_record("plans", title="Ramen"), 401, "invalid_session")
    assert (await ben.get_sync_page(cursor))["cursor"] == cursor


async def test_write_extends_the_session(ann, clock):
    clock.advance_time(timedelta(days=89))
    await ann.create_record("plans", title="Ramen")
    clock.advance_time(timedelta(days=89))

    assert (await ann.send_request("GET", "/me")).status_code == 200


async def test_use_extends_the_session(ann, clock):
    clock.advance_time(timedelta(days=89))
    await ann.call_api("GET", "/me")
    clock.advance_time(timedelta(days=89))

    assert (await ann.send_request("GET", "/me")).status_code == 200
