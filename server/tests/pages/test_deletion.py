import pytest

from dev.api_client import request_code
from dev.populated_couple import populate_couple, unpair_user
from tests.support.assertions import assert_error
from tests.support.stored_data import find_rows_containing

EMAIL = "ann@example.com"


async def submit_email(client, email=EMAIL):
    return await client.post("/delete-account", data={"step": "request", "email": email})


async def submit_confirmation(client, code, confirmation="DELETE"):
    fields = {"step": "confirmation", "email": EMAIL, "code": code, "confirmation": confirmation}
    return await client.post("/delete-account", data=fields)


async def complete_deletion(client, mailer):
    """Return the status and HTML of each step, including an attempt with a wrong code."""
    responses = [
        await submit_email(client),
        await submit_confirmation(client, "wrong"),
        await submit_confirmation(client, mailer.codes_by_email[EMAIL]),
    ]
    return [(response.status_code, response.text) for response in responses]


async def test_paired_user_is_removed_from_every_table(client, mailer, context, ann, ben):
    ann_data, _ = await populate_couple(ann, ben)

    await complete_deletion(client, mailer)

    assert await find_rows_containing(context, ann.id, EMAIL, *ann_data.photo_keys.values()) == {}


async def test_partner_is_unpaired(client, mailer, ben):
    await complete_deletion(client, mailer)

    assert_error(await ben.send_request("GET", "/sync"), 403, "not_paired")


async def test_unpaired_user_is_deleted(client, mailer, ann):
    await unpair_user(ann)

    await complete_deletion(client, mailer)

    assert_error(await ann.send_request("GET", "/me"), 401, "account_deleted")


async def test_responses_do_not_reveal_whether_an_account_exists(client, mailer, ann):
    responses_with_account = await complete_deletion(client, mailer)

    assert await complete_deletion(client, mailer) == responses_with_account


async def test_wrong_code_deletes_nothing(client, ann):
    await submit_email(client)

    response = await submit_confirmation(client, "wrong")

    assert "Code not valid" in response.text
    assert (await ann.call_api("GET", "/me"))["coupleId"] == ann.couple_id


@pytest.mark.parametrize(("confirmation", "expected_status"), [("yes", 200), (" delete ", 401)])
async def test_deletion_requires_the_typed_word(client, mailer, ann, confirmation, expected_status):
    await submit_email(client)

    await submit_confirmation(client, mailer.codes_by_email[EMAIL], confirmation)

    assert (await ann.send_request("GET", "/me")).status_code == expected_status


async def test_malformed_email_stays_in_its_field_as_text(client):
    response = await submit_email(client, '"><b>ann')

    assert "Enter an email address" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;ann"' in response.text


async def test_code_requests_share_the_limit_of_sign_in(client, mailer):
    for _ in range(10):
        await request_code(client, mailer, EMAIL)

    response = await submit_email(client, " Ann@Example.com ")

    assert response.status_code == 429
    assert "try again in 60 minutes" in response.text


async def test_failures_share_the_limit_of_sign_in(client):
    for _ in range(10):
        await client.post("/auth/verify", json={"email": EMAIL, "code": "wrong"})

    assert "try again in 24 hours" in (await submit_confirmation(client, "wrong")).text


async def test_client_address_limit_applies(client, mailer, settings, monkeypatch):
    monkeypatch.setattr(settings, "IP_RATE_LIMIT_PER_HOUR", 1)
    await request_code(client, mailer, "ben@example.com")

    assert (await submit_email(client)).status_code == 429
