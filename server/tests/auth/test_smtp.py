import asyncio
import re
import socket
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from tests.support.assertions import assert_error
from twinleaf.gateways import mail
from twinleaf.gateways.mail import SmtpMailer, get_smtp_security

EMAIL = "ann@example.com"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        self.reply_delay_seconds = 0

    async def handle_RCPT(self, server, session, envelope, address, options):
        await asyncio.sleep(self.reply_delay_seconds)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        await asyncio.sleep(self.reply_delay_seconds)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_settings(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        free_port = listener.getsockname()[1]
    overrides = {"SMTP_HOST": "127.0.0.1", "SMTP_PORT": free_port, "SMTP_SECURITY": "none"}
    return settings.model_copy(update=overrides)


@pytest.fixture
def smtp_handler(smtp_settings):
    controller = Controller(RecordingHandler(), "127.0.0.1", smtp_settings.SMTP_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def envelopes(smtp_handler):
    return smtp_handler.envelopes


@pytest.fixture
def smtp_client(smtp_settings, client, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send_code", SmtpMailer(smtp_settings).send_code)
    return client


async def test_code_delivered_over_smtp_signs_in(smtp_client, envelopes):
    await smtp_client.post("/auth/request-code", json={"email": EMAIL})
    [envelope] = envelopes
    code = re.search(r"\d{6}", message_from_bytes(envelope.content).get_payload())[0]

    response = await smtp_client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert (envelope.rcpt_tos, response.status_code) == ([EMAIL], 200)


async def test_starttls_never_falls_back_to_plain_text(smtp_client, smtp_settings, envelopes):
    smtp_settings.SMTP_SECURITY = "starttls"

    response = await smtp_client.post("/auth/request-code", json={"email": EMAIL})

    assert (response.status_code, envelopes) == (503, [])


async def test_unreachable_smtp_server_gives_503(smtp_client):
    response = await smtp_client.post("/auth/request-code", json={"email": EMAIL})

    assert_error(response, 503, "mail_unavailable")


async def test_timeout_covers_the_whole_exchange(smtp_client, smtp_handler, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.3)
    smtp_handler.reply_delay_seconds = 0.2

    response = await smtp_client.post("/auth/request-code", json={"email": EMAIL})

    assert_error(response, 503, "mail_unavailable")


async def test_reply_code_is_logged_without_its_text(smtp_client, smtp_handler, log_output):
    smtp_handler.recipient_reply = f"550 {EMAIL} is unknown"

    await smtp_client.post("/auth/request-code", json={"email": EMAIL})

    assert "reply_code=550" in log_output.getvalue()
    assert EMAIL not in log_output.getvalue()


@pytest.mark.parametrize(
    ("port", "security", "expected_security"),
    [(None, None, "starttls"), (587, None, "starttls"), (465, None, "tls"), (2465, "tls", "tls")],
)
def test_default_security_follows_the_port(settings, port, security, expected_security):
    smtp_settings = settings.model_copy(update={"SMTP_PORT": port, "SMTP_SECURITY": security})

    assert get_smtp_security(smtp_settings) == expected_security


async def test_mail_uses_the_requested_locale(smtp_client, envelopes):
    await smtp_client.post("/auth/request-code", json={"email": EMAIL, "locale": "zh-Hans"})

    body = message_from_bytes(envelopes[0].content).get_payload(decode=True).decode()
    assert re.match(r"你的 Twinleaf 验证码是 \d{6}", body)
