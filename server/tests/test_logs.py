import re


async def test_request_line_carries_the_request_id_and_user_id(ann, log_output):
    request_id = (await ann.send_request("GET", "/me")).headers["X-Request-Id"]

    assert f"request_id={request_id} user_id={ann.id} GET /me 200" in log_output.getvalue()


async def test_sign_in_logs_no_address_code_or_token(create_user, mailer, log_output):
    user = await create_user("Eve")

    logged_words = set(re.split(r"[\s=]", log_output.getvalue()))
    assert "/auth/verify" in logged_words
    assert logged_words.isdisjoint([user.email, user.token, mailer.codes_by_email[user.email]])


async def test_unhandled_exception_is_logged_without_its_message(
    client, mailer, monkeypatch, log_output
):
    async def raise_error(email, code, locale):
        raise RuntimeError(email)

    monkeypatch.setattr(mailer, "send_code", raise_error)

    response = await client.post("/auth/request-code", json={"email": "eve@example.com"})

    assert response.json()["code"] == "internal_error"
    assert "RuntimeError" in log_output.getvalue()
    assert "eve@example.com" not in log_output.getvalue()
