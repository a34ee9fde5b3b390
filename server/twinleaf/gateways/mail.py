import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from twinleaf.core.errors import ApiError
from twinleaf.core.locales import Locale
from twinleaf.core.settings import Settings
from twinleaf.core.translations import load_translations

logger = logging.getLogger(__name__)

# For the whole exchange. It is shorter than the app's 10 s request timeout.
SMTP_TIMEOUT_SECONDS = 8
IMPLICIT_TLS_PORT = 465


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        password = self.settings.SMTP_PASSWORD
        security = get_smtp_security(self.settings)
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_code_message(self.settings.MAIL_FROM, email, code, locale),
                    recipients=[email],
                    hostname=self.settings.SMTP_HOST,
                    port=self.settings.SMTP_PORT,
                    username=self.settings.SMTP_USERNAME,
                    password=password.get_secret_value() if password else None,
                    use_tls=security == "tls",
                    start_tls=security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("SMTP delivery failed with reply_code=%s", get_reply_code(error))
            raise ApiError(503, "mail_unavailable", "SMTP delivery failed") from error


def get_smtp_security(settings: Settings) -> str:
    default_security = "tls" if settings.SMTP_PORT == IMPLICIT_TLS_PORT else "starttls"
    return settings.SMTP_SECURITY or default_security


def get_reply_code(error: Exception) -> int | None:
    """The reply's text is omitted, because it can quote the recipient."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None


def build_code_message(sender: str, recipient: str, code: str, locale: Locale) -> EmailMessage:
    _ = load_translations(locale).gettext
    body = _(
        "Your Twinleaf code is {code}\n\n"
        "It works once, for the next 10 minutes. Keep it to yourself.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = _("{code} is your Twinleaf code").format(code=code)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(body.format(code=code))
    return message
