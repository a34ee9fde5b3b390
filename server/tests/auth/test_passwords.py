import pytest

from dev.api_client import request_code, sign_in_user
from tests.support.assertions import assert_error

PASSWORD = "correct horse battery"


@pytest.fixture
async def user(create_user):
    return await create_user("Ann")


async def set_password(user, mailer, password):
    code = await request_code(user.client, mailer, user.email)
    return await user.send_request("PUT", "/me/password", json={"password": password, "code": code})


async def verify_password(client, email, password):
    return await client.post("/auth/verify", json={"email": email, "password": password})


async def test_password_signs_in_its_user(client, user, mailer):
    await set_password(user, mailer, PASSWORD)

    response = await verify_password(client, user.email, PASSWORD)

    assert response.json()["user"]["id"] == user.id


async def test_password_that_differs_after_byte_72_is_refused(client, user, mailer):
    assert (await set_password(user, mailer, "x" * 72 + "right")).status_code == 204

    response = await verify_password(client, user.email, "x" * 72 + "wrong")

    assert_error(response, 401, "invalid_password")


async def test_composed_and_decomposed_accents_are_one_password(client, user, mailer):
    await set_password(user, mailer, "caf\u00e9 on the corner")

    response = await verify_password(client, user.email, "cafe\u0301 on the corner")

    assert response.status_code == 200


async def test_password_cannot_create_an_account(client):
    assert_error(
        await verify_password(client, "new@example.com", PASSWORD), 401, "invalid_password"
    )


@pytest.mark.parametrize("length", [11, 129])
async def test_password_outside_the_length_limits_is_refused(user, mailer, length):
    assert_error(await set_password(user, mailer, "x" * length), 422, "invalid_request")


async def test_setting_a_password_requires_a_valid_code(user):
    body = {"password": PASSWORD, "code": "000000"}

    assert_error(await user.send_request("PUT", "/me/password", json=body), 401, "invalid_code")


async def test_setting_a_password_revokes_only_the_other_sessions(client, user, mailer):
    other_session = await sign_in_user(client, mailer, user.email)

    await set_password(user, mailer, PASSWORD)

    assert (await user.send_request("GET", "/me")).status_code == 200
    assert_error(await other_session.send_request("GET", "/me"), 401, "invalid_session")


async def test_code_failures_do_not_block_password_sign_in(client, user, mailer):
    await set_password(user, mailer, PASSWORD)
    for _ in range(10):
        await client.post("/auth/verify", json={"email": user.email, "code": "wrong"})

    assert (await verify_password(client, user.email, PASSWORD)).status_code == 200


@pytest.fixture
async def applied_body(user, mailer):
    """The body of a request that has set the password."""
    await set_password(user, mailer, PASSWORD)
    return {"password": PASSWORD, "code": mailer.codes_by_email[user.email]}


async def test_retry_of_an_applied_request_succeeds(user, applied_body):
    assert (await user.send_request("PUT", "/me/password", json=applied_body)).status_code == 204


async def test_used_code_cannot_set_another_password(user, applied_body):
    body = {**applied_body, "password": "another long password"}

    assert_error(await user.send_request("PUT", "/me/password", json=body), 401, "invalid_code")


async def test_another_session_cannot_repeat_the_request(client, user, mailer, applied_body):
    other_session = await sign_in_user(client, mailer, user.email)

    response = await other_session.send_request("PUT", "/me/password", json=applied_body)

    assert_error(response, 401, "invalid_code")
