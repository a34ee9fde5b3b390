import asyncio
import re
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.assertions import assert_error
from twinleaf.couples.models import Couple


@pytest.fixture
async def creator(create_user):
    return await create_user("Cam")


@pytest.fixture
async def invitee(create_user):
    return await create_user("Ida")


async def create_invite(user):
    return (await user.call_api("POST", "/pair/invite"))["code"]


async def accept_invite(user, code, start_date="2021-05-07"):
    body = {"code": code, "startDate": start_date}
    return await user.send_request("POST", "/pair/accept", json=body)


async def test_code_has_six_unambiguous_characters(creator):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", await create_invite(creator))


async def test_accepting_pairs_both_users(creator, invitee):
    couple = (await accept_invite(invitee, await create_invite(creator))).json()

    assert couple["memberIds"] == [creator.id, invitee.id]
    assert (await creator.call_api("GET", "/me"))["coupleId"] == couple["id"]


async def test_code_typed_in_lowercase_with_a_dash_pairs(creator, invitee):
    code = (await create_invite(creator)).lower()

    assert (await accept_invite(invitee, f"{code[:3]}-{code[3:]}")).status_code == 200


async def test_open_invite_can_be_read_again(creator):
    code = await create_invite(creator)

    assert (await creator.call_api("GET", "/pair/invite"))["code"] == code


async def test_expired_code_is_refused(creator, invitee, clock):
    code = await create_invite(creator)
    clock.advance_time(timedelta(hours=24))

    assert_error(await accept_invite(invitee, code), 400, "invalid_code")


async def test_own_code_is_refused(creator):
    assert_error(await accept_invite(creator, await create_invite(creator)), 400, "invalid_code")


async def test_new_code_replaces_the_last_one(creator, invitee):
    first_code = await create_invite(creator)
    await create_invite(creator)

    assert_error(await accept_invite(invitee, first_code), 400, "invalid_code")


async def test_cancelled_code_is_refused(creator, invitee):
    code = await create_invite(creator)
    await creator.call_api("DELETE", "/pair/invite")

    assert_error(await accept_invite(invitee, code), 400, "invalid_code")


async def test_pairing_cancels_the_code_of_the_invitee(creator, invitee, create_user):
    invitee_code = await create_invite(invitee)
    await accept_invite(invitee, await create_invite(creator))

    assert_error(await accept_invite(await create_user("Eve"), invitee_code), 400, "invalid_code")


async def test_paired_user_cannot_create_an_invite(ann):
    assert_error(await ann.send_request("POST", "/pair/invite"), 409, "already_paired")


async def test_paired_user_cannot_accept_an_invite(ann, creator):
    assert_error(await accept_invite(ann, await create_invite(creator)), 409, "already_paired")


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Pacific/Auckland", 200), ("America/Los_Angeles", 422)]
)
async def test_start_date_is_limited_to_today_for_the_invitee(
    creator, create_user, time_zone, expected_status
):
    invitee = await create_user("Ida", time_zone)

    response = await accept_invite(invitee, await create_invite(creator), "2027-01-09")

    assert response.status_code == expected_status


async def test_ten_failures_block_an_account_for_the_hour(creator, invitee):
    for _ in range(10):
        await accept_invite(invitee, "WRONG1")

    assert_error(await accept_invite(invitee, await create_invite(creator)), 429, "rate_limited")


async def test_concurrent_accepts_of_one_code_pair_once(creator, create_user):
    code = await create_invite(creator)
    invitees = [await create_user(f"Invitee{index}") for index in range(5)]

    responses = await asyncio.gather(*(accept_invite(user, code) for user in invitees))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_concurrent_accepts_by_one_user_join_one_couple(invitee, create_user):
    codes = [await create_invite(await create_user(f"Creator{index}")) for index in range(5)]

    responses = await asyncio.gather(*(accept_invite(invitee, code) for code in codes))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_users_who_accept_each_others_code_at_once_form_one_couple(creator, invitee):
    creator_code, invitee_code = await create_invite(creator), await create_invite(invitee)

    responses = await asyncio.gather(
        accept_invite(creator, invitee_code), accept_invite(invitee, creator_code)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def insert_couple(context, creator_id, invitee_id):
    day, now = date(2027, 1, 8), datetime.now(UTC)
    members = {"creator_id": creator_id, "invitee_id": invitee_id}
    async with context.database.sessions.begin() as session:
        session.add(Couple(**members, start_date=day, created_on=day, created_at=now))


async def test_database_refuses_a_second_active_couple_of_a_user(ann, ben, context):
    with pytest.raises(IntegrityError, match="active_id"):
        await insert_couple(context, ann.id, ben.id)


async def test_database_refuses_an_active_couple_with_one_member(creator, context):
    with pytest.raises(IntegrityError, match="two_members"):
        await insert_couple(context, creator.id, None)
