import pytest

from dev.api_client import request_code
from tests.support.assertions import assert_error


@pytest.mark.parametrize(
    ("accept_language", "expected_locale", "expected_title"),
    [
        ("es-MX,es;q=0.9,en;q=0.8", "es", "Política de privacidad"),
        ("zh-CN", "zh-Hans", "隐私政策"),
        ("fr, en;q=0.5, DE-ch; q=0.8", "de", "Datenschutz"),
        ("fr, de;q=0", "en", "Privacy policy"),
        (";q=x,*", "en", "Privacy policy"),
    ],
)
async def test_page_follows_accept_language(
    client, accept_language, expected_locale, expected_title
):
    response = await client.get("/privacy", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_locale}">' in response.text
    assert f"<h1>{expected_title}</h1>" in response.text


@pytest.mark.parametrize("confirmation", ["löschen", "DELETE"])
async def test_german_page_accepts_either_confirmation(client, mailer, ann, confirmation):
    email = "ann@example.com"
    code = await request_code(client, mailer, email)
    fields = {"step": "confirmation", "email": email, "code": code, "confirmation": confirmation}

    await client.post("/delete-account", data=fields, headers={"Accept-Language": "de"})

    assert_error(await ann.send_request("GET", "/me"), 401, "account_deleted")
