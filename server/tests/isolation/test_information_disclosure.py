import asyncio
from collections import Counter
from datetime import date, timedelta

import pytest

from dev.api_client import pair_users, request_code, sign_in_user
from dev.populated_couple import unpair_user

UNKNOWN_EMAIL = "nobody@example.com"
PER_REQUEST_HEADERS = {"x-request-id", "twinleaf-server-time"}


@pytest.fixture
async def emails(ann, ben, client, mailer):
    """The addresses of an account with a password, of one without, and of no account."""
    code = await request_code(client, mailer, ann.email)
    await ann.call_api("PUT", "/me/password", json={"password": "a long password", "code": code})
    return [ann.email, ben.email, UNKNOWN_EMAIL]


def describe_response(response):
    """Return all that a caller can observe, except PER_REQUEST_HEADERS."""
    headers = [item for item in response.headers.items() if item[0] not in PER_REQUEST_HEADERS]
    return response.status_code, tuple(headers), response.text


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/auth/request-code", {}),
        ("/auth/verify", {"code": "000000"}),
        ("/auth/verify", {"password": "a wrong password"}),
    ],
)
async def test_response_is_the_same_with_and_without_an_account(client, emails, path, fields):
    responses = [await client.post(path, json={"email": email, **fields}) for email in emails]

    assert len({describe_response(response) for response in responses}) == 1


@pytest.mark.parametrize(
    ("path", "fields"), [("/auth/request-code", {}), ("/auth/verify", {"code": "000000"})]
)
async def test_rate_limit_is_the_same_with_and_without_an_account(client, ann, clock, path, fields):
    clock.advance_time(timedelta(hours=1))

    async def list_statuses(email):
        body = {"email": email, **fields}
        return [(await client.post(path, json=body)).status_code for _ in range(11)]

    assert await list_statuses(ann.email) == await list_statuses(UNKNOWN_EMAIL)


async def test_health_response_does_not_depend_on_accounts(client, create_user):
    response_before = await client.get("/health")

    await create_user("Eve")

    assert describe_response(await client.get("/health")) == describe_response(response_before)


async def test_concurrent_invite_guesses_share_one_limit_across_workers(create_user, second_worker):
    eve = await create_user("Eve")
    body = {"code": "WRONG1", "startDate": "2021-05-07"}

    responses = await asyncio.gather(
        *(
            user.send_request("POST", "/pair/accept", json=body)
            for user in [eve, second_worker.route_user(eve)] * 8
        )
    )

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 6}


async def test_concurrent_sign_in_guesses_share_one_limit_across_workers(
    client, ann, second_worker
):
    body = {"email": ann.email, "code": "000000"}

    responses = await asyncio.gather(
        *(
            worker_client.post("/auth/verify", json=body)
            for worker_client in [client, second_worker.client] * 8
        )
    )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 6}


async def test_five_wrong_attempts_across_workers_end_a_code(client, mailer, ann, second_worker):
    code = await request_code(client, mailer, ann.email)
    for worker_client in [client, second_worker.client, client, second_worker.client, client]:
        await worker_client.post("/auth/verify", json={"email": ann.email, "code": "wrong"})

    response = await client.post("/auth/verify", json={"email": ann.email, "code": code})

    assert response.status_code == 401


async def test_expired_invite_is_indistinguishable_from_an_unknown_one(create_user, clock):
    eve, fay = await create_user("Eve"), await create_user("Fay")
    invite = await fay.call_api("POST", "/pair/invite")
    clock.advance_time(timedelta(days=1))

    responses = [
        await eve.send_request(
            "POST", "/pair/accept", json={"code": code, "startDate": "2021-05-07"}
        )
        for code in (invite["code"], "WRONG1")
    ]

    assert describe_response(responses[0]) == describe_response(responses[1])


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_partner_sees_only_a_name_photo_and_time_zone(ann, ben, path):
    members = (await ann.call_api("GET", path))["members"]

    assert {"id": ben.id, "displayName": "Ben", "photoKey": None, "timeZone": "UTC"} in members


async def test_signing_in_reading_and_exporting_leave_no_trace_for_the_partner(
    ann, ben, client, mailer
):
    page_before = await ann.get_sync_page()

    new_session = await sign_in_user(client, mailer, ben.email)
    for path in ("/sync", "/daily-questions", "/export"):
        await new_session.call_api("GET", path)

    assert await ann.get_sync_page() == page_before


async def test_ex_partners_open_socket_gets_no_events_of_the_next_couple(
    ann, ben, create_user, second_worker
):
    async with second_worker.open_socket(ben) as websocket:
        await unpair_user(ann)
        await pair_users(ann, await create_user("Fay"), date(2026, 1, 1))
        await ann.create_record("plans", title="A new plan")

        assert await second_worker.drain_events(websocket, ben) == [{"type": "couple_dissolved"}]
