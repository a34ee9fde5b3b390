import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest
from sqlalchemy import func, select

from dev.api_client import request_code, sign_in_user
from tests.support.assertions import assert_error
from twinleaf.core.errors import ApiError
from twinleaf.users.models import User

EMAIL = "ann@example.com"


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def fail_verification(client, attempt_count):
    for _ in range(attempt_count):
        assert_error(await verify_code(client, "wrong"), 401, "invalid_code")


async def request_codes_during_outage(client, mailer, request_count):
    """Return the codes that could not be mailed."""
    send_code = AsyncMock(side_effect=ApiError(503, "mail_unavailable", "SMTP delivery failed"))
    with patch.object(mailer, "send_code", send_code):
        for _ in range(request_count):
            response = await client.post("/auth/request-code", json={"email": EMAIL})
            assert_error(response, 503, "mail_unavailable")
    return [call.args[1] for call in send_code.call_args_list]


async def test_email_case_and_surrounding_spaces_name_one_account(client, mailer):
    await client.post("/auth/request-code", json={"email": " Ann@Example.com "})
    first = await verify_code(client, mailer.codes_by_email[EMAIL], " Ann@Example.com ")

    second = await sign_in_user(client, mailer, EMAIL)

    assert second.id == first.json()["user"]["id"]


async def test_code_pasted_with_spaces_is_accepted(client, mailer):
    code = await request_code(client, mailer, EMAIL)

    assert (await verify_code(client, f"  {code[:3]} {code[3:]}")).status_code == 200


async def test_requesting_a_code_creates_no_account(client, mailer, context):
    await request_code(client, mailer, EMAIL)

    async with context.database.sessions() as session:
        assert await session.scalar(select(func.count(User.id))) == 0


@pytest.mark.parametrize("email", ["ann", "ann@", "a@example.com\nBcc: b@example.com", "a\0@b.co"])
async def test_malformed_email_is_refused(client, email):
    response = await client.post("/auth/request-code", json={"email": email})

    assert_error(response, 422, "invalid_request")


async def test_concurrent_uses_of_a_code_succeed_once(client, mailer):
    code = await request_code(client, mailer, EMAIL)

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_code_expires_after_ten_minutes(client, mailer, clock):
    code = await request_code(client, mailer, EMAIL)
    clock.advance_time(timedelta(minutes=10))

    assert_error(await verify_code(client, code), 401, "invalid_code")


async def test_code_of_another_address_is_refused(client, mailer):
    code = await request_code(client, mailer, "ben@example.com")

    assert_error(await verify_code(client, code), 401, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_fifth_wrong_attempt_ends_the_code(client, mailer, failure_count, expected_status):
    code = await request_code(client, mailer, EMAIL)
    await fail_verification(client, failure_count)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_first_code_works_after_a_second_request(client, mailer):
    first_code = await request_code(client, mailer, EMAIL)
    await request_code(client, mailer, EMAIL)

    assert (await verify_code(client, first_code)).status_code == 200


async def test_second_request_does_not_extend_the_first_code(client, mailer, clock):
    first_code = await request_code(client, mailer, EMAIL)
    clock.advance_time(timedelta(minutes=9))
    await request_code(client, mailer, EMAIL)
    clock.advance_time(timedelta(minutes=1))

    assert_error(await verify_code(client, first_code), 401, "invalid_code")


async def test_using_one_code_ends_the_others(client, mailer):
    first_code = await request_code(client, mailer, EMAIL)
    await sign_in_user(client, mailer, EMAIL)

    assert_error(await verify_code(client, first_code), 401, "invalid_code")


async def test_wrong_attempts_count_against_every_valid_code(client, mailer):
    codes = [await request_code(client, mailer, EMAIL) for _ in range(2)]
    await fail_verification(client, 5)

    assert [(await verify_code(client, code)).status_code for code in codes] == [401, 401]


async def test_new_code_has_its_own_five_attempts(client, mailer):
    await request_code(client, mailer, EMAIL)
    await fail_verification(client, 4)
    second_code = await request_code(client, mailer, EMAIL)
    await fail_verification(client, 4)

    assert (await verify_code(client, second_code)).status_code == 200


async def test_failed_delivery_keeps_the_earlier_code(client, mailer):
    code = await request_code(client, mailer, EMAIL)
    await request_codes_during_outage(client, mailer, 1)

    assert (await verify_code(client, code)).status_code == 200


async def test_code_that_was_not_mailed_is_refused(client, mailer):
    [code] = await request_codes_during_outage(client, mailer, 1)

    assert_error(await verify_code(client, code), 401, "invalid_code")


async def test_failed_deliveries_do_not_count_as_requests(client, mailer):
    await request_codes_during_outage(client, mailer, 10)

    assert (await client.post("/auth/request-code", json={"email": EMAIL})).status_code == 204


async def test_failed_delivery_does_not_count_for_the_client(client, mailer, settings, monkeypatch):
    monkeypatch.setattr(settings, "IP_RATE_LIMIT_PER_HOUR", 1)
    await request_codes_during_outage(client, mailer, 1)

    assert (await client.post("/auth/request-code", json={"email": EMAIL})).status_code == 204


async def test_eleventh_code_request_in_an_hour_is_refused(client, mailer):
    for _ in range(10):
        await request_code(client, mailer, EMAIL)

    response = await client.post("/auth/request-code", json={"email": EMAIL})

    assert_error(response, 429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_new_code_does_not_reset_the_failure_count(client, mailer):
    await fail_verification(client, 10)
    code = await request_code(client, mailer, EMAIL)

    assert_error(await verify_code(client, code), 429, "rate_limited")


async def test_failures_of_one_client_do_not_lock_out_another(client, create_client, mailer):
    await fail_verification(create_client("127.0.0.2"), 10)
    code = await request_code(client, mailer, EMAIL)

    assert (await verify_code(client, code)).status_code == 200


async def test_forty_failures_across_clients_block_the_address(client, create_client):
    for host_number in range(2, 6):
        await fail_verification(create_client(f"127.0.0.{host_number}"), 10)

    assert_error(await verify_code(client, "wrong"), 429, "rate_limited")


async def test_failures_expire_after_a_day(client, mailer, clock):
    await fail_verification(client, 10)
    clock.advance_time(timedelta(days=1))
    code = await request_code(client, mailer, EMAIL)

    assert (await verify_code(client, code)).status_code == 200


async def test_client_address_limit_spans_email_addresses(client, mailer, settings, monkeypatch):
    monkeypatch.setattr(settings, "IP_RATE_LIMIT_PER_HOUR", 1)
    await request_code(client, mailer, EMAIL)

    response = await client.post("/auth/request-code", json={"email": "ben@example.com"})

    assert_error(response, 429, "rate_limited")
